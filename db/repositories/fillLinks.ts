import type { Ledger } from '@/db/ledger';
import { updateRecord } from '@/db/records';
import type { CostEntryDetails } from '@/db/reports/entries';
import { setLineLink } from '@/db/repositories/expenseLines';
import { listLinkableCosts } from '@/db/repositories/linkTargets';
import type { CostEntry } from '@/db/schema';
import type { FuelFill } from '@/domain/entities';

/** Finds a diesel expense or settlement line with the date and amount of `fill`, and no other tractor. */
export function findCostMatchingFill(ledger: Ledger, fill: FuelFill): CostEntryDetails | null {
  const costs = listLinkableCosts(ledger, {
    date: fill.date,
    category: 'diesel',
    targetTypes: ['expense', 'shiftSettlement'],
  });
  const matchesFill = ({ amountPaise, tractorId }: CostEntry): boolean =>
    amountPaise === fill.totalPaise && (tractorId === null || tractorId === fill.tractorId);
  return costs.find(matchesFill) ?? null;
}

/** Makes `cost` count through the fill from now on. */
export function linkCostToFill(ledger: Ledger, cost: CostEntry, fuelFillId: string): void {
  if (cost.sourceType === 'expense') updateRecord(ledger, 'expense', cost.sourceId, { fuelFillId });
  else setLineLink(ledger, cost.id, { fuelFillId });
}
