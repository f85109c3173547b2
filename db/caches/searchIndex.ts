import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findStoredRecords } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { farmerNameKeys, farmerSearchKeys, sessionSearchKeys, workSessions } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';
import { buildSearchKeys } from '@/domain/searchKey';

type KeyTable = typeof farmerNameKeys | typeof farmerSearchKeys | typeof sessionSearchKeys;

const getDeleteStatement = memoizePerDatabase((database, table: KeyTable) =>
  database
    .delete(table)
    .where(isInJsonArray(table.recordId, sql.placeholder('ids')))
    .prepare(),
);

const getNotesStatement = memoizePerDatabase((database) => {
  const { id, note, deleted } = workSessions;
  return database
    .select({ id, note })
    .from(workSessions)
    .where(and(isInJsonArray(id, sql.placeholder('ids')), isNotNull(note), eq(deleted, false)))
    .prepare();
});

/** Rows are deleted and inserted, never updated: those are the two triggers that maintain the FTS5 indexes. */
function replaceKeys<Table extends KeyTable>(
  database: Database,
  table: Table,
  recordIds: readonly string[],
  rows: Table['$inferInsert'][],
): void {
  getDeleteStatement(database, table).run({ ids: JSON.stringify(recordIds) });
  upsertRows(database, table, rows);
}

function joinSearchKeys(texts: (string | null)[]): string {
  return texts.flatMap((text) => (text ? buildSearchKeys(text) : [])).join('\n');
}

/** Deleted farmers stay indexed, because an entry from another phone can list them again. */
export function indexFarmers(ledger: Ledger, farmerIds: readonly string[]): void {
  if (farmerIds.length === 0) return;
  const records = findStoredRecords(ledger, 'farmer', farmerIds);
  const nameRows = records.flatMap(({ id, name }) =>
    buildSearchKeys(name).map((key) => ({ recordId: id, key })),
  );
  const searchRows = records.map(({ id, name, fatherName, village, phone }) => ({
    recordId: id,
    keys: joinSearchKeys([name, fatherName, village, phone]),
  }));
  replaceKeys(ledger.database, farmerNameKeys, farmerIds, nameRows);
  replaceKeys(ledger.database, farmerSearchKeys, farmerIds, searchRows);
}

export function indexSessions({ database }: Ledger, sessionIds: readonly string[]): void {
  if (sessionIds.length === 0) return;
  const notes = getNotesStatement(database).all({ ids: JSON.stringify(sessionIds) });
  const rows = notes.map(({ id, note }) => ({ recordId: id, keys: joinSearchKeys([note]) }));
  replaceKeys(database, sessionSearchKeys, sessionIds, rows);
}
