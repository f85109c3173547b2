import { toLocalDate } from './dates';
import { getNextReminderTime } from './reminders';

const schedule = { oldestUnpaidDate: '2026-10-01', reminderAt: null };

describe('getNextReminderTime', () => {
  it('starts at 09:00 on day 37 of the oldest unpaid charge', () => {
    expect(getNextReminderTime(schedule, toLocalDate('2026-10-02'))).toEqual(toLocalDate('2026-11-07', 9));
  });

  it('keeps a reminder that is later on the same day', () => {
    expect(getNextReminderTime(schedule, toLocalDate('2026-11-07', 8))).toEqual(toLocalDate('2026-11-07', 9));
  });

  it('repeats weekly', () => {
    expect(getNextReminderTime(schedule, toLocalDate('2026-11-07', 9))).toEqual(toLocalDate('2026-11-14', 9));
  });

  it('replaces the weekly reminders with a future reminderAt', () => {
    const promisedTime = toLocalDate('2026-12-01', 17);
    expect(
      getNextReminderTime({ ...schedule, reminderAt: promisedTime.toISOString() }, toLocalDate('2026-11-01')),
    ).toEqual(promisedTime);
  });

  it('resumes weekly once reminderAt has passed', () => {
    const reminderAt = toLocalDate('2026-12-01', 17).toISOString();
    expect(getNextReminderTime({ ...schedule, reminderAt }, toLocalDate('2026-12-02'))).toEqual(
      toLocalDate('2026-12-05', 9),
    );
  });

  it('cancels a future reminderAt when the balance is cleared', () => {
    const reminderAt = toLocalDate('2026-12-01', 17).toISOString();
    expect(getNextReminderTime({ oldestUnpaidDate: null, reminderAt }, toLocalDate('2026-11-01'))).toBeNull();
  });
});
