import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { openingDuePortions } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';
import { type DatedEntry, splitOpeningDues } from '@/domain/openingDues';

const getDeleteStatement = memoizePerDatabase((database) =>
  database
    .delete(openingDuePortions)
    .where(isInJsonArray(openingDuePortions.farmerId, sql.placeholder('ids')))
    .prepare(),
);

/** Replaces the portions of these farmers. `entriesByFarmer` holds all their entries, oldest first. */
export function refreshOpeningDuePortions(
  database: Database,
  farmerIds: readonly string[],
  entriesByFarmer: ReadonlyMap<string, readonly DatedEntry[]>,
): void {
  const rows = [...entriesByFarmer].flatMap(([farmerId, entries]) =>
    splitOpeningDues(entries).map((portion, index) => ({ id: `${farmerId}:${index}`, farmerId, ...portion })),
  );
  getDeleteStatement(database).run({ ids: JSON.stringify(farmerIds) });
  upsertRows(database, openingDuePortions, rows);
}
