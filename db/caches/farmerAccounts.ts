import { eq, sql } from 'drizzle-orm';

import { refreshOpeningDuePortions } from '@/db/caches/openingDuePortions';
import type { Database } from '@/db/database';
import { accountEntries, farmerBalances, farmers } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, updateColumnValues, upsertRows } from '@/db/statements';
import { allocateCredits, summarizeAccount } from '@/domain/allocation';
import { groupItems } from '@/domain/collections';

const getStatements = memoizePerDatabase((database) => {
  const ids = sql.placeholder('ids');
  const { id, farmerId, kind, date, createdAt, amountPaise, unpaidPaise } = accountEntries;
  const { sessionId, milestoneId, contractId } = accountEntries;
  return {
    selectFarmers: database
      .select({ id: farmers.id, name: farmers.name, createdAt: farmers.createdAt, deleted: farmers.deleted })
      .from(farmers)
      .where(isInJsonArray(farmers.id, ids))
      .prepare(),
    selectEntries: database
      .select({
        id,
        farmerId,
        kind,
        date,
        createdAt,
        amountPaise,
        unpaidPaise,
        sessionId,
        milestoneId,
        contractId,
      })
      .from(accountEntries)
      .where(isInJsonArray(farmerId, ids))
      .orderBy(farmerId, date, createdAt, id)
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

  const entriesByFarmer = groupItems(selectEntries.all({ ids }), (entry) => entry.farmerId);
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

  const balances: (typeof farmerBalances.$inferInsert)[] = [];
  for (const farmer of selectFarmers.all({ ids })) {
    const entries = entriesByFarmer.get(farmer.id) ?? [];
    if (farmer.deleted && entries.length === 0) {
      deleteBalance.run({ farmerId: farmer.id });
      continue;
    }
    balances.push({
      farmerId: farmer.id,
      sortName: farmer.name.toLowerCase().normalize('NFD'),
      ...summarizeAccount(allocationsByFarmer.get(farmer.id) ?? []),
      entryCount: entries.length,
      lastEntryDate: entries.at(-1)?.date ?? null,
      lastActivityAt: entries.reduce(
        (latest, { createdAt }) => (createdAt > latest ? createdAt : latest),
        farmer.createdAt,
      ),
    });
  }
  upsertRows(database, farmerBalances, balances);
  refreshOpeningDuePortions(database, farmerIds, entriesByFarmer);
  return changes.map(({ entry }) => entry.date);
}
