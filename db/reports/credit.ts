import { and, gt, gte, isNull, lte, max, min, or } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { loadMonthlyReport, loadTotals, type MonthlyTotals } from '@/db/reports/totals';
import { getInterestPercent, listLoans } from '@/db/repositories/loans';
import { accountEntries, costEntries, dailyTotals, openingDuePortions } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import { type BorrowingCapacity, calculateBorrowingCapacity, sumMonthlyEmiPaise } from '@/domain/borrowing';
import {
  countCreditMonths,
  findHistoryShortfall,
  getCreditWindow,
  type HistorySpan,
} from '@/domain/creditHistory';
import {
  calculateCreditScore,
  type CreditScore,
  type CreditScoreInput,
  type RecoveryInput,
} from '@/domain/creditScore';
import { type BusinessDate, type DateRange, toBusinessDate } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

export interface CreditAssessment extends CreditScore {
  firstSessionDate: BusinessDate;
  input: CreditScoreInput;
  /** The totals of the credit window. */
  totals: MoneyTotals;
  months: MonthlyTotals[];
  capacity: BorrowingCapacity;
  interestPercent: number;
}

export function findFirstSessionDate({ database }: Ledger, today: BusinessDate): BusinessDate | null {
  const { date, sessionCount } = dailyTotals;
  return (
    database
      .select({ date: min(date) })
      .from(dailyTotals)
      .where(and(gt(sessionCount, 0), lte(date, today)))
      .get()?.date ?? null
  );
}

/** Returns `null` before the first session. Entries dated after today are not history. */
export function findHistorySpan(ledger: Ledger): HistorySpan | null {
  const today = toBusinessDate(ledger.getNow());
  const firstSessionDate = findFirstSessionDate(ledger, today);
  if (firstSessionDate === null) return null;

  let latestEntryDate = firstSessionDate;
  for (const table of [accountEntries, costEntries]) {
    const date = ledger.database
      .select({ date: max(table.date) })
      .from(table)
      .where(lte(table.date, today))
      .get()?.date;
    if (date && date > latestEntryDate) latestEntryDate = date;
  }
  return { firstSessionDate, latestEntryDate };
}

/** `totals` must be those of `creditWindow`. */
export function loadRecoveryInput(
  ledger: Ledger,
  creditWindow: DateRange,
  totals: MoneyTotals,
): RecoveryInput {
  const { paidDate, amountPaise } = openingDuePortions;
  const openingDues = ledger.database
    .select({ paise: sumIntegers(amountPaise) })
    .from(openingDuePortions)
    .where(or(isNull(paidDate), gte(paidDate, creditWindow.from)))
    .get();
  return {
    turnoverPaise: totals.revenuePaise,
    netReceiptsPaise: totals.receivedPaise - totals.refundsPaise,
    openingDuesPaise: openingDues?.paise ?? 0,
  };
}

/** Returns `null` while the ledger has too little history for a score. */
export function loadCreditAssessment(ledger: Ledger): CreditAssessment | null {
  const historySpan = findHistorySpan(ledger);
  if (historySpan === null || findHistoryShortfall(historySpan) !== null) return null;

  const today = toBusinessDate(ledger.getNow());
  const creditWindow = getCreditWindow(today);
  const totals = loadTotals(ledger, creditWindow);
  const months = loadMonthlyReport(ledger, creditWindow);
  const input = {
    ...loadRecoveryInput(ledger, creditWindow, totals),
    activeMonthCount: months.filter(({ sessionCount }) => sessionCount > 0).length,
    monthCount: countCreditMonths(historySpan.firstSessionDate, today),
  };
  return {
    ...calculateCreditScore(input),
    firstSessionDate: historySpan.firstSessionDate,
    input,
    totals,
    months,
    capacity: calculateBorrowingCapacity(
      totals.netProfitPaise,
      input.monthCount,
      sumMonthlyEmiPaise(listLoans(ledger)),
    ),
    interestPercent: getInterestPercent(ledger),
  };
}
