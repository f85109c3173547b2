import { between, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { dailyTotals } from '@/db/schema';
import { memoizePerDatabase, sumIntegers } from '@/db/statements';
import { listMonthKeys, type DateRange } from '@/domain/dates';
import { calculateTotals, EMPTY_SUMS, type MoneyTotals } from '@/domain/totals';

export interface MonthlyTotals extends MoneyTotals {
  /** `YYYY-MM`. */
  month: string;
}

const PERIOD_SUMS = {
  sessionCount: sumIntegers(dailyTotals.sessionCount),
  billedPaise: sumIntegers(dailyTotals.billedPaise),
  discountsPaise: sumIntegers(dailyTotals.discountsPaise),
  writeOffsPaise: sumIntegers(dailyTotals.writeOffsPaise),
  openingDuesPaise: sumIntegers(dailyTotals.openingDuesPaise),
  refundsPaise: sumIntegers(dailyTotals.refundsPaise),
  receivedByMode: {
    cash: sumIntegers(dailyTotals.cashPaise),
    upi: sumIntegers(dailyTotals.upiPaise),
    bank: sumIntegers(dailyTotals.bankPaise),
    in_kind: sumIntegers(dailyTotals.inKindPaise),
  },
  costsByCategory: {
    diesel: sumIntegers(dailyTotals.dieselPaise),
    spares: sumIntegers(dailyTotals.sparesPaise),
    service: sumIntegers(dailyTotals.servicePaise),
    wages: sumIntegers(dailyTotals.wagesPaise),
    other: sumIntegers(dailyTotals.otherPaise),
  },
};

const getStatements = memoizePerDatabase((database) => {
  const isInRange = between(dailyTotals.date, sql.placeholder('from'), sql.placeholder('to'));
  const month = sql<string>`substr(${dailyTotals.date}, 1, 7)`;
  return {
    selectRange: database.select(PERIOD_SUMS).from(dailyTotals).where(isInRange).prepare(),
    selectMonths: database
      .select({ month, ...PERIOD_SUMS })
      .from(dailyTotals)
      .where(isInRange)
      .groupBy(month)
      .prepare(),
  };
});

export function loadTotals(ledger: Ledger, range: DateRange): MoneyTotals {
  return calculateTotals(getStatements(ledger.database).selectRange.get({ ...range }) ?? EMPTY_SUMS);
}

/** Returns one element per month that `range` touches, oldest first, months without entries included. */
export function loadMonthlyReport(ledger: Ledger, range: DateRange): MonthlyTotals[] {
  const rows = getStatements(ledger.database).selectMonths.all({ ...range });
  const sumsByMonth = new Map(rows.map((row) => [row.month, row]));
  return listMonthKeys(range).map((month) => ({
    month,
    ...calculateTotals(sumsByMonth.get(month) ?? EMPTY_SUMS),
  }));
}
