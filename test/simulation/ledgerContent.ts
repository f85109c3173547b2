import { ENTITY_TABLES } from '@/db/entityTables';
import type { Ledger } from '@/db/ledger';
import { parsePayload } from '@/db/payloads';
import type { SyncRecord } from '@/db/syncRecords';
import { ENTITY_TYPES, type RecordMetadata } from '@/domain/entities';

export type RecordContent = Pick<SyncRecord, 'id' | 'entityType' | 'deleted' | 'payload'>;

/** Returns every stored record, deleted ones included, in the same order on every device. */
export function listAllRecords(ledger: Ledger) {
  return ENTITY_TYPES.flatMap((entityType) => {
    const table = ENTITY_TABLES[entityType];
    const rows: RecordMetadata[] = ledger.database.select().from(table).orderBy(table.id).all();
    return rows.map((row) => {
      const { id, deleted, syncState, version } = row;
      return { id, entityType, deleted, syncState, version, payload: parsePayload(entityType, row) };
    });
  });
}

/** Identifies one version of one record by what the user sees of it. */
export function buildContentKey({ id, entityType, deleted, payload }: RecordContent) {
  return JSON.stringify([id, entityType, deleted, parsePayload(entityType, payload)]);
}
