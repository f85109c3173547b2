import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createExpoNotifier } from '@/services/notifier/expoNotifier';
import { describeOnPlatform } from '@/test/native/describeOnPlatform';
import {
  emitNativeEvent,
  notificationChannelModule,
  notificationEmitterModule,
  notificationHandlerModule,
  notificationSchedulerModule,
} from '@/test/native/nativeModules';

const { scheduleNotificationAsync, getAllScheduledNotificationsAsync } = notificationSchedulerModule;
const REMINDER = { id: 'due-1', title: 'Ramesh', body: 'Owes ₹1,400', data: { farmerId: '1' } };
const TRIGGER_AT = new Date('2030-01-05T03:30:00Z');
const notifier = createExpoNotifier();

/** Android returns the data as a JSON string, and iOS as an object. */
function buildNativeRequest(data: unknown) {
  const dataField = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { identifier: REMINDER.id, content: { title: REMINDER.title, body: REMINDER.body, ...dataField } };
}

const notification = { request: buildNativeRequest({ tapData: REMINDER.data }) };

test('a reminder is scheduled with a date trigger', async () => {
  await notifier.scheduleNotification({ ...REMINDER, triggerAt: TRIGGER_AT });

  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith('due-1', expect.anything(), {
    type: 'date',
    timestamp: TRIGGER_AT.getTime(),
    channelId: 'reminders',
  });
});

test('a scheduled reminder is listed unchanged', async () => {
  await notifier.scheduleNotification({ ...REMINDER, triggerAt: TRIGGER_AT });
  const [, content] = scheduleNotificationAsync.mock.lastCall as [string, { data: unknown }];
  getAllScheduledNotificationsAsync.mockResolvedValueOnce([buildNativeRequest(content.data)]);

  expect(await notifier.listScheduled()).toEqual([{ ...REMINDER, triggerAt: TRIGGER_AT }]);
});

test('a notification that arrives in the foreground is shown', async () => {
  emitNativeEvent('onHandleNotification', { id: 'due-1', notification });

  await waitFor(() =>
    expect(notificationHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
      'due-1',
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    ),
  );
});

test('a tap reaches the listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = notifier.subscribeToTaps(listener);

  emitNativeEvent('onDidReceiveNotificationResponse', { notification });
  unsubscribe();
  emitNativeEvent('onDidReceiveNotificationResponse', { notification });

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test('the tap that launched the app is delivered and cleared', () => {
  const listener = jest.fn();
  notificationEmitterModule.clearLastNotificationResponse.mockClear();
  notificationEmitterModule.getLastNotificationResponse.mockReturnValueOnce({ notification });

  const unsubscribe = notifier.subscribeToTaps(listener);
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(REMINDER.data);
  expect(notificationEmitterModule.clearLastNotificationResponse).toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  it('presents a notification on the channel that it configured', async () => {
    await notifier.configureChannel('Reminders');
    await notifier.presentNotification(REMINDER);

    const [channelId] = notificationChannelModule.setNotificationChannelAsync.mock.lastCall!;
    expect(scheduleNotificationAsync).toHaveBeenLastCalledWith('due-1', expect.anything(), {
      type: 'channel',
      channelId,
    });
  });
});

describeOnPlatform('ios', () => {
  it('presents a notification without a trigger', async () => {
    await notifier.presentNotification(REMINDER);

    expect(scheduleNotificationAsync).toHaveBeenLastCalledWith('due-1', expect.anything(), null);
  });
});
