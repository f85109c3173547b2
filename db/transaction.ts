import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { translateWriteError } from '@/db/errors';

const databasesInTransaction = new WeakSet<Database>();

function rollBackTransaction(database: Database, isOutermost: boolean): void {
  try {
    if (isOutermost) {
      // `release` would be a commit, which can fail and leave every later write in a transaction that never ends.
      database.run(sql`rollback`);
    } else {
      database.run(sql`rollback to ledger_write`);
      database.run(sql`release ledger_write`);
    }
  } catch {
    // After SQLITE_FULL or an I/O error, SQLite has already rolled back.
  }
}

/**
 * Runs `callback` in a savepoint, which is a transaction when it is the outermost one.
 * Drizzle's Expo `transaction` is not used: its failing `rollback` would replace a disk-full error.
 */
export function runTransaction<Result>(database: Database, callback: () => Result): Result {
  const isOutermost = !databasesInTransaction.has(database);
  database.run(sql`savepoint ledger_write`);
  databasesInTransaction.add(database);
  try {
    const result = callback();
    database.run(sql`release ledger_write`);
    return result;
  } catch (error) {
    rollBackTransaction(database, isOutermost);
    throw translateWriteError(error);
  } finally {
    if (isOutermost) databasesInTransaction.delete(database);
  }
}
