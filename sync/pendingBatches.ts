import { MAX_PUSH_RECORD_COUNT } from '@/api/sync';
import type { Ledger } from '@/db/ledger';
import type { Cursor, Page } from '@/db/page';
import { listPendingEntityTypes, listPendingRecords } from '@/db/repositories/syncQueue';
import { convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import type { EntityType, LedgerRecord } from '@/domain/entities';

export interface PendingRecord extends SyncRecord {
  baseVersion: number;
}

/** Reads the pending records lazily, in full batches. A record that is edited meanwhile can be read again. */
export function* readPendingBatches(ledger: Ledger): Generator<PendingRecord[]> {
  let batch: PendingRecord[] = [];
  for (const entityType of listPendingEntityTypes(ledger)) {
    let cursor: Cursor | null = null;
    do {
      const limit = MAX_PUSH_RECORD_COUNT - batch.length;
      const page: Page<LedgerRecord<EntityType>> = listPendingRecords(ledger, entityType, { cursor, limit });
      for (const record of page.items) {
        batch.push({ ...convertToSyncRecord(entityType, record), baseVersion: record.version });
      }
      if (batch.length === MAX_PUSH_RECORD_COUNT) {
        yield batch;
        batch = [];
      }
      cursor = page.nextCursor;
    } while (cursor);
  }
  if (batch.length > 0) {
    yield batch;
  }
}
