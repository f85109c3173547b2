import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { ColorToken } from '@/components/common/theme';
import type { TaskStatus } from '@/db/repositories/maintenanceTasks';
import type { MaintenanceState } from '@/domain/maintenance';

import {
  describeCountdown,
  describeInterval,
  getTaskName,
  STATE_TONES,
  TASK_ICONS,
} from './taskPresentation';

const STATE_COLORS: Record<MaintenanceState, ColorToken> = {
  ok: 'primary',
  due: 'chart-amber',
  overdue: 'danger',
};

/** The top of a task's card: its name, interval, countdown and progress bar. */
export function TaskProgress({ status }: { status: TaskStatus }): ReactElement {
  const localizer = useLocalizer();
  const { task, state } = status;
  return (
    <View className="-mt-2.5">
      <ListRow
        leading={<IconDisc icon={TASK_ICONS[task.type]} tone={STATE_TONES[state]} />}
        title={getTaskName(task, localizer.t)}
        subtitle={describeInterval(task, localizer)}
        trailing={<Badge tone={STATE_TONES[state]} label={describeCountdown(status, localizer)} />}
        syncState={task.syncState}
        hasDivider={false}
      />
      <ProgressBar fraction={status.progress} color={STATE_COLORS[state]} />
    </View>
  );
}
