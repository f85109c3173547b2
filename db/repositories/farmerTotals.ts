import { and, count, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByValue } from '@/db/page';
import type { Dues } from '@/db/reports/dues';
import { buildFilterCondition, type FarmerFilters } from '@/db/repositories/farmerFilters';
import { farmerBalances, villageTotals } from '@/db/schema';
import { sumIntegers } from '@/db/statements';

/** The filters that `villageTotals` has a row for. */
export type VillageFilters = Pick<FarmerFilters, 'village' | 'archived'>;

function filterVillageTotals({ village, archived = false }: VillageFilters): SQL | undefined {
  return and(
    filterByValue(villageTotals.villageKey, village),
    filterByValue(villageTotals.archived, archived),
  );
}

/** Counts the farmers that `listFarmerBalances` lists for `filters`. */
export function countFarmers({ database }: Ledger, filters: VillageFilters): number {
  const row = database
    .select({ farmerCount: sumIntegers(villageTotals.farmerCount) })
    .from(villageTotals)
    .where(filterVillageTotals(filters))
    .get();
  return row?.farmerCount ?? 0;
}

function sumDuesByVillage({ database }: Ledger, filters: VillageFilters): Dues | undefined {
  return database
    .select({
      farmerCount: sumIntegers(villageTotals.debtorCount),
      outstandingPaise: sumIntegers(villageTotals.outstandingPaise),
    })
    .from(villageTotals)
    .where(filterVillageTotals(filters))
    .get();
}

function sumDuesByFarmer(ledger: Ledger, filters: FarmerFilters): Dues | undefined {
  return ledger.database
    .select({ farmerCount: count(), outstandingPaise: sumIntegers(farmerBalances.balancePaise) })
    .from(farmerBalances)
    .where(buildFilterCondition(ledger, { ...filters, owesOnly: true }))
    .get();
}

/** Counts the farmers among `filters` who owe, and sums their balances. */
export function sumFarmerDues(ledger: Ledger, filters: FarmerFilters): Dues {
  const dependsOnDate = filters.agingBucket || filters.reminderDueOnly;
  const dues = dependsOnDate ? sumDuesByFarmer(ledger, filters) : sumDuesByVillage(ledger, filters);
  return dues ?? { farmerCount: 0, outstandingPaise: 0 };
}
