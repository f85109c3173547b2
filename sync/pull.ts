import type { ApiSchemas } from '@/api/client';
import { pullRecords } from '@/api/sync';
import { hasQueuedAggregates, refreshQueuedAggregates } from '@/db/caches/aggregates';
import type { Ledger } from '@/db/ledger';
import { getLocalValue, setLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { trackReplacedVersion } from '@/db/pinnedVersions';
import { findStoredRecords, runWrite, upsertRecords } from '@/db/records';
import { convertToLedgerRecord, type VersionedSyncRecord } from '@/db/syncRecords';
import { deferAggregates } from '@/db/write';
import { runWithoutFsync } from '@/db/writeAheadLog';
import type { EntityType, RecordMetadata } from '@/domain/entities';
import { refreshConflict } from '@/sync/conflicts';
import type { SyncContext } from '@/sync/context';
import { DownloadPacer } from '@/sync/DownloadPacer';
import { groupByEntityType, parseServerRecord } from '@/sync/serverRecords';

/** Receives the number of records stored so far, while more pages follow. */
type ProgressListener = (recordCount: number) => void;

/** A pending or rejected record is never replaced: its next push finds the conflict. */
function shouldReplace(localRecord: RecordMetadata, serverRecord: VersionedSyncRecord): boolean {
  const isAlreadyStored =
    localRecord.version === serverRecord.version &&
    Date.parse(localRecord.updatedAt) === Date.parse(serverRecord.updatedAt);
  return localRecord.syncState === 'synced' && !isAlreadyStored;
}

/** The server orders one device's edits by `updatedAt`. If it decreased, a late push could undo the next edit. */
function keepLaterUpdatedAt(
  { updatedAt }: RecordMetadata,
  serverRecord: VersionedSyncRecord,
): VersionedSyncRecord {
  return Date.parse(updatedAt) > Date.parse(serverRecord.updatedAt)
    ? { ...serverRecord, updatedAt }
    : serverRecord;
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
    if (!localRecord) {
      replacements.push(convertToLedgerRecord(serverRecord, 'synced'));
    } else if (localRecord.syncState === 'conflict') {
      refreshConflict(ledger, serverRecord);
    } else if (shouldReplace(localRecord, serverRecord)) {
      trackReplacedVersion(ledger, localRecord);
      replacements.push(convertToLedgerRecord(keepLaterUpdatedAt(localRecord, serverRecord), 'synced'));
    }
  }
  upsertRecords(ledger, entityType, replacements);
}

/** A power loss can undo such a write, together with its cursor or its queued aggregates, so it is repeated. */
function runDownloadWrite(ledger: Ledger, callback: () => void): void {
  runWithoutFsync(ledger.database, () => runWrite(ledger, callback, 'remote'));
}

/** A page, or a part of one. Only the last part has the cursor: storing the others again changes nothing. */
type PulledPage = Omit<ApiSchemas['PullResponse'], 'nextCursor'> & { nextCursor?: string };

/** Stores `page` and its cursor in one transaction, so an interrupted download resumes without a gap. */
export function applyPulledPage(ledger: Ledger, page: PulledPage): void {
  function applyPage(): void {
    // Later pages touch the same farmers and days, so refreshing those per page would take quadratic time.
    if (page.hasMore || hasQueuedAggregates(ledger.database)) {
      deferAggregates(ledger);
    }
    for (const [entityType, records] of groupByEntityType(page.records.map(parseServerRecord))) {
      applyServerRecords(ledger, entityType, records);
    }
    if (page.nextCursor !== undefined) {
      setLocalValue(ledger, SYNC_CURSOR, page.nextCursor);
    }
  }

  // A write makes every screen reload, which an empty page does not warrant.
  if (page.records.length > 0) {
    runDownloadWrite(ledger, applyPage);
  }
}

function applyPageInBatches(ledger: Ledger, pacer: DownloadPacer, page: PulledPage): Promise<void> {
  return pacer.storeInBatches(page.records, (records, isLast) =>
    applyPulledPage(ledger, isLast ? { ...page, records } : { records, hasMore: true }),
  );
}

async function downloadPages(
  { ledger, client, signal }: SyncContext,
  pacer: DownloadPacer,
  onProgress?: ProgressListener,
): Promise<void> {
  let page = await pullRecords(client, getLocalValue(ledger, SYNC_CURSOR), signal);
  let recordCount = 0;
  while (page.hasMore) {
    // The next page downloads while this one is stored. Its failure surfaces at the `await` below.
    const nextPage = pullRecords(client, page.nextCursor, signal);
    nextPage.catch(() => undefined);
    await pacer.yieldBetweenTransactions();

    await applyPageInBatches(ledger, pacer, page);
    recordCount += page.records.length;
    onProgress?.(recordCount);
    page = await nextPage;
  }
  await applyPageInBatches(ledger, pacer, page);
}

async function refreshDeferredAggregates(ledger: Ledger, pacer: DownloadPacer): Promise<void> {
  while (hasQueuedAggregates(ledger.database)) {
    await pacer.yieldBetweenTransactions();
    runDownloadWrite(ledger, () => refreshQueuedAggregates(ledger.database));
  }
}

/** Downloads every change after the stored cursor. Balances match the stored records afterwards, even on failure. */
export async function pullChanges(context: SyncContext, onProgress?: ProgressListener): Promise<void> {
  const pacer = new DownloadPacer(context.ledger.database);
  try {
    await downloadPages(context, pacer, onProgress);
  } finally {
    await refreshDeferredAggregates(context.ledger, pacer);
  }
}
