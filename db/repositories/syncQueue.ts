import { and, count, eq, gt, ne, or, sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '@/db/entityTables';
import { decodeRecords } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { buildKeyset, buildPage, type Page, type PageRequest } from '@/db/page';
import { IS_PENDING } from '@/db/schema/metadata';
import { memoizePerDatabase } from '@/db/statements';
import { ENTITY_TYPES, type EntityType, type LedgerRecord } from '@/domain/entities';

/** The server's acceptance of the edit that was sent with `updatedAt`. */
export interface Acknowledgement {
  id: string;
  updatedAt: string;
  version: number;
}

/** Lists the pending records in the order of their edits, so that a download writes most indexes sequentially. */
export function listPendingRecords<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  request: PageRequest,
): Page<LedgerRecord<Type>> {
  const table = ENTITY_TABLES[entityType as EntityType];
  const keyset = buildKeyset([table.updatedAt, table.id], 'asc', request);
  const valueLists = ledger.database
    .select()
    .from(table)
    .where(and(IS_PENDING, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit)
    .values();
  return buildPage(decodeRecords(entityType, valueLists), keyset, ({ updatedAt, id }) => [updatedAt, id]);
}

const getCountStatement = memoizePerDatabase((database, entityType: EntityType) =>
  database.select({ rowCount: count() }).from(ENTITY_TABLES[entityType]).where(IS_PENDING).prepare(),
);

function countPendingOfType(ledger: Ledger, entityType: EntityType): number {
  return getCountStatement(ledger.database, entityType).get()?.rowCount ?? 0;
}

export function listPendingEntityTypes(ledger: Ledger): EntityType[] {
  return ENTITY_TYPES.filter((entityType) => countPendingOfType(ledger, entityType) > 0);
}

export function countPendingRecords(ledger: Ledger): number {
  return ENTITY_TYPES.reduce((total, entityType) => total + countPendingOfType(ledger, entityType), 0);
}

/** Stores each new version. A record that was edited again since it was sent remains pending. */
export function storeAcknowledgements(
  ledger: Ledger,
  entityType: EntityType,
  acknowledgements: readonly Acknowledgement[],
): void {
  const table = ENTITY_TABLES[entityType];
  ledger.database
    .update(table)
    .set({
      version: sql`acknowledgement.value ->> '$.version'`,
      syncState: sql`iif(${table.updatedAt} = acknowledgement.value ->> '$.updatedAt', 'synced', ${table.syncState})`,
    })
    .from(sql`json_each(${JSON.stringify(acknowledgements)}) as acknowledgement`)
    .where(eq(table.id, sql`acknowledgement.value ->> '$.id'`))
    .run();
}

/** Makes every record new to any server: version 0, and pending unless in conflict. Skips untouched defaults. */
export function resetRecordVersions(ledger: Ledger): void {
  for (const table of Object.values(ENTITY_TABLES)) {
    ledger.database
      .update(table)
      .set({ version: 0, syncState: sql`iif(${table.syncState} = 'conflict', 'conflict', 'pending')` })
      .where(or(gt(table.version, 0), ne(table.syncState, 'synced')))
      .run();
  }
}
