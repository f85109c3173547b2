import type { ApiSchemas } from '@/api/client';
import { pullRecords } from '@/api/sync';
import type { Ledger } from '@/db/ledger';
import { getLocalValue, setLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { findStoredRecords, runWrite, upsertRecords } from '@/db/records';
import { convertToLedgerRecord, type VersionedSyncRecord } from '@/db/syncRecords';
import type { EntityType, RecordMetadata } from '@/domain/entities';
import { storeConflict } from '@/sync/conflicts';
import type { SyncContext } from '@/sync/context';
import { groupByEntityType, parseServerRecord } from '@/sync/serverRecords';

/** A pending or rejected record is never replaced: its next push finds the conflict. */
function shouldReplace(localRecord: RecordMetadata, serverRecord: VersionedSyncRecord): boolean {
  const isAlreadyStored =
    localRecord.version === serverRecord.version &&
    Date.parse(localRecord.updatedAt) === Date.parse(serverRecord.updatedAt);
  return localRecord.syncState === 'synced' && !isAlreadyStored;
}

function applyServerRecords(
  ledger: Ledger,
  entityType: EntityType,
  serverRecords: VersionedSyncRecord[],
): void {
  const ids = serverRecords.map((record) => record.id);
  const localRecordsById = new Map(
    findStoredRecords(ledger, entityType, ids).map((record) => [record.id, record]),
  );

  const replacements = [];
  for (const serverRecord of serverRecords) {
    const localRecord = localRecordsById.get(serverRecord.id);
    if (localRecord?.syncState === 'conflict') {
      storeConflict(ledger, serverRecord);
    } else if (!localRecord || shouldReplace(localRecord, serverRecord)) {
      replacements.push(convertToLedgerRecord(serverRecord, 'synced'));
    }
  }
  upsertRecords(ledger, entityType, replacements);
}

/** Stores `page` and its cursor in one transaction, so an interrupted download resumes without a gap. */
export function applyPulledPage(ledger: Ledger, page: ApiSchemas['PullResponse']): void {
  function applyPage(): void {
    for (const [entityType, records] of groupByEntityType(page.records.map(parseServerRecord))) {
      applyServerRecords(ledger, entityType, records);
    }
    setLocalValue(ledger, SYNC_CURSOR, page.nextCursor);
  }

  // A write makes every screen reload, which an empty page does not warrant.
  if (page.records.length > 0) {
    runWrite(ledger, applyPage, 'remote');
  }
}

/** Downloads every change after the stored cursor. `onProgress` receives the record count after each page. */
export async function pullChanges(
  { ledger, client, signal }: SyncContext,
  onProgress?: (recordCount: number) => void,
): Promise<void> {
  let recordCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await pullRecords(client, getLocalValue(ledger, SYNC_CURSOR), signal);
    applyPulledPage(ledger, page);
    recordCount += page.records.length;
    hasMore = page.hasMore;
    onProgress?.(recordCount);
  }
}
