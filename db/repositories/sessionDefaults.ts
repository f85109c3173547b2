import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByValue, getEntryKey } from '@/db/page';
import { findRecord } from '@/db/records';
import { IS_ENTRY_OF_SESSION } from '@/db/repositories/sessions';
import { listActiveTractors } from '@/db/repositories/tractors';
import { accountEntries, workSessions } from '@/db/schema';
import type { Unit, WorkSession } from '@/domain/entities';

type Equipment = Pick<WorkSession, 'tractorId' | 'implementId'>;
type Price = Pick<WorkSession, 'unit' | 'ratePaise'>;

export interface PriceQuery {
  farmerId: string | null;
  implementId: string | null;
  /** Absent when the suggestion may choose the unit too. */
  unit?: Unit | null;
}

export interface PriceSuggestion extends Price {
  origin: 'farmer' | 'implement';
}

/** CROSS JOIN keeps `accountEntries` as the outer table, so that its indexes supply the order. */
function findLatestSession(ledger: Ledger, condition?: SQL): (Equipment & Price) | undefined {
  const { tractorId, implementId, unit, ratePaise } = workSessions;
  return ledger.database
    .select({ tractorId, implementId, unit, ratePaise })
    .from(accountEntries)
    .crossJoin(workSessions)
    .where(and(IS_ENTRY_OF_SESSION, condition))
    .orderBy(...getEntryKey(accountEntries).map(desc))
    .limit(1)
    .get();
}

/** Reads the sessions' price index, so `condition` must compare `implementId` with a value or NULL. */
function findLatestPrice(ledger: Ledger, condition: SQL | undefined): Price | undefined {
  return ledger.database
    .select({ unit: workSessions.unit, ratePaise: workSessions.ratePaise })
    .from(workSessions)
    .where(and(eq(workSessions.deleted, false), condition))
    .orderBy(...getEntryKey(workSessions).map(desc))
    .limit(1)
    .get();
}

/** Returns the latest session's tractor and implement unless they are archived, or else the only tractor. */
export function suggestEquipment(ledger: Ledger): Equipment {
  const session = findLatestSession(ledger);
  const tractors = listActiveTractors(ledger);
  const tractor = tractors.length === 1 ? tractors[0] : tractors.find(({ id }) => id === session?.tractorId);
  const implement = session?.implementId ? findRecord(ledger, 'implement', session.implementId) : null;
  return {
    tractorId: tractor?.id ?? null,
    implementId: implement && !implement.archived ? implement.id : null,
  };
}

/** Prefers this farmer's last price for the implement, then the implement's default, then anyone's last price. */
export function suggestPrice(
  ledger: Ledger,
  { farmerId, implementId, unit }: PriceQuery,
): PriceSuggestion | null {
  // A unary plus excludes a column's index from the query plan; the other conditions are the selective ones.
  const isComparable = and(
    sql`+${workSessions.contractId} is null`,
    sql`${workSessions.implementId} is ${implementId}`,
    filterByValue(workSessions.unit, unit),
  );

  const farmerPrice =
    farmerId && findLatestSession(ledger, and(eq(accountEntries.farmerId, farmerId), isComparable));
  if (farmerPrice) return { unit: farmerPrice.unit, ratePaise: farmerPrice.ratePaise, origin: 'farmer' };

  const implement = implementId ? findRecord(ledger, 'implement', implementId) : null;
  if (implement?.defaultRatePaise && (!unit || unit === implement.defaultUnit)) {
    return { unit: implement.defaultUnit, ratePaise: implement.defaultRatePaise, origin: 'implement' };
  }

  const latestPrice = findLatestPrice(ledger, isComparable);
  return latestPrice ? { ...latestPrice, origin: 'implement' } : null;
}

/** Returns the unit of the suggested price, or else the implement's default unit. */
export function suggestUnit(ledger: Ledger, { farmerId, implementId }: Omit<PriceQuery, 'unit'>): Unit {
  const implement = implementId ? findRecord(ledger, 'implement', implementId) : null;
  return suggestPrice(ledger, { farmerId, implementId })?.unit ?? implement?.defaultUnit ?? 'acre';
}
