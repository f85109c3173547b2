import type { ScreenMap } from '@/components/common/navigation';
import { CollectionListScreen } from '@/components/reminders/CollectionListScreen';
import { NotificationPermissionScreen } from '@/components/reminders/NotificationPermissionScreen';
import { ReminderFormScreen } from '@/components/reminders/ReminderFormScreen';
import { RemindersScreen } from '@/components/reminders/RemindersScreen';
import type { AgingBucket } from '@/domain/aging';

export type ReminderRoutes = {
  CollectionList: { agingBucket?: AgingBucket } | undefined;
  Reminders: undefined;
  ReminderForm: { farmerId: string };
  NotificationPermission: undefined;
};

export const REMINDER_SCREENS: ScreenMap<ReminderRoutes> = {
  CollectionList: () => CollectionListScreen,
  Reminders: () => RemindersScreen,
  ReminderForm: () => ReminderFormScreen,
  NotificationPermission: () => NotificationPermissionScreen,
};
