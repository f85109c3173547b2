import { z } from 'zod';

import { getTaskName } from '@/components/maintenance/taskPresentation';
import { buildReminderNotification } from '@/components/reminders/notificationContent';
import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { listTaskStatuses } from '@/db/repositories/maintenanceTasks';
import { listDebtors } from '@/db/repositories/reminders';
import { buildNotificationPlan, type NotificationPlan } from '@/domain/notificationPlan';
import type { Localizer } from '@/i18n/localizer';
import type { Notifier, ScheduledNotification } from '@/services/notifier/Notifier';

/** The time, in epoch milliseconds, at which each current maintenance notification was or will be shown. */
const DELIVERY_TIMES = defineLocalValue('notificationDeliveryTimes', z.record(z.string(), z.number()));

export function loadNotificationPlan(ledger: Ledger, { t }: Localizer): NotificationPlan {
  const cycles = listTaskStatuses(ledger).map(({ cycleId, task, tractor, state, dueDate, overdueDate }) => ({
    id: cycleId,
    tractorId: tractor.id,
    tractorName: tractor.name,
    taskName: getTaskName(task, t),
    state,
    dueDate,
    overdueDate,
  }));
  return buildNotificationPlan(listDebtors(ledger), cycles, ledger.getNow());
}

function serializeNotification({ id, title, body, triggerAt }: ScheduledNotification): string {
  return JSON.stringify([id, title, body, triggerAt]);
}

/** Cancels before it schedules, so that the platform's limit is never exceeded. */
async function replaceScheduled(notifier: Notifier, expected: ScheduledNotification[]): Promise<void> {
  const actual = await notifier.listScheduled();
  const expectedIds = new Set(expected.map(({ id }) => id));
  const actualContents = new Set(actual.map(serializeNotification));
  for (const { id } of actual) {
    if (!expectedIds.has(id)) await notifier.cancelNotification(id);
  }
  for (const notification of expected) {
    if (!actualContents.has(serializeNotification(notification)))
      await notifier.scheduleNotification(notification);
  }
}

/** Makes the device's notifications match the ledger. It is idempotent, but calls must not overlap. */
export async function reconcileNotifications(
  ledger: Ledger,
  notifier: Notifier,
  localizer: Localizer,
): Promise<void> {
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const currentTime = ledger.getNow().getTime();
  const plan = loadNotificationPlan(ledger, localizer);
  const scheduled = isPermitted ? plan.scheduled : [];
  const previousTimes = getLocalValue(ledger, DELIVERY_TIMES) ?? {};
  const deliveryTimes: Record<string, number> = {};

  await replaceScheduled(
    notifier,
    scheduled.map((reminder) => ({
      ...buildReminderNotification(reminder, localizer),
      triggerAt: reminder.triggerAt,
    })),
  );
  for (const { id, kind, triggerAt } of scheduled) {
    if (kind === 'maintenance') deliveryTimes[id] = triggerAt.getTime();
  }

  for (const reminder of plan.due) {
    const previousTime = previousTimes[reminder.id] ?? Infinity;
    if (previousTime <= currentTime) {
      deliveryTimes[reminder.id] = previousTime;
    } else if (isPermitted) {
      await notifier.presentNotification(buildReminderNotification(reminder, localizer));
      deliveryTimes[reminder.id] = currentTime;
    }
  }

  if (JSON.stringify(deliveryTimes) !== JSON.stringify(previousTimes))
    setLocalValue(ledger, DELIVERY_TIMES, deliveryTimes);
}
