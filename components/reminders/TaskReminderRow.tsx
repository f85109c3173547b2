import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import {
  describeNextDue,
  getTaskName,
  STATE_TONES,
  TASK_ICONS,
} from '@/components/maintenance/taskPresentation';
import type { TaskStatus } from '@/db/repositories/maintenanceTasks';

export function TaskReminderRow({ status }: { status: TaskStatus }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { task, tractor, state } = status;
  const taskName = getTaskName(task, t);
  return (
    <ListRow
      title={t(state === 'overdue' ? 'reminders.maintenance.overdue' : 'reminders.maintenance.due', {
        task: taskName,
      })}
      subtitle={`${tractor.name} · ${describeNextDue(status, localizer)}`}
      leading={<IconDisc icon={TASK_ICONS[task.type]} tone={STATE_TONES[state]} />}
      actions={
        <IconButton
          icon="check"
          label={`${t('common.done')}: ${taskName}`}
          onPress={() => navigation.navigate('ServiceForm', { taskId: task.id })}
        />
      }
      onPress={() => navigation.navigate('MaintenanceTask', { taskId: task.id })}
    />
  );
}
