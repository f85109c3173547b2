import { and, eq, inArray, or, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByValue } from '@/db/page';
import { deleteRecord, saveRecord, type PayloadInput } from '@/db/records';
import { findFarmerBalance, findFarmerBalances, type FarmerBalance } from '@/db/repositories/farmerBalances';
import { contracts, farmerNameKeys, farmers, NO_VILLAGE_KEY } from '@/db/schema';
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

/** A loose index scan: one seek per village, where GROUP BY would compare every farmer's row. */
const VILLAGE_COUNTS = sql`(
  with recursive villages (name) as (
    select min(village_key) from farmer_balances
    union all
    select (select min(village_key) from farmer_balances where village_key > name) from villages where name is not null
  )
  select name, (select count(*) from farmer_balances where village_key = name) as farmer_count from villages
)`;

/** Lists villages, the one with the most farmers first. */
export function listVillages(ledger: Ledger): Village[] {
  return ledger.database
    .select({ name: sql<string>`name`, farmerCount: sql<number>`farmer_count` })
    .from(VILLAGE_COUNTS)
    .where(sql`name < ${NO_VILLAGE_KEY}`)
    .orderBy(sql`farmer_count desc, name`)
    .all();
}

/** A blank value cannot tell two farmers apart. */
function isBlankOrEquivalent(first: string | null | undefined, second: string | null): boolean {
  if (!first || !second) return true;
  const secondKeys = buildSearchKeys(second);
  return buildSearchKeys(first).some((key) => secondKeys.includes(key));
}

/** Finds farmers with the same phone, or with the same name in any script and no differing village or father. */
export function findDuplicateFarmers(
  ledger: Ledger,
  identity: FarmerIdentity,
  excludedId?: string,
): FarmerBalance[] {
  const { database } = ledger;
  const namesakeIds = database
    .select({ id: farmerNameKeys.recordId })
    .from(farmerNameKeys)
    .where(inArray(farmerNameKeys.key, buildSearchKeys(identity.name)));
  const candidates = database
    .select({ id: farmers.id })
    .from(farmers)
    .where(or(inArray(farmers.id, namesakeIds), filterByValue(farmers.phone, identity.phone)))
    .all();
  const candidateIds = candidates.map(({ id }) => id).filter((id) => id !== excludedId);

  return findFarmerBalances(ledger, candidateIds).filter(
    ({ phone, village, fatherName }) =>
      (phone !== null && phone === identity.phone) ||
      (isBlankOrEquivalent(identity.village, village) &&
        isBlankOrEquivalent(identity.fatherName, fatherName)),
  );
}
