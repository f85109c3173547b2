import { runWrite } from '@/db/records';
import {
  createLedgerFile,
  type LedgerFile,
  type LedgerFileServices,
  openInactiveLedgerFiles,
} from '@/sync/account/ledgerFiles';
import { mergeLedgers } from '@/sync/account/mergeLedgers';
import {
  applyServerRestore,
  assignOwner,
  detachLedger,
  getOwner,
  isDetached,
  type Owner,
} from '@/sync/account/ownership';

/** Asks whether the ledger of a deleted account may move to the account that is signing in. */
export type ConfirmLedgerMove = () => Promise<boolean>;

interface Account extends Owner {
  /** When the server's database was last restored from a dump. */
  restoredAt?: string;
}

export interface FileSelection {
  file: LedgerFile;
  /** The files to delete once `file` is active. */
  obsoleteFileNames: string[];
}

function closeFilesExcept(files: LedgerFile[], selectedFile: LedgerFile | undefined): void {
  files.filter((file) => file !== selectedFile).forEach((file) => file.close());
}

/** A phone number gets another `ownerId` only when its account was deleted, possibly from another device. */
function detachDeletedAccounts(files: LedgerFile[], { ownerId, phone }: Owner): void {
  for (const { ledger } of files) {
    const fileOwner = getOwner(ledger);
    if (fileOwner?.phone === phone && fileOwner.ownerId !== ownerId) {
      detachLedger(ledger);
    }
  }
}

async function listJoiningFiles(files: LedgerFile[], confirmMove: ConfirmLedgerMove): Promise<LedgerFile[]> {
  const unownedFiles = files.filter(({ ledger }) => getOwner(ledger) === null);
  const neverOwnedFiles = unownedFiles.filter(({ ledger }) => !isDetached(ledger));
  const hasDetachedFile = neverOwnedFiles.length < unownedFiles.length;
  return hasDetachedFile && (await confirmMove()) ? unownedFiles : neverOwnedFiles;
}

function joinAccount({ ledger }: LedgerFile, account: Account, joiningFiles: LedgerFile[]): void {
  runWrite(ledger, () => {
    if (account.restoredAt) {
      applyServerRestore(ledger, account.restoredAt);
    }
    joiningFiles.forEach((file) => mergeLedgers(file.ledger, ledger));
    assignOwner(ledger, account);
  });
}

/** Finds or creates the file of `account`. Unowned ledgers join it; the files of other owners are left alone. */
export async function selectOwnerFile(
  services: LedgerFileServices,
  activeFile: LedgerFile,
  account: Account,
  confirmMove: ConfirmLedgerMove,
): Promise<FileSelection> {
  const inactiveFiles = await openInactiveLedgerFiles(services, activeFile);
  const files = [activeFile, ...inactiveFiles];
  let ownerFile = files.find(({ ledger }) => getOwner(ledger)?.ownerId === account.ownerId);
  try {
    detachDeletedAccounts(files, account);
    const joiningFiles = await listJoiningFiles(files, confirmMove);
    ownerFile ??= joiningFiles.shift() ?? (await createLedgerFile(services));
    joinAccount(ownerFile, account, joiningFiles);
    return { file: ownerFile, obsoleteFileNames: joiningFiles.map((file) => file.name) };
  } finally {
    closeFilesExcept(inactiveFiles, ownerFile);
  }
}

/** Finds or creates an unowned file other than `activeFile`. */
export async function selectUnownedFile(
  services: LedgerFileServices,
  activeFile: LedgerFile,
): Promise<LedgerFile> {
  const inactiveFiles = await openInactiveLedgerFiles(services, activeFile);
  const unownedFile = inactiveFiles.find(({ ledger }) => getOwner(ledger) === null);
  closeFilesExcept(inactiveFiles, unownedFile);
  return unownedFile ?? createLedgerFile(services);
}
