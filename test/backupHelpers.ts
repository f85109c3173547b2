import type { Ledger } from '@/db/ledger';
import { createBackup } from '@/sync/backup/createBackup';
import { parseBackup } from '@/sync/backup/parseBackup';
import { planRestore, restoreBackup } from '@/sync/backup/restoreBackup';

export async function createBackupText(ledger: Ledger) {
  return (await createBackup(ledger)).join('');
}

export async function restoreBackupText(ledger: Ledger, text: string) {
  const plan = await planRestore(ledger, await parseBackup(text));
  restoreBackup(ledger, plan);
  return plan;
}
