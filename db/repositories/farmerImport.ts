import type { Ledger } from '@/db/ledger';
import { parsePayload } from '@/db/payloads';
import { findStoredRecords, runWrite, upsertRecords } from '@/db/records';
import { scanRecords } from '@/db/scanRecords';
import { mapInBatches, type ProgressListener } from '@/domain/batches';
import { toBusinessDate } from '@/domain/dates';
import type { Farmer } from '@/domain/entities';
import {
  areDistinctNamesakes,
  buildNamesakeKey,
  deriveImportedDueId,
  deriveImportedFarmerId,
  type ImportedFarmer,
} from '@/domain/importedFarmer';

export interface PlannedFarmer extends ImportedFarmer {
  id: string;
  /** The ledger already has this farmer, so the import skips the row. */
  isExisting: boolean;
}

/** Derives each farmer's id, and marks those that an earlier import or the farmer form already added. */
export async function planFarmerImport(
  ledger: Ledger,
  farmers: readonly ImportedFarmer[],
  onProgress?: ProgressListener,
): Promise<PlannedFarmer[]> {
  const storedIds = new Set<string>();
  const namesakesByKey = new Map<string, Farmer[]>();
  await scanRecords(ledger, 'farmer', (storedFarmers) => {
    for (const farmer of storedFarmers) {
      storedIds.add(farmer.id);
      const key = buildNamesakeKey(farmer);
      if (!farmer.deleted) namesakesByKey.set(key, [...(namesakesByKey.get(key) ?? []), farmer]);
    }
  });

  function planFarmer(farmer: ImportedFarmer): PlannedFarmer {
    const id = deriveImportedFarmerId(farmer);
    const namesakes = namesakesByKey.get(buildNamesakeKey(farmer)) ?? [];
    const isExisting =
      storedIds.has(id) || namesakes.some((namesake) => !areDistinctNamesakes(farmer, namesake));
    return { ...farmer, id, isExisting };
  }

  return mapInBatches(farmers, (batch) => batch.map(planFarmer), onProgress);
}

/** A pull can deliver the same farmers between the plan and the import. */
function listMissingFarmers(ledger: Ledger, plannedFarmers: readonly PlannedFarmer[]): PlannedFarmer[] {
  const candidates = plannedFarmers.filter((farmer) => !farmer.isExisting);
  const candidateIds = candidates.map(({ id }) => id);
  const storedIds = new Set(findStoredRecords(ledger, 'farmer', candidateIds).map(({ id }) => id));
  return candidates.filter(({ id }) => !storedIds.has(id));
}

/** Stores the new farmers and their opening dues in one transaction, and returns the number of farmers added. */
export function importFarmers(ledger: Ledger, plannedFarmers: readonly PlannedFarmer[]): number {
  const now = ledger.getNow();
  const timestamp = now.toISOString();
  const metadata = {
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
    syncState: 'pending',
    version: 0,
  } as const;

  const farmers = listMissingFarmers(ledger, plannedFarmers);
  const farmerRecords = farmers.map((farmer) => ({
    ...metadata,
    id: farmer.id,
    ...parsePayload('farmer', { ...farmer, archived: false }),
  }));
  const dueRecords = farmers
    .filter((farmer) => farmer.openingDuePaise > 0)
    .map((farmer) => ({
      ...metadata,
      id: deriveImportedDueId(farmer.id),
      ...parsePayload('farmerAdjustment', {
        farmerId: farmer.id,
        kind: 'opening_due',
        amountPaise: farmer.openingDuePaise,
        date: farmer.dueDate ?? toBusinessDate(now),
      }),
    }));
  runWrite(ledger, () => {
    upsertRecords(ledger, 'farmer', farmerRecords);
    upsertRecords(ledger, 'farmerAdjustment', dueRecords);
  });
  return farmers.length;
}
