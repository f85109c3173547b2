import BetterSqlite3 from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';

/** Real SQLite, in memory. A file keeps its content after `close`, so a test can restart the app. */
export function createFakeDatabaseFiles(): DatabaseFiles {
  const clients = new Map<string, BetterSqlite3.Database>();
  return {
    open: async (fileName) => {
      const client = clients.get(fileName) ?? new BetterSqlite3(':memory:');
      clients.set(fileName, client);
      return { database: drizzle(client), close: () => undefined };
    },
    list: async () => [...clients.keys()],
    delete: async (fileName) => {
      clients.get(fileName)?.close();
      clients.delete(fileName);
    },
  };
}
