import { addDays, countDaysBetween, getMonthRange, toLocalDate, type BusinessDate } from './dates';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** Lists the weeks of the month of `date`, Sunday first. A day of another month is `null`. */
export function listMonthWeeks(date: BusinessDate): (BusinessDate | null)[][] {
  const { from, to } = getMonthRange(date);
  const firstSunday = addDays(from, -toLocalDate(from).getDay());
  const weekCount = Math.floor(countDaysBetween(firstSunday, to) / WEEKDAYS.length) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map((_, dayIndex) => {
      const day = addDays(firstSunday, weekIndex * WEEKDAYS.length + dayIndex);
      return day >= from && day <= to ? day : null;
    }),
  );
}
