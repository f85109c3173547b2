import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange, filterByValue } from '@/db/page';
import { accountEntries, costEntries, farmImplements, tractors } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import { BILLED_KINDS } from '@/domain/allocation';
import { removeDuplicates } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import type { Implement } from '@/domain/entities';

export interface TractorProfit {
  /** `null` for entries without a tractor: discounts, write-offs, wages and the like. */
  tractorId: string | null;
  tractorName: string | null;
  revenuePaise: number;
  costsPaise: number;
  netProfitPaise: number;
}

export interface ImplementRevenue {
  /** `null` for entries without an implement: milestones, discounts and some sessions. */
  implement: Pick<Implement, 'id' | 'kind' | 'name'> | null;
  revenuePaise: number;
  sessionCount: number;
}

const { kind, amountPaise } = accountEntries;
const REVENUE_PAISE = sql<number>`${sumIntegers(amountPaise, inArray(kind, BILLED_KINDS))}
  - ${sumIntegers(amountPaise, eq(kind, 'discount'))}`;

/** A contract's charge has no tractor of its own. It takes that of the contract's sessions, if they name only one. */
const EARNING_TRACTOR_ID = sql<string | null>`coalesce(account_entries.tractor_id, (
  select iif(count(distinct session.tractor_id) = 1, min(session.tractor_id), null)
  from account_entries session where session.contract_id = account_entries.contract_id))`;

/** Lists the most profitable tractor first. Without `tractorId`, the rows sum to `loadTotals` for `range`. */
export function loadProfitByTractor(
  { database }: Ledger,
  range: DateRange,
  tractorId?: string,
): TractorProfit[] {
  const earnings = database
    .select({
      tractorId: EARNING_TRACTOR_ID,
      revenuePaise: REVENUE_PAISE,
      writeOffsPaise: sumIntegers(amountPaise, eq(kind, 'write_off')),
    })
    .from(accountEntries)
    .where(
      and(
        inArray(kind, [...BILLED_KINDS, 'discount', 'write_off']),
        filterByRange(accountEntries.date, range),
        tractorId === undefined ? undefined : eq(EARNING_TRACTOR_ID, tractorId),
      ),
    )
    .groupBy(EARNING_TRACTOR_ID)
    .all();
  const costs = database
    .select({ tractorId: costEntries.tractorId, costsPaise: sumIntegers(costEntries.costPaise) })
    .from(costEntries)
    .where(and(filterByRange(costEntries.date, range), filterByValue(costEntries.tractorId, tractorId)))
    .groupBy(costEntries.tractorId)
    .having(({ costsPaise }) => sql`${costsPaise} > 0`)
    .all();
  const names = database.select({ id: tractors.id, name: tractors.name }).from(tractors).all();

  return removeDuplicates([...earnings, ...costs].map((row) => row.tractorId))
    .map((id) => {
      const { revenuePaise = 0, writeOffsPaise = 0 } = earnings.find((row) => row.tractorId === id) ?? {};
      const { costsPaise = 0 } = costs.find((row) => row.tractorId === id) ?? {};
      return {
        tractorId: id,
        tractorName: names.find((tractor) => tractor.id === id)?.name ?? null,
        revenuePaise,
        costsPaise,
        netProfitPaise: revenuePaise - writeOffsPaise - costsPaise,
      };
    })
    .sort((first, second) => second.netProfitPaise - first.netProfitPaise);
}

/** Lists the implement with the most revenue first. The rows sum to the revenue of `range`. */
export function loadRevenueByImplement({ database }: Ledger, range: DateRange): ImplementRevenue[] {
  // Summing before the join looks up each implement once, not once per entry.
  const sums = database
    .select({
      implementId: accountEntries.implementId,
      revenuePaise: REVENUE_PAISE.as('revenue_paise'),
      sessionCount: sumIntegers(eq(kind, 'session')).as('session_count'),
    })
    .from(accountEntries)
    .where(and(inArray(kind, [...BILLED_KINDS, 'discount']), filterByRange(accountEntries.date, range)))
    .groupBy(accountEntries.implementId)
    .as('sums');
  const revenuePaise = sumIntegers(sums.revenuePaise);
  return database
    .select({
      implement: { id: farmImplements.id, kind: farmImplements.kind, name: farmImplements.name },
      revenuePaise,
      sessionCount: sumIntegers(sums.sessionCount),
    })
    .from(sums)
    .leftJoin(farmImplements, eq(farmImplements.id, sums.implementId))
    .groupBy(farmImplements.id)
    .orderBy(desc(revenuePaise))
    .all();
}
