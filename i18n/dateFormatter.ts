import type { TFunction } from 'i18next';
import moment from 'moment';

import { addDays, type BusinessDate, type DateRange, toBusinessDate } from '@/domain/dates';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

/** Month names come from the translations: moment's Indic locales print native digits. */
export interface DateFormatter {
  /** `November`. The month formats also take `YYYY-MM`. */
  month: (date: BusinessDate) => string;
  /** `month` with a capital letter, which Spanish omits inside a sentence. */
  monthHeading: (date: BusinessDate) => string;
  /** `Nov` */
  shortMonth: (date: BusinessDate) => string;
  /** `November 2026` */
  monthYear: (date: BusinessDate) => string;
  /** `18 Nov` */
  dayMonth: (date: BusinessDate) => string;
  /** `18 Nov 2026` */
  date: (date: BusinessDate) => string;
  /** `1 Apr 2026 – 18 Nov 2026` */
  dateRange: (range: DateRange) => string;
  /** `Today`, `Yesterday`, `18 Nov` in the year of `today`, and the full date otherwise. */
  relativeDate: (date: BusinessDate, today: BusinessDate) => string;
  /** `6:40 pm` */
  time: (instant: Date) => string;
  /** `Today, 6:40 pm` */
  relativeDateTime: (instant: Date, today: BusinessDate) => string;
}

function getMonthName(date: BusinessDate): (typeof MONTH_NAMES)[number] {
  const monthName = MONTH_NAMES[Number(date.slice(5, 7)) - 1];
  if (!monthName) throw new RangeError(`date "${date}" has no month from 01 to 12`);
  return monthName;
}

const getYear = (date: BusinessDate): string => date.slice(0, 4);
const getDay = (date: BusinessDate): number => Number(date.slice(8, 10));

export function createDateFormatter(t: TFunction): DateFormatter {
  const format: DateFormatter = {
    month: (date) => t(`dates.months.${getMonthName(date)}`),
    monthHeading: (date) => format.month(date).replace(/^./, (letter) => letter.toUpperCase()),
    shortMonth: (date) => t(`dates.shortMonths.${getMonthName(date)}`),
    monthYear: (date) => t('dates.monthYear', { month: format.monthHeading(date), year: getYear(date) }),
    dayMonth: (date) => t('dates.dayMonth', { day: getDay(date), month: format.shortMonth(date) }),
    date: (date) =>
      t('dates.fullDate', { day: getDay(date), month: format.shortMonth(date), year: getYear(date) }),
    dateRange: ({ from, to }) => `${format.date(from)} – ${format.date(to)}`,
    relativeDate(date, today) {
      if (date === today) return t('dates.today');
      if (date === addDays(today, -1)) return t('dates.yesterday');
      return getYear(date) === getYear(today) ? format.dayMonth(date) : format.date(date);
    },
    time: (instant) =>
      t(instant.getHours() < 12 ? 'dates.timeAm' : 'dates.timePm', { time: moment(instant).format('h:mm') }),
    relativeDateTime: (instant, today) =>
      `${format.relativeDate(toBusinessDate(instant), today)}, ${format.time(instant)}`,
  };
  return format;
}
