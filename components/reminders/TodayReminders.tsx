import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { usePermission } from '@/components/common/hooks/usePermission';
import { useServices } from '@/components/common/hooks/useServices';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextButton } from '@/components/common/TextButton';
import { FarmerReminderRow } from '@/components/reminders/FarmerReminderRow';
import { HOME_REMINDER_COUNT, useDueReminders } from '@/components/reminders/queries';
import { TaskReminderRow } from '@/components/reminders/TaskReminderRow';

/** Home's section of due reminders. It does not depend on the notification permission. */
export function TodayReminders(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const permission = usePermission(useServices().notifier);
  const { data: reminders } = useDueReminders();
  if (!reminders?.hasReminderSources) return null;

  const reminderCount = reminders.farmerCount + reminders.tasks.length;
  const seeAllAction = {
    label: t('reminders.seeAll', { number: reminderCount }),
    onPress: () => navigation.navigate('Reminders'),
  };
  return (
    <View>
      <View className="pb-1">
        <SectionHeader title={t('reminders.today')} action={reminderCount > 0 ? seeAllAction : undefined} />
      </View>
      {reminders.farmers.map((farmer) => (
        <FarmerReminderRow key={farmer.id} farmer={farmer} />
      ))}
      {reminders.tasks.slice(0, HOME_REMINDER_COUNT).map((status) => (
        <TaskReminderRow key={status.task.id} status={status} />
      ))}
      {reminderCount === 0 && (
        <ListRow
          title={t('reminders.empty.title')}
          subtitle={t('reminders.empty.message')}
          leading={<IconDisc icon="check" tone="success" />}
          hasDivider={false}
        />
      )}
      {permission.status === 'undetermined' && (
        <TextButton
          icon="bell-ring-outline"
          label={t('reminders.permission.turnOn')}
          onPress={() => navigation.navigate('NotificationPermission')}
        />
      )}
    </View>
  );
}
