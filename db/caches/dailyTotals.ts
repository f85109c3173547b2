import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { accountEntries, costEntries, dailyTotals } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, sumIntegers } from '@/db/statements';
import { BILLED_KINDS } from '@/domain/allocation';
import type { ExpenseCategory } from '@/domain/entities';

function sumAmounts(condition: SQL): SQL<number> {
  return sumIntegers(accountEntries.amountPaise, condition);
}

function sumCosts(category: ExpenseCategory): SQL<number> {
  return sumIntegers(costEntries.costPaise, eq(costEntries.category, category));
}

const getStatements = memoizePerDatabase((database) => {
  const { kind, mode } = accountEntries;
  const dates = sql.placeholder('dates');
  const days = sql`json_each(${dates}) as day`;
  const date = sql<string>`day.value`;
  // Grouping by the array index needs no sort.
  const dateIndex = sql`day.rowid`;

  // Together, the two selections list the columns of `dailyTotals` in its order.
  const accountSums = database
    .select({
      date: date.as('date'),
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
    .groupBy(dateIndex);
  const costSums = database
    .select({
      date: date.as('date'),
      dieselPaise: sumCosts('diesel'),
      sparesPaise: sumCosts('spares'),
      servicePaise: sumCosts('service'),
      wagesPaise: sumCosts('wages'),
      otherPaise: sumCosts('other'),
    })
    .from(days)
    .leftJoin(costEntries, eq(costEntries.date, date))
    .groupBy(dateIndex);

  return {
    deleteTotals: database.delete(dailyTotals).where(isInJsonArray(dailyTotals.date, dates)).prepare(),
    insertTotals: database
      .insert(dailyTotals)
      .select(sql`select * from ${accountSums} join ${costSums} using (date)`)
      .prepare(),
  };
});

/** `changedDates` must be distinct. */
export function refreshDailyTotals(database: Database, changedDates: readonly string[]): void {
  if (changedDates.length === 0) return;
  const { deleteTotals, insertTotals } = getStatements(database);
  const dates = JSON.stringify(changedDates);
  deleteTotals.run({ dates });
  insertTotals.run({ dates });
}
