import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { translateWriteError } from '@/db/errors';

/**
 * The commits of `callback` are atomic, but a power loss before the next usual commit can undo them.
 * They start no checkpoint, so the log grows until that commit or `runCheckpoint`.
 */
export function runWithoutFsync(database: Database, callback: () => void): void {
  database.run(sql`pragma synchronous = normal`);
  database.run(sql`pragma wal_autocheckpoint = 0`);
  try {
    callback();
  } finally {
    database.run(sql`pragma synchronous = full`);
    database.run(sql`pragma wal_autocheckpoint = 1000`);
  }
}

/** Copies the log into the database file. Throws `DiskFullError` if that file cannot grow. */
export function runCheckpoint(database: Database): void {
  try {
    database.run(sql`pragma wal_checkpoint(passive)`);
  } catch (error) {
    throw translateWriteError(error);
  }
}
