import { parsePayload } from '@/db/payloads';
import type { EntityType, LedgerRecord, SyncState } from '@/domain/entities';

/** A record as the sync protocol and a backup file carry it. */
export interface SyncRecord<Type extends EntityType = EntityType> {
  id: string;
  entityType: Type;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  payload: Record<string, unknown>;
}

export interface VersionedSyncRecord<Type extends EntityType = EntityType> extends SyncRecord<Type> {
  version: number;
}

export function convertToSyncRecord<Type extends EntityType>(
  entityType: Type,
  record: LedgerRecord<Type>,
): SyncRecord<Type> {
  const { id, createdAt, updatedAt, deleted, syncState, version, ...payload } = record;
  return { id, entityType, createdAt, updatedAt, deleted, payload };
}

const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** Returns UTC with milliseconds, because SQLite orders timestamps as text. Testing is faster than converting. */
function normalizeTimestamp(timestamp: string): string {
  return UTC_TIMESTAMP_PATTERN.test(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

/** Validates the payload (`InvalidRecordError`) and normalises both timestamps. */
export function convertToLedgerRecord<Type extends EntityType>(
  record: VersionedSyncRecord<Type>,
  syncState: SyncState,
): LedgerRecord<Type> {
  return {
    id: record.id,
    createdAt: normalizeTimestamp(record.createdAt),
    updatedAt: normalizeTimestamp(record.updatedAt),
    deleted: record.deleted,
    syncState,
    version: record.version,
    ...parsePayload(record.entityType, record.payload),
  };
}
