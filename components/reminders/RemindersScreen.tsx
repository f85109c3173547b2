import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { FarmerReminderRow } from '@/components/reminders/FarmerReminderRow';
import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { useDueReminders, useFarmersToRemind } from '@/components/reminders/queries';
import { TaskReminderRow } from '@/components/reminders/TaskReminderRow';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useLocalizer();
  const farmersQuery = useFarmersToRemind();
  const tasks = useDueReminders().data?.tasks ?? [];
  const header = (
    <View>
      <NotificationsOffBanner />
      {tasks.map((status) => (
        <TaskReminderRow key={status.task.id} status={status} />
      ))}
    </View>
  );
  return (
    <Screen
      title={t('reminders.today')}
      footer={
        <Button
          icon="format-list-checks"
          label={t('reminders.collection.title')}
          onPress={() => navigation.navigate('CollectionList')}
        />
      }
    >
      <PagedList
        query={farmersQuery}
        getKey={(farmer) => farmer.id}
        renderRow={(farmer) => <FarmerReminderRow farmer={farmer} />}
        header={header}
        empty={
          tasks.length > 0 ? (
            <View />
          ) : (
            <EmptyState
              illustration="check"
              title={t('reminders.empty.title')}
              message={t('reminders.empty.message')}
            />
          )
        }
      />
    </Screen>
  );
}
