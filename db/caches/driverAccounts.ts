import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { getEntryKey } from '@/db/page';
import { costEntries, driverAccountEntries, driverBalances } from '@/db/schema';
import { memoizePerDatabase, updateColumnValues, upsertRows } from '@/db/statements';
import { calculateDriverChanges } from '@/domain/driverAccount';
import { sumPaise } from '@/domain/money';

const ENTRY_COLUMNS = {
  id: driverAccountEntries.id,
  kind: driverAccountEntries.kind,
  date: driverAccountEntries.date,
  amountPaise: driverAccountEntries.amountPaise,
  changePaise: driverAccountEntries.changePaise,
};

const getSelectStatement = memoizePerDatabase((database) =>
  database
    .select(ENTRY_COLUMNS)
    .from(driverAccountEntries)
    .where(eq(driverAccountEntries.driverId, sql.placeholder('driverId')))
    .orderBy(...getEntryKey(driverAccountEntries))
    .prepare(),
);

/** Stores the driver's balance and the cost of their wage expenses. Returns the dates whose costs changed. */
export function refreshDriverAccount(database: Database, driverId: string): string[] {
  const entries = decodeRows(ENTRY_COLUMNS, getSelectStatement(database).values({ driverId }));
  const changes = calculateDriverChanges(entries);
  const balancePaise = sumPaise(changes.map(({ changePaise }) => changePaise));
  upsertRows(database, driverBalances, [{ driverId, balancePaise }]);

  const updates = changes.filter(({ entry, changePaise }) => changePaise !== entry.changePaise);
  updateColumnValues(
    database,
    driverAccountEntries.changePaise,
    updates.map(({ entry, changePaise }) => [entry.id, changePaise]),
  );

  // The part of a wage expense that pays posted wages is already a cost through those wages.
  const wageUpdates = updates.filter(({ entry }) => entry.kind === 'wage_expense');
  updateColumnValues(
    database,
    costEntries.costPaise,
    wageUpdates.map(({ entry, changePaise }) => [entry.id, entry.amountPaise + changePaise]),
  );
  return wageUpdates.map(({ entry }) => entry.date);
}
