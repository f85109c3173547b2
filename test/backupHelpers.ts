import type { Ledger } from '@/db/ledger';
import { UNLIMITED } from '@/db/page';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { importFarmers, planFarmerImport } from '@/db/repositories/farmerImport';
import { parseFarmerCsv } from '@/documents/farmerCsv';
import { createBackup } from '@/sync/backup/createBackup';
import { parseBackup } from '@/sync/backup/parseBackup';
import { planRestore, restoreBackup } from '@/sync/backup/restoreBackup';

export const FARMER_CSV = `Name,Village,Phone,Opening due
Ramesh Yadav,Wadgaon,9876543210,125000
सुरेश पाटील,शिरूर,,850.50
Anil More,,,
`;

export async function importCsvText(ledger: Ledger, text = FARMER_CSV) {
  return importFarmers(ledger, await planFarmerImport(ledger, parseFarmerCsv(text, 'en').farmers));
}

export async function createBackupText(ledger: Ledger) {
  return (await createBackup(ledger)).join('');
}

export async function restoreBackupText(ledger: Ledger, text: string) {
  const plan = await planRestore(ledger, await parseBackup(text));
  restoreBackup(ledger, plan);
  return plan;
}

export function listBalances(ledger: Ledger) {
  const { items } = listFarmerBalances(ledger, { archived: null, limit: UNLIMITED });
  return items.map(({ id, name, balancePaise, oldestUnpaidDate }) => ({
    id,
    name,
    balancePaise,
    oldestUnpaidDate,
  }));
}
