import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import type { TaskStatus } from '@/db/repositories/maintenanceTasks';

import { useServiceRecords, useTaskStatus } from './queries';
import { ServiceRow } from './ServiceRow';
import { describeNextDue, getTaskName } from './taskPresentation';
import { TaskProgress } from './TaskProgress';

function TaskSummary({ status }: { status: TaskStatus }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { date, engineHours } = status.lastService;
  const hoursText = status.dueHours && format.hours(engineHours);
  return (
    <Card className="my-1 gap-2">
      <TaskProgress status={status} />
      <View>
        <DetailRow
          label={t('maintenance.lastDone')}
          value={[hoursText, format.date(date)].filter(Boolean).join(' · ')}
        />
        <DetailRow label={t('maintenance.nextDue')} value={describeNextDue(status, localizer)} />
      </View>
    </Card>
  );
}

export function MaintenanceTaskScreen({ navigation, route }: ScreenProps<'MaintenanceTask'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useLocalizer();
  const statusQuery = useTaskStatus(taskId);
  const servicesQuery = useServiceRecords(taskId);
  const { task, tractor } = statusQuery.data ?? {};
  return (
    <Screen
      title={task ? getTaskName(task, t) : t('maintenance.title')}
      subtitle={tractor?.name}
      headerAction={
        task && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('MaintenanceTaskForm', { tractorId: task.tractorId, taskId }),
        }
      }
      footer={
        task && (
          <Button
            variant="accent"
            icon="check"
            label={t('maintenance.markDone')}
            onPress={() => navigation.navigate('ServiceForm', { taskId })}
          />
        )
      }
    >
      <QueryView query={statusQuery}>
        {(status) => (
          <PagedList
            query={servicesQuery}
            getKey={(service) => service.id}
            getSectionTitle={() => t('maintenance.history')}
            renderRow={(service) => <ServiceRow service={service} />}
            header={<TaskSummary status={status} />}
            empty={
              <EmptyState
                isCompact
                illustration="clipboard"
                title={t('maintenance.noHistory.title')}
                message={t('maintenance.noHistory.message')}
              />
            }
            skeleton="detail"
          />
        )}
      </QueryView>
    </Screen>
  );
}
