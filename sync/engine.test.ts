import { createApiClient } from '@/api/client';
import type { Ledger } from '@/db/ledger';
import { startSyncEngine, type SyncEngine } from '@/sync/engine';
import { countUnsyncedRecords, type SyncStatus } from '@/sync/status';
import { addFarmer } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { createHeadlessServices, type HeadlessServices } from '@/test/fakes/createHeadlessServices';
import { acceptAllRecords, buildErrorResponse, startStubApi, type StubApi } from '@/test/server/stubApi';
import { waitUntil } from '@/test/waitUntil';

let api: StubApi;
let ledger: Ledger;
let services: HeadlessServices;
let engine: SyncEngine;
let status: SyncStatus;

beforeEach(async () => {
  api = await startStubApi();
  ledger = createTestLedger();
  services = createHeadlessServices({ apiBaseUrl: api.baseUrl });
  const getToken = () => 'token';
  const client = createApiClient({ baseUrl: api.baseUrl, getToken });
  engine = startSyncEngine({
    services,
    ledger,
    client,
    getToken,
    onStatusChange: (nextStatus) => (status = nextStatus),
  });
  await engine.syncNow();
});

afterEach(async () => {
  await engine.stop();
  await api.stop();
});

const countPulls = () => api.listRequests('/sync/pull').length;
const waitUntilPushed = () =>
  waitUntil(() => countUnsyncedRecords(ledger).pendingCount === 0 && !status.isRunning);
const getOpenSocket = () => [...services.webSockets.openSockets][0];

describe('the sync engine', () => {
  it('pushes a burst of writes in one request', async () => {
    addFarmer(ledger);
    addFarmer(ledger);

    await waitUntilPushed();

    expect(api.listRequests('/sync/push')).toHaveLength(1);
  });

  it('pushes a write without its delay when the app enters the background', async () => {
    addFarmer(ledger);

    services.appLifecycle.emitBackground();
    await Promise.resolve();

    expect(status.isRunning).toBe(true);
  });

  it.each([
    ['reconnect', () => services.network.setOnline(true)],
    ['foreground', () => services.appLifecycle.emitForeground()],
    ['a change notification', () => getOpenSocket()?.onMessage()],
  ])('pulls on %s', async (_trigger, emitEvent) => {
    emitEvent();

    await waitUntil(() => countPulls() > 1);

    expect(countPulls()).toBe(2);
  });

  it('sends nothing while offline', async () => {
    services.network.setOnline(false);
    addFarmer(ledger);

    await engine.syncNow();

    expect(api.listRequests('/sync/push')).toEqual([]);
    expect(status.failure).toBe('offline');
  });

  it('recovers from a server error by itself', async () => {
    api.setResponse('/sync/push', buildErrorResponse(500, 'internal_error'));
    addFarmer(ledger);
    await waitUntil(() => status.failure === 'failed');

    api.setResponse('/sync/push', acceptAllRecords);
    await waitUntilPushed();

    expect(status.failure).toBeNull();
  });

  it('asks for an update when the account has a newer format', async () => {
    api.setResponse('/sync/pull', buildErrorResponse(426, 'upgrade_required'));

    await engine.syncNow();

    expect(status.failure).toBe('updateRequired');
  });

  it('reconnects a socket that the server closed', async () => {
    const closedSocket = getOpenSocket();

    closedSocket?.onClose();
    await waitUntil(() => getOpenSocket() !== closedSocket);

    expect(getOpenSocket()?.protocols).toEqual(['bearer', 'token']);
  });

  it('closes its socket on stop', async () => {
    await engine.stop();

    expect(getOpenSocket()).toBeUndefined();
  });
});
