import { and, eq, inArray, sql } from 'drizzle-orm';

import { refreshDailyTotals } from '@/db/caches/dailyTotals';
import { refreshDriverAccount } from '@/db/caches/driverAccounts';
import { refreshFarmerAccounts } from '@/db/caches/farmerAccounts';
import { refreshFuelIntervals } from '@/db/caches/fuelIntervals';
import type { Database } from '@/db/database';
import { staleAggregates } from '@/db/schema';
import { removeDuplicates } from '@/domain/collections';

type AggregateKind = (typeof staleAggregates.$inferSelect)['kind'];

/** What a write has made stale. An aggregate is a cache that reads many records, such as a farmer's balance. */
export type AggregateKeys = Record<AggregateKind, readonly string[]>;

const NO_KEYS: AggregateKeys = { farmer: [], driver: [], fuelFill: [], date: [] };

/** In refresh order: dates come last, because refreshing an account makes more dates stale. */
const BATCH_SIZES: [AggregateKind, number][] = [
  ['farmer', 200],
  ['driver', 5],
  ['fuelFill', 5_000],
  ['date', 400],
];

/** Returns the dates whose totals the refresh has changed. */
function refreshAccounts(database: Database, keys: AggregateKeys): string[] {
  return [
    ...refreshFarmerAccounts(database, removeDuplicates(keys.farmer)),
    ...removeDuplicates(keys.driver).flatMap((driverId) => refreshDriverAccount(database, driverId)),
  ];
}

export function refreshAggregates(database: Database, keys: AggregateKeys): void {
  refreshDailyTotals(database, removeDuplicates([...keys.date, ...refreshAccounts(database, keys)]));
  refreshFuelIntervals(database, keys.fuelFill);
}

/** Stores `keys` for `refreshQueuedAggregates`, so that an aggregate which many writes touch is computed once. */
export function queueAggregates(database: Database, keys: AggregateKeys): void {
  // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
  database
    .insert(staleAggregates)
    .select(
      sql`select kind.key, item.value from json_each(${JSON.stringify(keys)}) as kind, json_each(kind.value) as item where true`,
    )
    .onConflictDoNothing()
    .run();
}

export function hasQueuedAggregates(database: Database): boolean {
  return database.select().from(staleAggregates).limit(1).all().length > 0;
}

function dequeueKeys(database: Database, kind: AggregateKind, batchSize: number): string[] {
  const hasKind = eq(staleAggregates.kind, kind);
  const firstKeys = database
    .select({ key: staleAggregates.key })
    .from(staleAggregates)
    .where(hasKind)
    .limit(batchSize);
  const rows = database
    .delete(staleAggregates)
    .where(and(hasKind, inArray(staleAggregates.key, firstKeys)))
    .returning()
    .all();
  return rows.map((row) => row.key);
}

/** Refreshes one batch from the queue. Call it in a transaction, until `hasQueuedAggregates` is false. */
export function refreshQueuedAggregates(database: Database): void {
  for (const [kind, batchSize] of BATCH_SIZES) {
    const keys = { ...NO_KEYS, [kind]: dequeueKeys(database, kind, batchSize) };
    if (keys[kind].length === 0) continue;

    if (kind === 'farmer' || kind === 'driver') {
      queueAggregates(database, { ...NO_KEYS, date: refreshAccounts(database, keys) });
    } else {
      refreshAggregates(database, keys);
    }
    return;
  }
}
