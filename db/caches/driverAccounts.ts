import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { costEntries, driverAccountEntries, driverBalances } from '@/db/schema';
import { memoizePerDatabase, updateColumnValues, upsertRows } from '@/db/statements';
import { calculateDriverChanges } from '@/domain/driverAccount';
import { sumPaise } from '@/domain/money';

const getSelectStatement = memoizePerDatabase((database) => {
  const { id, driverId, kind, date, createdAt, amountPaise, changePaise } = driverAccountEntries;
  return database
    .select({ id, kind, date, amountPaise, changePaise })
    .from(driverAccountEntries)
    .where(eq(driverId, sql.placeholder('driverId')))
    .orderBy(date, createdAt, id)
    .prepare();
});

/** Stores the driver's balance and the cost of their wage expenses. Returns the dates whose costs changed. */
export function refreshDriverAccount(database: Database, driverId: string): string[] {
  const changes = calculateDriverChanges(getSelectStatement(database).all({ driverId }));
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
