import { and, desc, eq, gt, inArray, ne, or } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByValue } from '@/db/page';
import { deleteRecord, saveRecord, type PayloadInput } from '@/db/records';
import { findFarmerBalance, type FarmerBalance } from '@/db/repositories/farmerBalances';
import {
  contracts,
  farmerBalances,
  farmerNameKeys,
  farmers,
  NO_VILLAGE_KEY,
  villageTotals,
} from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import type { Farmer } from '@/domain/entities';
import { buildSearchKeys } from '@/domain/searchKey';

export interface Village {
  name: string;
  farmerCount: number;
}

type FarmerIdentity = Pick<PayloadInput<'farmer'>, 'name' | 'fatherName' | 'village' | 'phone'>;

export class FarmerHasEntriesError extends Error {
  override name = 'FarmerHasEntriesError';

  constructor(farmerId: string) {
    super(`Farmer ${farmerId} has account entries or contracts and cannot be deleted`);
  }
}

export function saveFarmer(ledger: Ledger, input: PayloadInput<'farmer'>, id?: string): Farmer {
  return saveRecord(ledger, 'farmer', input, id);
}

export function canDeleteFarmer(ledger: Ledger, farmerId: string): boolean {
  const contract = ledger.database
    .select({ id: contracts.id })
    .from(contracts)
    .where(and(eq(contracts.farmerId, farmerId), eq(contracts.deleted, false)))
    .get();
  return !contract && !findFarmerBalance(ledger, farmerId)?.entryCount;
}

export function deleteFarmer(ledger: Ledger, farmerId: string): void {
  if (!canDeleteFarmer(ledger, farmerId)) throw new FarmerHasEntriesError(farmerId);
  deleteRecord(ledger, 'farmer', farmerId);
}

/** Lists villages, the one with the most farmers first. */
export function listVillages(ledger: Ledger): Village[] {
  const name = villageTotals.villageKey;
  const farmerCount = sumIntegers(villageTotals.farmerCount);
  return ledger.database
    .select({ name, farmerCount })
    .from(villageTotals)
    .where(ne(name, NO_VILLAGE_KEY))
    .groupBy(name)
    .having(gt(farmerCount, 0))
    .orderBy(desc(farmerCount), name)
    .all();
}

/** A blank value cannot tell two farmers apart. */
function isBlankOrEquivalent(first: string | null | undefined, second: string | null): boolean {
  if (!first || !second) return true;
  const secondKeys = buildSearchKeys(second);
  return buildSearchKeys(first).some((key) => secondKeys.includes(key));
}

/** Finds a farmer with the same phone, or with the same name in any script and no differing village or father. */
export function findDuplicateFarmer(
  ledger: Ledger,
  identity: FarmerIdentity,
  excludedId?: string,
): FarmerBalance | null {
  const { database } = ledger;
  const namesakeIds = database
    .select({ id: farmerNameKeys.recordId })
    .from(farmerNameKeys)
    .where(inArray(farmerNameKeys.key, buildSearchKeys(identity.name)));
  const candidates = database
    .select({
      id: farmers.id,
      phone: farmers.phone,
      village: farmers.village,
      fatherName: farmers.fatherName,
    })
    .from(farmers)
    .innerJoin(farmerBalances, eq(farmerBalances.farmerId, farmers.id))
    .where(or(inArray(farmers.id, namesakeIds), filterByValue(farmers.phone, identity.phone)))
    .all()
    .filter(({ id }) => id !== excludedId);

  const duplicate = candidates.find(
    ({ phone, village, fatherName }) =>
      (phone !== null && phone === identity.phone) ||
      (isBlankOrEquivalent(identity.village, village) &&
        isBlankOrEquivalent(identity.fatherName, fatherName)),
  );
  return duplicate ? findFarmerBalance(ledger, duplicate.id) : null;
}
