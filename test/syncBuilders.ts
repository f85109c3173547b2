import { convertToSyncRecord, type VersionedSyncRecord } from '@/db/syncRecords';
import type { EntityType, LedgerRecord } from '@/domain/entities';

/** Returns `record` as the server would hold it after another device applied `changes`. */
export function buildServerRecord<Type extends EntityType>(
  entityType: Type,
  record: LedgerRecord<Type>,
  changes: Partial<LedgerRecord<Type>> = {},
): VersionedSyncRecord {
  const changedRecord = { ...record, version: record.version + 1, ...changes };
  return { ...convertToSyncRecord(entityType, changedRecord), version: changedRecord.version };
}

export function buildPulledPage(
  records: VersionedSyncRecord[],
  { nextCursor = 'cursor-1', hasMore = false } = {},
) {
  return { records, nextCursor, hasMore };
}
