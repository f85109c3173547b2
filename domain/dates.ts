/** A local calendar date as `YYYY-MM-DD` in ASCII digits. String order is date order. */
export type BusinessDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: BusinessDate;
  to: BusinessDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;
const APRIL_INDEX = 3;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

export function toBusinessDate(date: Date): BusinessDate {
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Returns the instant at which `hour` starts on `businessDate` in the device's time zone. */
export function toLocalDate(businessDate: BusinessDate, hour = 0): Date {
  const [year, month, day] = businessDate.split('-');
  return new Date(Number(year), Number(month) - 1, Number(day), hour);
}

export function addDays(businessDate: BusinessDate, dayCount: number): BusinessDate {
  const date = toLocalDate(businessDate);
  date.setDate(date.getDate() + dayCount);
  return toBusinessDate(date);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(businessDate: BusinessDate, monthCount: number): BusinessDate {
  const date = toLocalDate(businessDate);
  const result = new Date(date.getFullYear(), date.getMonth() + monthCount + 1, 0);
  result.setDate(Math.min(date.getDate(), result.getDate()));
  return toBusinessDate(result);
}

/** Negative when `to` is before `from`. A date without a time parses as UTC, which has no daylight saving. */
export function countDaysBetween(from: BusinessDate, to: BusinessDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** Returns `YYYY-MM`. */
export function toMonthKey(businessDate: BusinessDate): string {
  return businessDate.slice(0, 7);
}

export function getMonthRange(businessDate: BusinessDate): DateRange {
  const from = `${toMonthKey(businessDate)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** Returns `monthCount` whole calendar months, ending with the month of `businessDate`. */
export function getTrailingMonthsRange(businessDate: BusinessDate, monthCount: number): DateRange {
  const { from, to } = getMonthRange(businessDate);
  return { from: addMonths(from, 1 - monthCount), to };
}

/** Returns the April-to-March year that contains `businessDate`. */
export function getFinancialYearRange(businessDate: BusinessDate): DateRange {
  const date = toLocalDate(businessDate);
  const startYear = date.getFullYear() - (date.getMonth() < APRIL_INDEX ? 1 : 0);
  return { from: `${startYear}-04-01`, to: `${startYear + 1}-03-31` };
}

/** Lists the `YYYY-MM` key of every month that `range` touches, oldest first. */
export function listMonthKeys(range: DateRange): string[] {
  const monthKeys: string[] = [];
  for (let date = getMonthRange(range.from).from; date <= range.to; date = addMonths(date, 1)) {
    monthKeys.push(toMonthKey(date));
  }
  return monthKeys;
}
