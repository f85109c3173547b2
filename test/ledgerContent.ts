import { sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '@/db/entityTables';
import type { Ledger } from '@/db/ledger';
import { UNLIMITED } from '@/db/page';
import { parsePayload } from '@/db/payloads';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { memoizePerDatabase } from '@/db/statements';
import { convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import { ENTITY_TYPES, type EntityType, type SyncState } from '@/domain/entities';

interface RecordReference {
  id: string;
  entityType: EntityType;
  syncState: SyncState;
}

const getReferencesStatement = memoizePerDatabase((database) => {
  const selects = Object.entries(ENTITY_TABLES).map(
    ([entityType, table]) => sql`select id, ${entityType} as entity_type, sync_state from ${table}`,
  );
  return database
    .select({
      id: sql<string>`id`,
      entityType: sql<EntityType>`entity_type`,
      syncState: sql<SyncState>`sync_state`,
    })
    .from(sql`(${sql.join(selects, sql` union all `)})`)
    .orderBy(sql`id`)
    .prepare();
});

/** Lists every stored record in one query, ordered by id. */
export function listRecordReferences(ledger: Ledger): RecordReference[] {
  return getReferencesStatement(ledger.database).all();
}

/** Returns what two synced devices agree on: every record, deleted ones included, without its `updatedAt`. */
export function listAllRecords({ database }: Ledger) {
  return ENTITY_TYPES.flatMap((entityType) => {
    const table = ENTITY_TABLES[entityType];
    const rows = database.select().from(table).orderBy(table.id).all();
    return rows.map((row) => {
      const { updatedAt, ...record } = convertToSyncRecord(entityType, row);
      return { ...record, syncState: row.syncState, version: row.version };
    });
  });
}

/** Identifies one version of one record by what the user sees of it. */
export function buildContentKey({ id, entityType, deleted, payload }: Omit<SyncRecord, 'updatedAt'>) {
  return JSON.stringify([id, entityType, deleted, parsePayload(entityType, payload)]);
}

export function listBalances(ledger: Ledger) {
  const { items } = listFarmerBalances(ledger, { archived: null, limit: UNLIMITED });
  return items.map(({ id, name, balancePaise, oldestUnpaidDate }) => ({
    id,
    name,
    balancePaise,
    oldestUnpaidDate,
  }));
}
