import type { Ledger } from '@/db/ledger';
import { findStoredRecord, runWrite, upsertRecords } from '@/db/records';
import { deleteSyncIssue, saveSyncIssue } from '@/db/repositories/syncIssues';
import type { SyncRecord } from '@/db/syncRecords';
import type { EntityType } from '@/domain/entities';

/** Takes `sentRecord` out of the push queue, unless a later edit may already have corrected `fieldPath`. */
export function storeRejection(ledger: Ledger, sentRecord: SyncRecord, fieldPath: string): void {
  const { id, entityType } = sentRecord;
  const record = findStoredRecord(ledger, entityType, id);
  if (record?.updatedAt === sentRecord.updatedAt) {
    upsertRecords(ledger, entityType, [{ ...record, syncState: 'rejected' }]);
    saveSyncIssue(ledger, { recordId: id, entityType, serverRecord: null, error: fieldPath });
  }
}

/** Returns a rejected record to the push queue unchanged. */
export function retryRejectedRecord(ledger: Ledger, entityType: EntityType, id: string): void {
  const record = findStoredRecord(ledger, entityType, id);
  if (record?.syncState === 'rejected') {
    runWrite(ledger, () => {
      upsertRecords(ledger, entityType, [{ ...record, syncState: 'pending' }]);
      deleteSyncIssue(ledger, id);
    });
  }
}
