import type {
  LocalNotification,
  NotificationData,
  ScheduledNotification,
} from '@/services/notifier/Notifier';
import { createEmitter } from '@/services/subscription';
import { createFakePermission } from '@/test/fakes/fakePermission';

export function createFakeNotifier() {
  const scheduled = new Map<string, ScheduledNotification>();
  const presented: LocalNotification[] = [];
  const taps = createEmitter<NotificationData>();
  let launchTap: NotificationData | null = null;
  return {
    ...createFakePermission(),
    scheduled,
    presented,
    configureChannel: async () => undefined,
    listScheduled: async () => [...scheduled.values()],
    scheduleNotification: async (notification: ScheduledNotification) => {
      scheduled.set(notification.id, notification);
    },
    presentNotification: async (notification: LocalNotification) => {
      presented.push(notification);
    },
    cancelNotification: async (id: string) => {
      scheduled.delete(id);
    },
    cancelAllNotifications: async () => scheduled.clear(),
    subscribeToTaps: (listener: (data: NotificationData) => void) => {
      if (launchTap) {
        listener(launchTap);
        launchTap = null;
      }
      return taps.subscribe(listener);
    },
    /** Presents every scheduled notification whose `triggerAt` is not after `now`, as the system would. */
    deliverDueNotifications: (now: Date) => {
      for (const notification of scheduled.values()) {
        if (notification.triggerAt <= now) {
          scheduled.delete(notification.id);
          presented.push(notification);
        }
      }
    },
    emitTap: taps.emit,
    /** Sets the tap that launches the app. Call it before rendering. */
    setLaunchTap: (data: NotificationData) => {
      launchTap = data;
    },
  };
}
