import {
  addMonths,
  type BusinessDate,
  countDaysBetween,
  type DateRange,
  getTrailingMonthsRange,
  listMonthKeys,
} from './dates';

const CREDIT_WINDOW_MONTHS = 12;
export const REQUIRED_HISTORY_MONTHS = 3;

export interface HistorySpan {
  firstSessionDate: BusinessDate;
  latestEntryDate: BusinessDate;
}

export interface HistoryShortfall {
  recordedDays: number;
  missingDays: number;
  /** An entry on or after this date makes the history sufficient. */
  sufficientDate: BusinessDate;
}

export function getCreditWindow(today: BusinessDate): DateRange {
  return getTrailingMonthsRange(today, CREDIT_WINDOW_MONTHS);
}

/** Counts the calendar months from the first session to `today`, both ends and idle months included. */
export function countCreditMonths(firstSessionDate: BusinessDate, today: BusinessDate): number {
  const { from } = getCreditWindow(today);
  return listMonthKeys({ from: firstSessionDate > from ? firstSessionDate : from, to: today }).length;
}

/** Returns `null` when the span covers `REQUIRED_HISTORY_MONTHS` full months. */
export function findHistoryShortfall({
  firstSessionDate,
  latestEntryDate,
}: HistorySpan): HistoryShortfall | null {
  const sufficientDate = addMonths(firstSessionDate, REQUIRED_HISTORY_MONTHS);
  if (latestEntryDate >= sufficientDate) return null;
  return {
    recordedDays: countDaysBetween(firstSessionDate, latestEntryDate),
    missingDays: countDaysBetween(latestEntryDate, sufficientDate),
    sufficientDate,
  };
}
