import { MAX_PUSH_RECORD_COUNT } from '@/api/sync';
import type { Ledger } from '@/db/ledger';
import { listPendingRecords } from '@/db/repositories/syncQueue';
import { convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import { ENTITY_TYPES } from '@/domain/entities';

export interface PendingRecord extends SyncRecord {
  baseVersion: number;
}

/** Reads the pending records lazily, in full batches. Each is visited once, so constant edits cannot prolong a run. */
export function* readPendingBatches(ledger: Ledger): Generator<PendingRecord[]> {
  let batch: PendingRecord[] = [];
  for (const entityType of ENTITY_TYPES) {
    let afterId = '';
    let hasMore = true;
    while (hasMore) {
      const limit = MAX_PUSH_RECORD_COUNT - batch.length;
      const records = listPendingRecords(ledger, entityType, { afterId, limit });
      for (const record of records) {
        batch.push({ ...convertToSyncRecord(entityType, record), baseVersion: record.version });
        afterId = record.id;
      }
      hasMore = records.length === limit;
      if (hasMore) {
        yield batch;
        batch = [];
      }
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
