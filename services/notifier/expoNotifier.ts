import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  LocalNotification,
  NotificationData,
  Notifier,
  ScheduledNotification,
} from '@/services/notifier/Notifier';
import { toPermissionStatus } from '@/services/permission';
import type { Unsubscribe } from '@/services/subscription';

const CHANNEL_ID = 'reminders';

/** iOS reports a date trigger as an interval, so the trigger time travels in the content. */
const contentDataSchema = z.object({
  tapData: z.record(z.string(), z.string()),
  triggerAt: z.iso.datetime().optional(),
});

function buildContent(
  { title, body, data }: LocalNotification,
  triggerAt?: Date,
): Notifications.NotificationContentInput {
  return {
    title,
    body,
    sound: true,
    data: { tapData: data, ...(triggerAt && { triggerAt: triggerAt.toISOString() }) },
  };
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => {
    const contentData = contentDataSchema.safeParse(content.data).data;
    return {
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      data: contentData?.tapData ?? {},
      triggerAt: new Date(contentData?.triggerAt ?? 0),
    };
  });
}

function subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The module keeps the last response, and would replay it to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const contentData = contentDataSchema.safeParse(response.notification.request.content.data).data;
    if (contentData) {
      listener(contentData.tapData);
    }
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    listScheduled,
    subscribeToTaps,
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
    configureChannel: async (channelName) => {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    scheduleNotification: async (notification) => {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification, notification.triggerAt),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    presentNotification: async (notification) => {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification),
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAllNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
