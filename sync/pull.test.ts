import { createApiClient } from '@/api/client';
import type { Ledger } from '@/db/ledger';
import { getLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { findRecord, updateRecord } from '@/db/records';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import type { Farmer } from '@/domain/entities';
import { findConflict, storeConflict } from '@/sync/conflicts';
import { applyPulledPage, pullChanges } from '@/sync/pull';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { startStubApi } from '@/test/server/stubApi';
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
  it('sends each cursor back unchanged until the last page', async () => {
    const api = await startStubApi();
    const nextCursor = '2026-06-15T08:30:00.123456+00:00';
    api.setResponse('/sync/pull', ({ query }) => ({
      json: buildPulledPage([buildServerRecord('farmer', farmer)], { nextCursor, hasMore: !query.since }),
    }));

    await pullChanges({
      ledger,
      client: createApiClient({ baseUrl: api.baseUrl, getToken: () => 'token' }),
    }).finally(api.stop);

    expect(api.listRequests('/sync/pull').map((request) => request.query)).toEqual([
      {},
      { since: nextCursor },
    ]);
  });
});
