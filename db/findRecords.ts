import { getTableColumns, sql } from 'drizzle-orm';

import { decodeRows } from '@/db/decodeRows';
import { ENTITY_TABLES } from '@/db/entityTables';
import type { Ledger } from '@/db/ledger';
import { isInJsonArray, memoizePerDatabase } from '@/db/statements';
import type { EntityType, LedgerRecord, RecordMetadata } from '@/domain/entities';

const getSelectStatement = memoizePerDatabase((database, entityType: EntityType) => {
  const table = ENTITY_TABLES[entityType];
  return database
    .select()
    .from(table)
    .where(isInJsonArray(table.id, sql.placeholder('ids')))
    .prepare();
});

/** Builds records from the `values()` of a query that selects every column of the entity's table. */
export function decodeRecords<Type extends EntityType>(
  entityType: Type,
  valueLists: readonly unknown[][],
): LedgerRecord<Type>[] {
  const rows: RecordMetadata[] = decodeRows(
    getTableColumns(ENTITY_TABLES[entityType as EntityType]),
    valueLists,
  );
  return rows as LedgerRecord<Type>[];
}

/** Returns the records with these `ids`, deleted ones included, in one query and in no particular order. */
export function findStoredRecords<Type extends EntityType>(
  { database }: Pick<Ledger, 'database'>,
  entityType: Type,
  ids: readonly string[],
): LedgerRecord<Type>[] {
  if (ids.length === 0) return [];
  const valueLists = getSelectStatement(database, entityType).values({ ids: JSON.stringify(ids) });
  return decodeRecords(entityType, valueLists);
}

/** Returns the record even if it is deleted. */
export function findStoredRecord<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  id: string,
): LedgerRecord<Type> | null {
  return findStoredRecords(ledger, entityType, [id])[0] ?? null;
}

/** Returns `null` if the record is missing or deleted. */
export function findRecord<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  id: string,
): LedgerRecord<Type> | null {
  const record = findStoredRecord(ledger, entityType, id);
  return record && !record.deleted ? record : null;
}
