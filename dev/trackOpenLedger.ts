import type { Database } from '@/db/database';
import { openLedger, type Ledger } from '@/db/ledger';
import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';
import type { Services } from '@/services/Services';

interface LedgerTracker {
  /** Hand this to the app in place of the original. */
  databaseFiles: DatabaseFiles;
  /** Returns a ledger on the app's own connection, so a write through it refreshes the screens. */
  getOpenLedger: () => Ledger;
}

/** Lets development tools write to the database that the app has open. */
export function trackOpenLedger({
  databaseFiles,
  clock,
  ids,
}: Pick<Services, 'databaseFiles' | 'clock' | 'ids'>): LedgerTracker {
  const openDatabases = new Set<Database>();
  return {
    databaseFiles: {
      ...databaseFiles,
      open: async (fileName) => {
        const connection = await databaseFiles.open(fileName);
        openDatabases.add(connection.database);
        return {
          database: connection.database,
          close: () => {
            openDatabases.delete(connection.database);
            connection.close();
          },
        };
      },
    },
    getOpenLedger: () => {
      const database = [...openDatabases].at(-1);
      if (!database) throw new Error('The app has no open database');
      return openLedger({ database, getNow: clock.getNow, createId: ids.createId });
    },
  };
}
