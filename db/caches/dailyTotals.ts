import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { accountEntries, costEntries, dailyTotals } from '@/db/schema';
import { memoizePerDatabase, sumIntegers, upsertRows } from '@/db/statements';
import { BILLED_KINDS } from '@/domain/allocation';
import type { ExpenseCategory } from '@/domain/entities';

function sumAmounts(condition: SQL): SQL<number> {
  return sumIntegers(accountEntries.amountPaise, condition);
}

function sumCosts(category: ExpenseCategory): SQL<number> {
  return sumIntegers(costEntries.costPaise, eq(costEntries.category, category));
}

/** Each statement returns one row per element of `dates`, in that order. */
const getStatements = memoizePerDatabase((database) => {
  const { kind, mode } = accountEntries;
  const days = sql`json_each(${sql.placeholder('dates')}) as day`;
  const date = sql<string>`day.value`;
  const dateIndex = sql`day.rowid`;
  return {
    selectAccountSums: database
      .select({
        date,
        sessionCount: sumIntegers(eq(kind, 'session')),
        billedPaise: sumAmounts(inArray(kind, BILLED_KINDS)),
        discountsPaise: sumAmounts(eq(kind, 'discount')),
        writeOffsPaise: sumAmounts(eq(kind, 'write_off')),
        openingDuesPaise: sumAmounts(eq(kind, 'opening_due')),
        refundsPaise: sumAmounts(eq(kind, 'refund')),
        unpaidPaise: sumIntegers(accountEntries.unpaidPaise),
        cashPaise: sumAmounts(eq(mode, 'cash')),
        upiPaise: sumAmounts(eq(mode, 'upi')),
        bankPaise: sumAmounts(eq(mode, 'bank')),
        inKindPaise: sumAmounts(eq(mode, 'in_kind')),
      })
      .from(days)
      .leftJoin(accountEntries, eq(accountEntries.date, date))
      .groupBy(dateIndex)
      .orderBy(dateIndex)
      .prepare(),
    selectCostSums: database
      .select({
        dieselPaise: sumCosts('diesel'),
        sparesPaise: sumCosts('spares'),
        servicePaise: sumCosts('service'),
        wagesPaise: sumCosts('wages'),
        otherPaise: sumCosts('other'),
      })
      .from(days)
      .leftJoin(costEntries, eq(costEntries.date, date))
      .groupBy(dateIndex)
      .orderBy(dateIndex)
      .prepare(),
  };
});

export function refreshDailyTotals(database: Database, changedDates: readonly string[]): void {
  if (changedDates.length === 0) return;
  const { selectAccountSums, selectCostSums } = getStatements(database);
  const dates = JSON.stringify(changedDates);
  const costRows = selectCostSums.all({ dates });
  const rows = selectAccountSums.all({ dates }).flatMap((accountSums, index) => {
    const costSums = costRows[index];
    return costSums ? [{ ...accountSums, ...costSums }] : [];
  });
  upsertRows(database, dailyTotals, rows);
}
