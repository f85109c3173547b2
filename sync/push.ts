import type { ApiSchemas } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { pushRecords } from '@/api/sync';
import type { Ledger } from '@/db/ledger';
import { runWrite } from '@/db/records';
import { type Acknowledgement, storeAcknowledgements } from '@/db/repositories/syncQueue';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';
import { storeConflict } from '@/sync/conflicts';
import type { SyncContext } from '@/sync/context';
import { type PendingRecord, readPendingBatches } from '@/sync/pendingBatches';
import { storeRejection } from '@/sync/rejections';
import { groupByEntityType, parseServerRecord } from '@/sync/serverRecords';

/** Records the server's answer to each of `sentRecords`, in one transaction. */
export function applyPushResults(
  ledger: Ledger,
  sentRecords: readonly PendingRecord[],
  results: readonly ApiSchemas['PushResult'][],
): void {
  const resultsById = new Map(results.map((result) => [result.id, result]));

  function applyResults(): void {
    for (const [entityType, records] of groupByEntityType(sentRecords)) {
      const acknowledgements: Acknowledgement[] = [];
      for (const record of records) {
        const result = resultsById.get(record.id);
        if (result?.status === 'accepted' && result.version !== undefined) {
          acknowledgements.push({ id: record.id, updatedAt: record.updatedAt, version: result.version });
        } else if (result?.status === 'conflict' && result.serverRecord) {
          storeConflict(ledger, parseServerRecord(result.serverRecord));
        } else if (result?.status === 'rejected') {
          storeRejection(ledger, record, result.error?.field ?? 'payload');
        }
      }
      storeAcknowledgements(ledger, entityType, acknowledgements);
    }
  }

  runWrite(ledger, applyResults, 'remote');
}

async function pushBatch(context: SyncContext, records: PendingRecord[]): Promise<void> {
  try {
    const results = await pushRecords(context.client, records, context.signal);
    applyPushResults(context.ledger, records, results);
  } catch (error) {
    if (!hasErrorCode(error, 'payload_too_large') || records.length === 1) {
      throw error;
    }
    const middleIndex = Math.ceil(records.length / 2);
    await pushBatch(context, records.slice(0, middleIndex));
    await pushBatch(context, records.slice(middleIndex));
  }
}

/** Sends every pending record. After a failure the unanswered records remain pending, and resending is safe. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const batches = readPendingBatches(context.ledger);
  let batch = batches.next();
  while (!batch.done) {
    const request = pushBatch(context, batch.value);
    // The yield lets the request start before the next batch is read. In the background its timer never fires.
    await Promise.race([yieldToEventLoop(), request]);
    batch = batches.next();
    await request;
  }
}
