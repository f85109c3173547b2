import { type Ledger, openLedger } from '@/db/ledger';
import type { Services } from '@/services/Services';

/** The file of a fresh install. Later files have random names; each file stores its own owner. */
const FIRST_LEDGER_FILE_NAME = 'ledger.db';

const ACTIVE_FILE_NAME_KEY = 'activeLedgerFileName';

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

/** Opens the file that the app showed last. */
export async function openActiveLedgerFile(services: LedgerFileServices): Promise<LedgerFile> {
  const name = await services.settingsStorage.getItem(ACTIVE_FILE_NAME_KEY);
  return openLedgerFile(services, name ?? FIRST_LEDGER_FILE_NAME);
}

export function saveActiveFileName(services: LedgerFileServices, name: string): Promise<void> {
  return services.settingsStorage.setItem(ACTIVE_FILE_NAME_KEY, name);
}

/** Opens every file except `activeFile`. One that cannot be opened is reported and left untouched. */
export async function openInactiveLedgerFiles(
  services: LedgerFileServices,
  activeFile: LedgerFile,
): Promise<LedgerFile[]> {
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
