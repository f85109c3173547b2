import { previewPermission } from '@/dev/preview/phone';
import type {
  LocalNotification,
  NotificationData,
  Notifier,
  ScheduledNotification,
} from '@/services/notifier/Notifier';
import { createEmitter } from '@/services/subscription';

const scheduledNotifications = new Map<string, ScheduledNotification>();

export const presentedNotifications = createEmitter<LocalNotification>();
export const notificationTaps = createEmitter<NotificationData>();

/** The control panel lists presented notifications. Scheduled ones are stored, and never delivered. */
export const previewNotifier: Notifier = {
  ...previewPermission,
  configureChannel: async () => undefined,
  listScheduled: async () => [...scheduledNotifications.values()],
  scheduleNotification: async (notification) => {
    scheduledNotifications.set(notification.id, notification);
  },
  presentNotification: async (notification) => presentedNotifications.emit(notification),
  cancelNotification: async (id) => {
    scheduledNotifications.delete(id);
  },
  cancelAllNotifications: async () => scheduledNotifications.clear(),
  subscribeToTaps: notificationTaps.subscribe,
};
