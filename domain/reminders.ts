import { type BusinessDate, countDaysBetween, toBusinessDate } from './dates';

export const REMINDER_HOUR = 9;
/** Seven days after a due has become older than 30 days. */
export const FIRST_REMINDER_AGE_DAYS = 37;
const REMINDER_INTERVAL_DAYS = 7;

export interface ReminderSchedule {
  /** `null` when nothing is due. */
  oldestUnpaidDate: BusinessDate | null;
  reminderAt: string | null;
}

/** Returns the time that the owner chose, while it is still after `now`. */
export function getPendingReminderTime(reminderAt: string | null, now: Date): Date | null {
  return reminderAt !== null && new Date(reminderAt) > now ? new Date(reminderAt) : null;
}

function getAutomaticReminderTime(oldestUnpaidDate: BusinessDate, after: Date): Date {
  const ageDays = countDaysBetween(oldestUnpaidDate, toBusinessDate(after));
  const earliestAgeDays = after.getHours() < REMINDER_HOUR ? ageDays : ageDays + 1;
  const intervalCount = Math.max(
    0,
    Math.ceil((earliestAgeDays - FIRST_REMINDER_AGE_DAYS) / REMINDER_INTERVAL_DAYS),
  );
  const reminderAgeDays = FIRST_REMINDER_AGE_DAYS + intervalCount * REMINDER_INTERVAL_DAYS;
  const dayOfMonth = after.getDate() + reminderAgeDays - ageDays;
  return new Date(after.getFullYear(), after.getMonth(), dayOfMonth, REMINDER_HOUR);
}

/**
 * Returns a farmer's first reminder time later than `after`, or `null` when nothing is due.
 * A pending `reminderAt` suspends the weekly reminders until it has passed.
 */
export function getNextReminderTime(
  { oldestUnpaidDate, reminderAt }: ReminderSchedule,
  after: Date,
): Date | null {
  if (oldestUnpaidDate === null) return null;
  return getPendingReminderTime(reminderAt, after) ?? getAutomaticReminderTime(oldestUnpaidDate, after);
}
