import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createFinalizingClient } from '@/services/databaseFiles/createFinalizingClient';
import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';

/** The write-ahead log goes first: left behind, it would be replayed into a new file of the same name. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

/** expo-sqlite's default directory on both platforms. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

export const expoDatabaseFiles: DatabaseFiles = {
  open: async (fileName) => {
    const connection = await openDatabaseAsync(fileName, {
      // The default also finalizes FTS5's own statements, which crashes on close (expo/expo#38168).
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return { database: drizzle(createFinalizingClient(connection)), close: () => connection.closeSync() };
  },
  list: async () => {
    const directory = getDatabaseDirectory();
    const entries = directory.exists ? directory.list() : [];
    return entries.map((entry) => entry.name).filter((name) => name.endsWith('.db'));
  },
  delete: async (fileName) => {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(getDatabaseDirectory(), `${fileName}${suffix}`);
      if (file.exists) {
        file.delete();
      }
    }
  },
};
