import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { farmerNameKeys, farmerSearchKeys, sessionSearchKeys } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';
import type { Farmer, WorkSession } from '@/domain/entities';
import { buildSearchKeys } from '@/domain/searchKey';

type KeyTable = typeof farmerNameKeys | typeof farmerSearchKeys | typeof sessionSearchKeys;

const getDeleteStatement = memoizePerDatabase((database, table: KeyTable) =>
  database
    .delete(table)
    .where(isInJsonArray(table.recordId, sql.placeholder('ids')))
    .prepare(),
);

/** Rows are deleted and inserted, never updated: those are the two triggers that maintain the FTS5 indexes. */
function replaceKeys<Table extends KeyTable>(
  database: Database,
  table: Table,
  records: readonly { id: string }[],
  rows: Table['$inferInsert'][],
): void {
  if (records.length === 0) return;
  getDeleteStatement(database, table).run({ ids: JSON.stringify(records.map(({ id }) => id)) });
  upsertRows(database, table, rows);
}

function joinSearchKeys(texts: (string | null)[]): string {
  return texts.flatMap((text) => (text ? buildSearchKeys(text) : [])).join('\n');
}

/** Deleted farmers stay indexed, because an entry from another phone can list them again. */
export function indexFarmers(database: Database, farmers: readonly Farmer[]): void {
  const nameRows = farmers.flatMap(({ id, name }) =>
    buildSearchKeys(name).map((key) => ({ recordId: id, key })),
  );
  const searchRows = farmers.map(({ id, name, fatherName, village, phone }) => ({
    recordId: id,
    keys: joinSearchKeys([name, fatherName, village, phone]),
  }));
  replaceKeys(database, farmerNameKeys, farmers, nameRows);
  replaceKeys(database, farmerSearchKeys, farmers, searchRows);
}

export function indexSessions(database: Database, sessions: readonly WorkSession[]): void {
  const rows = sessions
    .filter(({ note, deleted }) => note && !deleted)
    .map(({ id, note }) => ({ recordId: id, keys: joinSearchKeys([note]) }));
  replaceKeys(database, sessionSearchKeys, sessions, rows);
}
