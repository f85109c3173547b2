import { eq, sql } from 'drizzle-orm';

import { refreshContractStatuses } from '@/db/caches/contractStatuses';
import { refreshOpeningDuePortions } from '@/db/caches/openingDuePortions';
import { addToVillageTotals, subtractFromVillageTotals } from '@/db/caches/villageTotals';
import type { Database } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { decodeRecords } from '@/db/findRecords';
import { getEntryKey } from '@/db/page';
import { accountEntries, farmerBalances, farmers, NO_VILLAGE_KEY } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, updateColumnValues, upsertRows } from '@/db/statements';
import { ALL_TIME } from '@/domain/aging';
import { allocateCredits, summarizeAccount } from '@/domain/allocation';
import { groupItems } from '@/domain/collections';

const ENTRY_COLUMNS = {
  id: accountEntries.id,
  farmerId: accountEntries.farmerId,
  kind: accountEntries.kind,
  date: accountEntries.date,
  createdAt: accountEntries.createdAt,
  amountPaise: accountEntries.amountPaise,
  unpaidPaise: accountEntries.unpaidPaise,
  sessionId: accountEntries.sessionId,
  milestoneId: accountEntries.milestoneId,
  contractId: accountEntries.contractId,
};

const getStatements = memoizePerDatabase((database) => {
  const ids = sql.placeholder('ids');
  return {
    selectFarmers: database.select().from(farmers).where(isInJsonArray(farmers.id, ids)).prepare(),
    selectEntries: database
      .select(ENTRY_COLUMNS)
      .from(accountEntries)
      .where(isInJsonArray(accountEntries.farmerId, ids))
      .orderBy(accountEntries.farmerId, ...getEntryKey(accountEntries))
      .prepare(),
    deleteBalance: database
      .delete(farmerBalances)
      .where(eq(farmerBalances.farmerId, sql.placeholder('farmerId')))
      .prepare(),
  };
});

/** Allocates the credits of these farmers and stores their balances. Returns the dates whose unpaid sum changed. */
export function refreshFarmerAccounts(database: Database, farmerIds: readonly string[]): string[] {
  if (farmerIds.length === 0) return [];
  const { selectFarmers, selectEntries, deleteBalance } = getStatements(database);
  const ids = JSON.stringify(farmerIds);

  const allEntries = decodeRows(ENTRY_COLUMNS, selectEntries.values({ ids }));
  const entriesByFarmer = groupItems(allEntries, (entry) => entry.farmerId);
  const allocationsByFarmer = new Map(
    [...entriesByFarmer].map(([farmerId, entries]) => [farmerId, allocateCredits(entries)]),
  );
  const changes = [...allocationsByFarmer.values()].flatMap((allocations) =>
    allocations.filter(({ entry, unpaidPaise }) => unpaidPaise !== entry.unpaidPaise),
  );
  updateColumnValues(
    database,
    accountEntries.unpaidPaise,
    changes.map(({ entry, unpaidPaise }) => [entry.id, unpaidPaise]),
  );

  subtractFromVillageTotals(database, farmerIds);
  const balances: (typeof farmerBalances.$inferInsert)[] = [];
  for (const farmer of decodeRecords('farmer', selectFarmers.values({ ids }))) {
    const entries = entriesByFarmer.get(farmer.id) ?? [];
    if (farmer.deleted && entries.length === 0) {
      deleteBalance.run({ farmerId: farmer.id });
      continue;
    }
    const summary = summarizeAccount(allocationsByFarmer.get(farmer.id) ?? []);
    balances.push({
      farmerId: farmer.id,
      sortName: farmer.name.toLowerCase().normalize('NFD'),
      archived: farmer.archived,
      villageKey: farmer.village ?? NO_VILLAGE_KEY,
      dueSinceDate: summary.oldestUnpaidDate ?? ALL_TIME.to,
      promisedAt: farmer.reminderAt === null ? '' : new Date(farmer.reminderAt).toISOString(),
      ...summary,
      entryCount: entries.length,
      lastEntryDate: entries.at(-1)?.date ?? null,
      lastActivityAt: entries.reduce(
        (latest, { createdAt }) => (createdAt > latest ? createdAt : latest),
        farmer.createdAt,
      ),
    });
  }
  upsertRows(database, farmerBalances, balances);
  addToVillageTotals(database, farmerIds);

  refreshOpeningDuePortions(database, farmerIds, entriesByFarmer);
  refreshContractStatuses(database, farmerIds);
  return changes.map(({ entry }) => entry.date);
}
