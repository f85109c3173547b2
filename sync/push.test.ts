import { createApiClient } from '@/api/client';
import type { Ledger } from '@/db/ledger';
import { findStoredRecord, runWrite, updateRecord } from '@/db/records';
import { findConflict } from '@/sync/conflicts';
import { pushChanges } from '@/sync/push';
import { retryRejectedRecord } from '@/sync/rejections';
import { countUnsyncedRecords } from '@/sync/status';
import { addExpense, addFarmer } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import {
  acceptAllRecords,
  buildErrorResponse,
  parsePushedRecords,
  startStubApi,
  type StubApi,
} from '@/test/server/stubApi';
import { buildServerRecord } from '@/test/syncBuilders';

let api: StubApi;
let ledger: Ledger;

beforeEach(async () => {
  api = await startStubApi();
  ledger = createTestLedger();
});

afterEach(() => api.stop());

const runPush = () =>
  pushChanges({ ledger, client: createApiClient({ baseUrl: api.baseUrl, getToken: () => 'token' }) });
const listBatchSizes = () =>
  api.listRequests('/sync/push').map((request) => parsePushedRecords(request).length);
const buildRejection = (id: string) => ({
  json: { results: [{ id, status: 'rejected', error: { field: 'payload.name' } }] },
});

describe('pushChanges', () => {
  it('sends nothing for untouched defaults', async () => {
    await runPush();

    expect(listBatchSizes()).toEqual([]);
  });

  it('marks an accepted record synced at its new version', async () => {
    const { id } = addFarmer(ledger);

    await runPush();

    expect(findStoredRecord(ledger, 'farmer', id)).toMatchObject({ syncState: 'synced', version: 1 });
  });

  it('keeps a record pending on the new version when it is edited during the push', async () => {
    const { id } = addFarmer(ledger);
    api.setResponse('/sync/push', (request) => {
      updateRecord(ledger, 'farmer', id, { name: 'Suresh' });
      return acceptAllRecords(request);
    });

    await runPush();

    expect(findStoredRecord(ledger, 'farmer', id)).toMatchObject({
      name: 'Suresh',
      syncState: 'pending',
      version: 1,
    });
  });

  it('sends an edit that the second batch gets during the first request', async () => {
    const { id } = runWrite(ledger, () => Array.from({ length: 501 }, () => addFarmer(ledger))).at(-1);
    api.setResponse('/sync/push', (request) => {
      if (parsePushedRecords(request).length === 500) updateRecord(ledger, 'farmer', id, { name: 'Suresh' });
      return acceptAllRecords(request);
    });

    await runPush();
    await runPush();

    const pushedRecords = api.listRequests('/sync/push').flatMap(parsePushedRecords);
    expect(pushedRecords.at(-1)).toMatchObject({ id, payload: { name: 'Suresh' } });
  });

  it('leaves records pending when the request fails', async () => {
    addFarmer(ledger);
    api.setResponse('/sync/push', buildErrorResponse(500, 'internal_error'));

    await expect(runPush()).rejects.toMatchObject({ code: 'internal_error' });

    expect(countUnsyncedRecords(ledger).pendingCount).toBe(1);
  });

  it('fills batches of 500 records across entity types', async () => {
    runWrite(ledger, () => Array.from({ length: 600 }, () => [addFarmer(ledger), addExpense(ledger)]));

    await runPush();

    expect(listBatchSizes()).toEqual([500, 500, 200]);
  });

  it('sends every batch while timers are paused', async () => {
    runWrite(ledger, () => Array.from({ length: 501 }, () => addFarmer(ledger)));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    await runPush().finally(() => jest.useRealTimers());

    expect(listBatchSizes()).toEqual([500, 1]);
  });

  it('halves a batch that exceeds the body limit', async () => {
    Array.from({ length: 4 }, () => addFarmer(ledger));
    api.setResponse('/sync/push', (request) =>
      parsePushedRecords(request).length > 2 ? { status: 413 } : acceptAllRecords(request),
    );

    await runPush();

    expect(listBatchSizes()).toEqual([4, 2, 2]);
  });

  it('keeps both versions of a conflicting record', async () => {
    const farmer = addFarmer(ledger, { name: 'Ramesh' });
    const serverRecord = buildServerRecord('farmer', farmer, { name: 'Suresh' });
    api.setResponse('/sync/push', {
      json: { results: [{ id: farmer.id, status: 'conflict', serverRecord }] },
    });

    await runPush();

    expect(findConflict(ledger, farmer.id)).toMatchObject({
      local: { payload: { name: 'Ramesh' } },
      server: { payload: { name: 'Suresh' } },
    });
  });

  it('keeps a rejected record and does not send it again', async () => {
    const { id } = addFarmer(ledger);
    api.setResponse('/sync/push', buildRejection(id));

    await runPush();
    await runPush();

    expect(findStoredRecord(ledger, 'farmer', id)?.syncState).toBe('rejected');
    expect(listBatchSizes()).toEqual([1]);
  });

  it('ignores the rejection of a record that was edited during the push', async () => {
    const { id } = addFarmer(ledger);
    api.setResponse('/sync/push', () => {
      updateRecord(ledger, 'farmer', id, { name: 'Suresh' });
      return buildRejection(id);
    });

    await runPush();

    expect(countUnsyncedRecords(ledger)).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
  });

  it('queues a rejected record again on a retry', async () => {
    const { id } = addFarmer(ledger);
    api.setResponse('/sync/push', buildRejection(id));
    await runPush();

    retryRejectedRecord(ledger, 'farmer', id);

    expect(countUnsyncedRecords(ledger)).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
  });
});
