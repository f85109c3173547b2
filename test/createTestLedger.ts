import BetterSqlite3 from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { v7 as createUuidV7 } from 'uuid';

import type { DatabaseConnection } from '@/db/database';
import { openLedger, type Ledger } from '@/db/ledger';

/** The local date on a test ledger's clock, and the default date of every builder. */
export const TEST_TODAY = '2026-06-15';

export interface TestLedger extends Ledger {
  /** A `YYYY-MM-DD` string means local noon on that date. */
  setNow(now: Date | string): void;
  close(): void;
}

interface TestLedgerOptions {
  now?: Date | string;
  filePath?: string;
}

function parseTime(time: Date | string): Date {
  return new Date(typeof time === 'string' && !time.includes('T') ? `${time}T12:00:00` : time);
}

export function openTestDatabase(filePath = ':memory:'): DatabaseConnection {
  const client = new BetterSqlite3(filePath);
  return { database: drizzle(client), close: () => client.close() };
}

/** Opens a ledger on real SQLite, in memory unless `filePath` is given. Its clock moves only by `setNow`. */
export function createTestLedger({ now = TEST_TODAY, filePath }: TestLedgerOptions = {}): TestLedger {
  const { database, close } = openTestDatabase(filePath);
  let currentTime = parseTime(now);
  return {
    ...openLedger({ database, getNow: () => new Date(currentTime), createId: () => createUuidV7() }),
    setNow: (time) => {
      currentTime = parseTime(time);
    },
    close,
  };
}
