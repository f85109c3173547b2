import type { PermissionSource } from '@/services/permission';
import type { Unsubscribe } from '@/services/subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces any other that has the same id. */
  id: string;
  title: string;
  body: string;
  /** Passed to the tap listener. */
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export interface Notifier extends PermissionSource {
  /** Creates or renames the Android channel. Android shows no permission prompt before it exists. */
  configureChannel: (channelName: string) => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  /** `triggerAt` must be in the future: Android drops a trigger in the past. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  cancelAllNotifications: () => Promise<void>;
  /** Calls `listener` once for each tap, including the tap that launched the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
}
