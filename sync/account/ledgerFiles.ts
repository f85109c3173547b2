import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { type Ledger, openLedger } from '@/db/ledger';
import type { Services } from '@/services/Services';

/** The file of a fresh install. Later files have random names; each file stores its own owner. */
const FIRST_LEDGER_FILE_NAME = 'ledger.db';

/** One setting holds both fields, so a file becomes obsolete in the same write that replaces it. */
const FILE_NAMES_KEY = 'ledgerFileNames';
const fileNamesSchema = z.object({ activeFileName: z.string(), obsoleteFileNames: z.array(z.string()) });

type FileNames = z.output<typeof fileNamesSchema>;

export type LedgerFileServices = Pick<
  Services,
  'clock' | 'crashReporter' | 'databaseFiles' | 'ids' | 'settingsStorage'
>;

export interface LedgerFile {
  name: string;
  ledger: Ledger;
  close: () => void;
}

async function openLedgerFile(
  { clock, databaseFiles, ids }: LedgerFileServices,
  name: string,
): Promise<LedgerFile> {
  const connection = await databaseFiles.open(name);
  try {
    const ledger = openLedger({
      database: connection.database,
      getNow: clock.getNow,
      createId: ids.createId,
    });
    return { name, ledger, close: () => connection.close() };
  } catch (error) {
    connection.close();
    throw error;
  }
}

export function createLedgerFile(services: LedgerFileServices): Promise<LedgerFile> {
  return openLedgerFile(services, `ledger-${services.ids.createId()}.db`);
}

async function loadFileNames({ settingsStorage }: LedgerFileServices): Promise<FileNames> {
  const json = await settingsStorage.getItem(FILE_NAMES_KEY);
  return json === null
    ? { activeFileName: FIRST_LEDGER_FILE_NAME, obsoleteFileNames: [] }
    : fileNamesSchema.parse(JSON.parse(json));
}

export function saveFileNames({ settingsStorage }: LedgerFileServices, fileNames: FileNames): Promise<void> {
  return settingsStorage.setItem(FILE_NAMES_KEY, JSON.stringify(fileNames));
}

/** Opens the file that the app showed last. */
export async function openActiveLedgerFile(services: LedgerFileServices): Promise<LedgerFile> {
  const { activeFileName } = await loadFileNames(services);
  return openLedgerFile(services, activeFileName);
}

export async function deleteLedgerFiles(services: LedgerFileServices, names: string[]): Promise<void> {
  await Promise.all(names.map((name) => services.databaseFiles.delete(name)));
}

/** Makes every write to `file` fail until `task` has settled. */
export async function runReadOnly(file: LedgerFile, task: () => Promise<void>): Promise<void> {
  const { database } = file.ledger;
  database.run(sql`pragma query_only = on`);
  try {
    await task();
  } finally {
    database.run(sql`pragma query_only = off`);
  }
}

/** Opens every file except `activeFile`. One that cannot be opened is reported and left untouched. */
export async function openInactiveLedgerFiles(
  services: LedgerFileServices,
  activeFile: LedgerFile,
): Promise<LedgerFile[]> {
  // A merged file outlives a kill during sign-in, and its records must not join a second account.
  const { obsoleteFileNames } = await loadFileNames(services);
  await deleteLedgerFiles(services, obsoleteFileNames);

  const names = (await services.databaseFiles.list()).filter((name) => name !== activeFile.name);
  const files: LedgerFile[] = [];
  for (const name of names) {
    try {
      files.push(await openLedgerFile(services, name));
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  }
  return files;
}
