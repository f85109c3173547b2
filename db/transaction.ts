import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { translateWriteError } from '@/db/errors';

function rollBackSavepoint(database: Database): void {
  try {
    database.run(sql`rollback to ledger_write`);
    database.run(sql`release ledger_write`);
  } catch {
    // After SQLITE_FULL or an I/O error, SQLite has already rolled back and the savepoint no longer exists.
  }
}

/**
 * Runs `callback` in a savepoint, which is a transaction when it is the outermost one.
 * Drizzle's Expo `transaction` is not used: its failing `rollback` would replace a disk-full error.
 */
export function runTransaction<Result>(database: Database, callback: () => Result): Result {
  database.run(sql`savepoint ledger_write`);
  try {
    const result = callback();
    database.run(sql`release ledger_write`);
    return result;
  } catch (error) {
    rollBackSavepoint(database);
    throw translateWriteError(error);
  }
}
