import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SplitRow } from '@/components/common/SplitRow';
import { TextButton } from '@/components/common/TextButton';
import { Touchable } from '@/components/common/Touchable';
import type { TaskStatus } from '@/db/repositories/maintenanceTasks';

import { describeNextDue } from './taskPresentation';
import { TaskProgress } from './TaskProgress';

export function TaskCard({ status }: { status: TaskStatus }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const taskId = status.task.id;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('MaintenanceTask', { taskId })}>
        <TaskProgress status={status} />
      </Touchable>
      <SplitRow
        minWidth={150}
        className="-mb-2.5"
        trailing={
          <TextButton
            icon="check"
            label={t('maintenance.markDone')}
            onPress={() => navigation.navigate('ServiceForm', { taskId })}
          />
        }
      >
        <AppText
          variant="caption"
          className="py-1"
        >{`${t('maintenance.nextDue')}: ${describeNextDue(status, localizer)}`}</AppText>
      </SplitRow>
    </Card>
  );
}
