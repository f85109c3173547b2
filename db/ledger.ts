import { sql } from 'drizzle-orm';

import { hasQueuedAggregates, refreshQueuedAggregates } from '@/db/caches/aggregates';
import type { Database } from '@/db/database';
import { insertDefaultRecords } from '@/db/defaults';
import { migrateDatabase } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations/index.gen';
import { runTransaction } from '@/db/transaction';
import { addWriteListener } from '@/db/write';

export interface LedgerChange {
  /** `remote` for a write made by the sync engine. */
  source: 'local' | 'remote';
}

export type LedgerListener = (change: LedgerChange) => void;

export interface LedgerDependencies {
  database: Database;
  getNow: () => Date;
  createId: () => string;
}

/** One owner's open database: the first argument of every repository function. */
export interface Ledger extends LedgerDependencies {
  /** Calls `listener` after each committed `runWrite`, until the returned function is called. */
  subscribe: (listener: LedgerListener) => () => void;
}

/** `synchronous = full` makes a commit survive a power loss. A negative `cache_size` is in KiB. */
const PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = wal',
  'synchronous = full',
  'temp_store = memory',
  'cache_size = -16000',
];

/** Configures and migrates the database. Throws `NewerDatabaseError`, `MigrationError` or `DiskFullError`. */
export function openLedger({ database, getNow, createId }: LedgerDependencies): Ledger {
  for (const pragma of PRAGMAS) database.run(sql.raw(`pragma ${pragma}`));
  migrateDatabase(database, MIGRATIONS);
  insertDefaultRecords(database);
  // The queue is empty unless the app was closed during a download.
  while (hasQueuedAggregates(database)) runTransaction(database, () => refreshQueuedAggregates(database));

  const ledger: Ledger = {
    database,
    getNow,
    createId,
    subscribe: (listener) => addWriteListener(ledger, listener),
  };
  return ledger;
}
