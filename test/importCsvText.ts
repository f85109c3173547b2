import type { Ledger } from '@/db/ledger';
import { importFarmers, planFarmerImport } from '@/db/repositories/farmerImport';
import { parseFarmerCsv } from '@/documents/farmerCsv';

export const FARMER_CSV = `Name,Village,Phone,Opening due
Ramesh Yadav,Wadgaon,9876543210,125000
सुरेश पाटील,शिरूर,,850.50
Anil More,,,
`;

export async function importCsvText(ledger: Ledger, text = FARMER_CSV) {
  return importFarmers(ledger, await planFarmerImport(ledger, parseFarmerCsv(text, 'en').farmers));
}
