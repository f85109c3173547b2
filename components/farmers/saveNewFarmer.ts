import type { FarmerFormOutput } from '@/components/farmers/farmerSchema';
import type { Ledger } from '@/db/ledger';
import { saveFarmer } from '@/db/repositories/farmers';
import { saveAdjustment } from '@/db/repositories/payments';
import { runWrite } from '@/db/write';

/** Saves a farmer and any opening due in one transaction, and returns the farmer's id. */
export function saveNewFarmer(
  ledger: Ledger,
  { openingDuePaise, openingDueDate, ...identity }: FarmerFormOutput,
): string {
  return runWrite(ledger, () => {
    const { id } = saveFarmer(ledger, { ...identity, archived: false });
    if (openingDuePaise) {
      saveAdjustment(ledger, {
        farmerId: id,
        kind: 'opening_due',
        amountPaise: openingDuePaise,
        date: openingDueDate,
      });
    }
    return id;
  });
}
