import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { DiskFullError, MigrationError, NewerDatabaseError } from '@/db/errors';
import { runTransaction } from '@/db/transaction';

/** The SQL statements of one schema version. */
export type Migration = readonly string[];

/** Applies the `migrations` past the file's `user_version` in one transaction, so a failure changes nothing. */
export function migrateDatabase(database: Database, migrations: readonly Migration[]): void {
  const fileVersion = database.get<{ user_version: number }>(sql`pragma user_version`).user_version;
  const targetVersion = migrations.length;
  if (fileVersion > targetVersion) throw new NewerDatabaseError(fileVersion, targetVersion);
  if (fileVersion === targetVersion) return;

  try {
    runTransaction(database, () => {
      for (const statement of migrations.slice(fileVersion).flat()) database.run(sql.raw(statement));
      database.run(sql.raw(`pragma user_version = ${targetVersion}`));
    });
  } catch (error) {
    throw error instanceof DiskFullError ? error : new MigrationError(fileVersion, targetVersion, error);
  }
}
