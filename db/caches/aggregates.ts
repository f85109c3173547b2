import { and, eq, inArray, sql } from 'drizzle-orm';

import { refreshDailyTotals } from '@/db/caches/dailyTotals';
import { refreshDriverAccount } from '@/db/caches/driverAccounts';
import { refreshFarmerAccounts } from '@/db/caches/farmerAccounts';
import { rebuildIntervals, refreshFuelIntervals, updateFillPositions } from '@/db/caches/fuelIntervals';
import { indexFarmers, indexSessions } from '@/db/caches/searchIndex';
import type { Database } from '@/db/database';
import { findStoredRecords } from '@/db/findRecords';
import { staleAggregates } from '@/db/schema';
import { memoizePerDatabase } from '@/db/statements';
import { ALL_TIME } from '@/domain/aging';
import { removeDuplicates } from '@/domain/collections';

type AggregateKind = (typeof staleAggregates.$inferSelect)['kind'];

/** What a write has made stale. An aggregate is a cache that reads many records, such as a farmer's balance. */
type AggregateKeys = Record<'farmer' | 'driver' | 'fuelFill' | 'date', readonly string[]>;

/** The queue also holds tractors, to rebuild one fuel history at a time, and a migration's stale search keys. */
type QueuedKeys = Partial<Record<AggregateKind, readonly string[]>>;

/** A batch makes only later kinds stale. */
const REFRESH_ORDER: AggregateKind[] = [
  'farmer',
  'driver',
  'fuelFill',
  'tractor',
  'date',
  'farmerSearch',
  'sessionSearch',
];

const REFRESH_TIME_LIMIT_MS = 15;

/** Returns the dates whose totals the refresh has changed. */
function refreshDriverAccounts(database: Database, driverIds: readonly string[]): string[] {
  return driverIds.flatMap((driverId) => refreshDriverAccount(database, driverId));
}

export function refreshAggregates(database: Database, keys: AggregateKeys): void {
  const dates = [
    ...keys.date,
    ...refreshFarmerAccounts(database, removeDuplicates(keys.farmer)),
    ...refreshDriverAccounts(database, keys.driver),
  ];
  refreshDailyTotals(database, removeDuplicates(dates));
  refreshFuelIntervals(database, keys.fuelFill);
}

const getQueueStatements = memoizePerDatabase((database) => {
  const hasKind = eq(staleAggregates.kind, sql.placeholder('kind'));
  const firstKeys = database
    .select({ key: staleAggregates.key })
    .from(staleAggregates)
    .where(hasKind)
    .limit(sql.placeholder('batchSize'));
  return {
    // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
    insertKeys: database
      .insert(staleAggregates)
      .select(
        sql`select kind.key, item.value from json_each(${sql.placeholder('keys')}) as kind, json_each(kind.value) as item where true`,
      )
      .onConflictDoNothing()
      .prepare(),
    selectAnyKey: database.select().from(staleAggregates).limit(1).prepare(),
    deleteFirstKeys: database
      .delete(staleAggregates)
      .where(and(hasKind, inArray(staleAggregates.key, firstKeys)))
      .returning({ key: staleAggregates.key })
      .prepare(),
  };
});

/** Stores `keys` for `refreshQueuedAggregates`, so that an aggregate which many writes touch is computed once. */
export function queueAggregates(database: Database, keys: QueuedKeys): void {
  getQueueStatements(database).insertKeys.run({ keys: JSON.stringify(keys) });
}

export function hasQueuedAggregates(database: Database): boolean {
  return getQueueStatements(database).selectAnyKey.all().length > 0;
}

function dequeueKeys(database: Database, kind: AggregateKind, batchSize: number): string[] {
  const rows = getQueueStatements(database).deleteFirstKeys.all({ kind, batchSize });
  return rows.map((row) => row.key);
}

/** Returns the aggregates that this batch has made stale. */
function refreshBatch(database: Database, kind: AggregateKind, keys: string[]): QueuedKeys {
  switch (kind) {
    case 'farmer':
      return { date: removeDuplicates(refreshFarmerAccounts(database, keys)) };
    case 'driver':
      return { date: refreshDriverAccounts(database, keys) };
    case 'fuelFill':
      return { tractor: [...updateFillPositions(database, keys).keys()] };
    case 'tractor':
      for (const tractorId of keys) rebuildIntervals(database, tractorId, ALL_TIME);
      return {};
    case 'date':
      refreshDailyTotals(database, keys);
      return {};
    case 'farmerSearch':
      indexFarmers(database, findStoredRecords({ database }, 'farmer', keys));
      return {};
    case 'sessionSearch':
      indexSessions(database, findStoredRecords({ database }, 'workSession', keys));
      return {};
  }
}

/**
 * Refreshes batches from the queue until `REFRESH_TIME_LIMIT_MS` has passed. A farmer's account has any length, so
 * `batchSize` doubles from 1: the last batch then takes about as long as all those before it.
 * Call it in a transaction, until `hasQueuedAggregates` is false.
 */
export function refreshQueuedAggregates(database: Database): void {
  const deadline = performance.now() + REFRESH_TIME_LIMIT_MS;
  for (const kind of REFRESH_ORDER) {
    for (let batchSize = 1; ; batchSize *= 2) {
      const keys = dequeueKeys(database, kind, batchSize);
      if (keys.length === 0) break;
      queueAggregates(database, refreshBatch(database, kind, keys));
      if (performance.now() >= deadline) return;
    }
  }
}
