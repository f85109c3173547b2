import { and, between, count, eq, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { loadTotals } from '@/db/reports/totals';
import { listTractors } from '@/db/repositories/tractors';
import { accountEntries, contracts, costEntries, farmImplements, tractors } from '@/db/schema';
import { memoizePerDatabase, sumIntegers } from '@/db/statements';
import type { DateRange } from '@/domain/dates';
import type { Implement } from '@/domain/entities';
import { sumPaise } from '@/domain/money';
import type { MoneyTotals } from '@/domain/totals';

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

/** A contract's charge has no tractor of its own. It takes that of the contract's sessions, if they name only one. */
const CONTRACT_TRACTOR_ID = sql<string | null>`(
  select iif(count(distinct session.tractor_id) = 1, min(session.tractor_id), null)
  from account_entries session where session.contract_id = contracts.id)`;

/** CROSS JOIN keeps the small table as the outer one, so that each of its rows sums one range of an index. */
const getStatements = memoizePerDatabase((database) => {
  const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
  const isChargeInRange = between(accountEntries.date, from, to);
  const revenuePaise = sumIntegers(accountEntries.amountPaise);
  return {
    sumSessionsByTractor: database
      .select({ tractorId: tractors.id, revenuePaise })
      .from(tractors)
      .crossJoin(accountEntries)
      .where(and(eq(accountEntries.tractorId, tractors.id), isChargeInRange))
      .groupBy(tractors.id)
      .prepare(),
    sumChargesByContract: database
      .select({ tractorId: CONTRACT_TRACTOR_ID, revenuePaise })
      .from(contracts)
      .crossJoin(accountEntries)
      .where(
        and(
          eq(accountEntries.contractId, contracts.id),
          eq(accountEntries.sourceType, 'contract'),
          isChargeInRange,
        ),
      )
      .groupBy(contracts.id)
      .prepare(),
    sumCostsByTractor: database
      .select({ tractorId: tractors.id, costsPaise: sumIntegers(costEntries.costPaise) })
      .from(tractors)
      .crossJoin(costEntries)
      .where(and(eq(costEntries.tractorId, tractors.id), between(costEntries.date, from, to)))
      .groupBy(tractors.id)
      .prepare(),
    sumSessionsByImplement: database
      .select({
        implement: { id: farmImplements.id, kind: farmImplements.kind, name: farmImplements.name },
        revenuePaise,
        sessionCount: count(),
      })
      .from(farmImplements)
      .crossJoin(accountEntries)
      .where(and(eq(accountEntries.implementId, farmImplements.id), isChargeInRange))
      .groupBy(farmImplements.id)
      .prepare(),
  };
});

/** Omits the tractors that have neither a charge nor a cost in `range`. */
export function listTractorProfits(ledger: Ledger, range: DateRange): TractorProfit[] {
  const { sumSessionsByTractor, sumChargesByContract, sumCostsByTractor } = getStatements(ledger.database);
  const earnings = [...sumSessionsByTractor.all({ ...range }), ...sumChargesByContract.all({ ...range })];
  const costs = sumCostsByTractor.all({ ...range });

  return listTractors(ledger).flatMap(({ id: tractorId, name: tractorName }) => {
    const tractorEarnings = earnings.filter((row) => row.tractorId === tractorId);
    const costsPaise = costs.find((row) => row.tractorId === tractorId)?.costsPaise ?? 0;
    if (tractorEarnings.length === 0 && costsPaise === 0) return [];
    const revenuePaise = sumPaise(tractorEarnings.map((row) => row.revenuePaise));
    return { tractorId, tractorName, revenuePaise, costsPaise, netProfitPaise: revenuePaise - costsPaise };
  });
}

/** Lists the most profitable tractor first. The rows sum to `totals`, which must be those of `range`. */
export function loadProfitByTractor(
  ledger: Ledger,
  range: DateRange,
  totals: MoneyTotals = loadTotals(ledger, range),
): TractorProfit[] {
  const rows = listTractorProfits(ledger, range);
  const remainder = {
    revenuePaise: totals.revenuePaise - sumPaise(rows.map((row) => row.revenuePaise)),
    costsPaise: totals.costsPaise - sumPaise(rows.map((row) => row.costsPaise)),
    netProfitPaise: totals.netProfitPaise - sumPaise(rows.map((row) => row.netProfitPaise)),
  };
  if (Object.values(remainder).some((paise) => paise !== 0)) {
    rows.push({ tractorId: null, tractorName: null, ...remainder });
  }
  return rows.sort((first, second) => second.netProfitPaise - first.netProfitPaise);
}

/** Lists the implement with the most revenue first. The rows sum to `totals`, which must be those of `range`. */
export function loadRevenueByImplement(
  ledger: Ledger,
  range: DateRange,
  totals: MoneyTotals = loadTotals(ledger, range),
): ImplementRevenue[] {
  const rows: ImplementRevenue[] = getStatements(ledger.database).sumSessionsByImplement.all({ ...range });
  const revenuePaise = totals.revenuePaise - sumPaise(rows.map((row) => row.revenuePaise));
  const sessionCount = totals.sessionCount - rows.reduce((total, row) => total + row.sessionCount, 0);
  if (revenuePaise !== 0 || sessionCount !== 0) rows.push({ implement: null, revenuePaise, sessionCount });
  return rows.sort((first, second) => second.revenuePaise - first.revenuePaise);
}
