import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle database: expo-sqlite on a phone, better-sqlite3 in tests. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseConnection {
  database: Database;
  close(): void;
}
