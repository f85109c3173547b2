import { sql } from 'drizzle-orm';

import { createApiClient } from '@/api/client';
import { createWorkload } from '@/bench/workload/createWorkload';
import { DiskFullError } from '@/db/errors';
import { type Ledger, openLedger } from '@/db/ledger';
import { getLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { pinBaseVersions } from '@/db/pinnedVersions';
import { findRecord, updateRecord } from '@/db/records';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { resetRecordVersions } from '@/db/repositories/syncQueue';
import type { Farmer } from '@/domain/entities';
import { findConflict, storeConflict } from '@/sync/conflicts';
import { readPendingBatches } from '@/sync/pendingBatches';
import { applyPulledPage, pullChanges } from '@/sync/pull';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { readDerivedTables } from '@/test/derivedTables';
import { startStubApi, type StubApi } from '@/test/server/stubApi';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';

let ledger: Ledger;
let otherLedger: Ledger;
let farmer: Farmer;

beforeEach(() => {
  ledger = createTestLedger();
  otherLedger = createTestLedger();
  farmer = addFarmer(otherLedger, { name: 'Ramesh' });
});

function pullFarmer(changes: Partial<Farmer> = {}) {
  applyPulledPage(ledger, buildPulledPage([buildServerRecord('farmer', farmer, changes)]));
}

describe('applyPulledPage', () => {
  it('replaces a synced record', () => {
    pullFarmer();

    pullFarmer({ name: 'Suresh', version: 2 });

    expect(findRecord(ledger, 'farmer', farmer.id)).toMatchObject({
      name: 'Suresh',
      syncState: 'synced',
      version: 2,
    });
  });

  it('leaves a pending edit and its base version untouched', () => {
    pullFarmer();
    updateRecord(ledger, 'farmer', farmer.id, { name: 'Mahesh' });

    pullFarmer({ name: 'Suresh', version: 2 });

    expect(findRecord(ledger, 'farmer', farmer.id)).toMatchObject({
      name: 'Mahesh',
      syncState: 'pending',
      version: 1,
    });
  });

  it('bases the edit of an open form on the version that the form loaded', () => {
    pullFarmer();
    pinBaseVersions(ledger);

    pullFarmer({ name: 'Suresh', version: 2 });
    pullFarmer({ name: 'Dinesh', version: 3 });

    expect(updateRecord(ledger, 'farmer', farmer.id, { name: 'Mahesh' }).version).toBe(1);
  });

  it('bases an edit on the pulled version once the form has closed', () => {
    pullFarmer();
    const closeForm = pinBaseVersions(ledger);
    pullFarmer({ name: 'Suresh', version: 2 });

    closeForm();

    expect(updateRecord(ledger, 'farmer', farmer.id, { name: 'Mahesh' }).version).toBe(2);
  });

  it("never decreases a record's updatedAt", () => {
    pullFarmer({ updatedAt: '2034-06-01T00:00:00.000Z' });

    pullFarmer({ name: 'Suresh', version: 2, updatedAt: '2019-01-01T00:00:00.000Z' });

    expect(findRecord(ledger, 'farmer', farmer.id)).toMatchObject({
      name: 'Suresh',
      updatedAt: '2034-06-01T00:00:00.000Z',
    });
  });

  it("refreshes the server's side of a conflict", () => {
    pullFarmer();
    storeConflict(ledger, buildServerRecord('farmer', farmer, { name: 'Suresh', version: 2 }));

    pullFarmer({ name: 'Dinesh', version: 3 });

    expect(findConflict(ledger, farmer.id)?.server).toMatchObject({
      payload: { name: 'Dinesh' },
      version: 3,
    });
  });

  it('counts a session that arrives before its farmer', () => {
    const session = addSession(otherLedger, { farmerId: farmer.id });
    applyPulledPage(ledger, buildPulledPage([buildServerRecord('workSession', session)]));

    pullFarmer();

    expect(findFarmerBalance(ledger, farmer.id)?.balancePaise).toBe(240_000);
  });

  it('still shows a farmer who was deleted elsewhere and billed here', () => {
    pullFarmer();
    addSession(ledger, { farmerId: farmer.id });

    pullFarmer({ deleted: true, version: 2 });

    expect(findFarmerBalance(ledger, farmer.id)?.balancePaise).toBe(240_000);
  });

  it('stores neither records nor cursor of a page that fails', () => {
    const invalidSession = buildServerRecord('workSession', addSession(otherLedger), { amountPaise: -1 });
    const page = buildPulledPage([buildServerRecord('farmer', farmer), invalidSession]);

    expect(() => applyPulledPage(ledger, page)).toThrow('amountPaise');

    expect(findRecord(ledger, 'farmer', farmer.id)).toBeNull();
    expect(getLocalValue(ledger, SYNC_CURSOR)).toBeNull();
  });

  it('asks for an update instead of skipping an unknown entity type', () => {
    const record = { ...buildServerRecord('farmer', farmer), entityType: 'harvestYield' };

    expect(() => applyPulledPage(ledger, { ...buildPulledPage([]), records: [record] })).toThrow(
      'upgrade_required',
    );
  });
});

describe('pullChanges', () => {
  let api: StubApi;

  beforeEach(async () => {
    api = await startStubApi();
  });

  afterEach(() => api.stop());

  const runPull = () =>
    pullChanges({ ledger, client: createApiClient({ baseUrl: api.baseUrl, getToken: () => 'token' }) });

  /** The first of several pages, with a farmer who owes ₹2,400. */
  function buildFirstPage() {
    const session = addSession(otherLedger, { farmerId: farmer.id });
    return buildPulledPage([buildServerRecord('farmer', farmer), buildServerRecord('workSession', session)], {
      hasMore: true,
    });
  }

  it('sends each cursor back unchanged until the last page', async () => {
    const nextCursor = '2026-06-15T08:30:00.123456+00:00';
    api.setResponse('/sync/pull', ({ query }) => ({
      json: buildPulledPage([buildServerRecord('farmer', farmer)], { nextCursor, hasMore: !query.since }),
    }));

    await runPull();

    expect(api.listRequests('/sync/pull').map((request) => request.query)).toEqual([
      {},
      { since: nextCursor },
    ]);
  });

  it('derives the same tables from many pages as the phone that wrote them', async () => {
    const source = createTestLedger();
    createWorkload(source, { recordCount: 2_000, seed: 7 });
    resetRecordVersions(source);
    const batches = [...readPendingBatches(source)];
    api.setResponse('/sync/pull', () => {
      const records = (batches.pop() ?? []).map((record) => ({ ...record, version: 1 }));
      return { json: buildPulledPage(records, { hasMore: batches.length > 0 }) };
    });

    await runPull();

    expect(readDerivedTables(ledger)).toEqual(readDerivedTables(source));
  });

  it('updates the balances for the pages that arrived before a failure', async () => {
    api.setResponse('/sync/pull', ({ query }) =>
      query.since ? { status: 502 } : { json: buildFirstPage() },
    );

    await expect(runPull()).rejects.toMatchObject({ code: 'unreachable' });

    expect(findFarmerBalance(ledger, farmer.id)?.balancePaise).toBe(240_000);
  });

  it('stores no cursor when the last batch of a page fails', async () => {
    const records = Array(499).fill(buildServerRecord('farmer', farmer));
    const unknownRecord = { ...buildServerRecord('farmer', farmer), entityType: 'invoice' };
    api.setResponse('/sync/pull', () => ({ json: buildPulledPage([...records, unknownRecord]) }));

    await expect(runPull()).rejects.toMatchObject({ code: 'upgrade_required' });

    expect(getLocalValue(ledger, SYNC_CURSOR)).toBeNull();
  });

  it('updates the balances at the next start when the app was closed between pages', () => {
    applyPulledPage(ledger, buildFirstPage());

    const reopenedLedger = openLedger(ledger);

    expect(findFarmerBalance(reopenedLedger, farmer.id)?.balancePaise).toBe(240_000);
  });

  describe('when the disk fills between pages', () => {
    beforeEach(() => {
      createWorkload(otherLedger, { recordCount: 400, seed: 7 });
      resetRecordVersions(otherLedger);
      const records = [...readPendingBatches(otherLedger)]
        .flat()
        .map((record) => ({ ...record, version: 1 }));
      applyPulledPage(ledger, buildPulledPage(records, { hasMore: true }));
      ledger.database.run(sql`pragma max_page_count = 1`);
    });

    it('refuses to open the ledger with stale balances', () => {
      expect(() => openLedger(ledger)).toThrow(DiskFullError);
    });

    it('updates the balances at the first start with space', () => {
      expect(() => openLedger(ledger)).toThrow(DiskFullError);
      ledger.database.run(sql`pragma max_page_count = 1000000`);

      expect(readDerivedTables(openLedger(ledger))).toEqual(readDerivedTables(otherLedger));
    });
  });
});
