import { type BusinessDate, toBusinessDate } from '@/domain/dates';
import type { ReminderSchedule } from '@/domain/reminders';
import type { Localizer } from '@/i18n/localizer';

/** Returns `null` without a promised date, or when it precedes the current debt. */
export function describePromise(
  { reminderAt, oldestUnpaidDate }: ReminderSchedule,
  today: BusinessDate,
  { t, format }: Localizer,
): string | null {
  if (reminderAt === null || oldestUnpaidDate === null) return null;
  const promisedDate = toBusinessDate(new Date(reminderAt));
  return promisedDate < oldestUnpaidDate
    ? null
    : t('reminders.promised', { date: format.relativeDate(promisedDate, today) });
}
