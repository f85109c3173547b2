import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';
import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { createHeadlessServices, type HeadlessServices } from '@/test/fakes/createHeadlessServices';

/** Returns a phone whose ledgers are real files in `directory`. `logger` sees each statement before it runs. */
export function createDiskServices(apiBaseUrl: string, directory: string, logger?: Logger): HeadlessServices {
  return {
    ...createHeadlessServices({ apiBaseUrl }),
    databaseFiles: {
      open: async (fileName) => {
        const client = new BetterSqlite3(path.join(directory, fileName));
        return { database: drizzle(client, { logger }), close: () => client.close() };
      },
      list: async () => (await readdir(directory)).filter((fileName) => fileName.endsWith('.db')),
      delete: (fileName) => rm(path.join(directory, fileName), { force: true }),
    },
  };
}
