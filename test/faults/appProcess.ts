// The entry point of a child process. It reads an `AppProcessOptions` from stdin and never exits normally.
import { readFileSync, writeSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { migrateDatabase } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations/index.gen';
import { type Credentials, saveCredentials } from '@/sync/account/credentials';
import { addExpense } from '@/test/builders';
import { createDiskServices } from '@/test/faults/diskServices';
import { restoreBackupText } from '@/test/backupHelpers';
import { openTestDevice, type TestDevice } from '@/test/server/testDevice';

export interface AppProcessOptions {
  baseUrl: string;
  directory: string;
  credentials: Credentials;
  action: keyof typeof ACTIONS;
  backupText?: string;
  /** SIGKILL arrives just before the statement that starts with `sqlPrefix` runs for the `occurrence`th time. */
  killPoint: { sqlPrefix: string; occurrence: number };
}

const REBUILD_SESSIONS_MIGRATION = [
  'create table new_work_sessions as select * from work_sessions',
  'drop table work_sessions',
  'alter table new_work_sessions rename to work_sessions',
];

const ACTIONS = {
  /** Prints the id of each expense at the moment when the app would show "Saved". */
  write: ({ ledger }: TestDevice) => {
    for (let index = 0; index < 10; index += 1) writeSync(process.stdout.fd, `${addExpense(ledger).id}\n`);
  },
  migrate: ({ ledger }: TestDevice) =>
    migrateDatabase(ledger.database, [...MIGRATIONS, REBUILD_SESSIONS_MIGRATION]),
  pull: ({ manager }: TestDevice) => manager.syncNow(),
  restore: ({ ledger }: TestDevice, backupText = '') => restoreBackupText(ledger, backupText),
};

async function runApp({ baseUrl, directory, credentials, action, backupText, killPoint }: AppProcessOptions) {
  let matchCount = 0;
  const services = createDiskServices(baseUrl, directory, {
    logQuery: (query) => {
      if (query.startsWith(killPoint.sqlPrefix)) matchCount += 1;
      if (matchCount === killPoint.occurrence) process.kill(process.pid, 'SIGKILL');
    },
  });
  await saveCredentials(services.secureStorage, credentials);
  const device = await openTestDevice({ baseUrl }, services);
  // The smallest page cache makes SQLite write uncommitted pages to the WAL file.
  device.ledger.database.run(sql`pragma cache_size = 1`);

  await ACTIONS[action](device, backupText);
  throw new Error(`Action ${action} ended after ${matchCount} statements with prefix ${killPoint.sqlPrefix}`);
}

void runApp(JSON.parse(readFileSync(0, 'utf8')));
