import { screen } from '@testing-library/react-native';

import { findRecord } from '@/db/records';
import type { WorkSession } from '@/domain/entities';
import { addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/server/signedInServices';
import {
  acceptAllRecords,
  buildErrorResponse,
  parsePushedRecords,
  startStubApi,
  type StubApi,
} from '@/test/server/stubApi';
import { buildServerRecord } from '@/test/syncBuilders';
import { chooseOption, pressButton } from '@/test/userActions';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

/** Opens the screen on a ledger with one session of ₹2,400, whose push gets `buildResult`'s answer. */
async function openWithPushResult(buildResult: (session: WorkSession) => object) {
  const app = await renderApp({
    services: await createSignedInServices({ apiBaseUrl: api.baseUrl }),
    seedLedger: (ledger) => {
      const session = addSession(ledger);
      api.setResponse('/sync/push', (request) => ({
        json: {
          results: parsePushedRecords(request).map(({ id }) =>
            id === session.id ? { id, ...buildResult(session) } : { id, status: 'accepted', version: 1 },
          ),
        },
      }));
      return session;
    },
  });
  await app.openRoute('SyncStatus');
  return app;
}

async function openConflict() {
  const changes = { quantity: '3', amountPaise: 360_000, updatedAt: '2026-11-18T12:00:00.000Z' };
  const app = await openWithPushResult((session) => ({
    status: 'conflict',
    serverRecord: buildServerRecord('workSession', session, changes),
  }));
  await pressButton(/Changed on two phones/);
  api.setResponse('/sync/push', acceptAllRecords);
  return app;
}

const openRejection = () =>
  openWithPushResult(() => ({ status: 'rejected', error: { field: 'payload.ratePaise' } }));

describe('the backup screen', () => {
  it('offers sign-in for a ledger that was never backed up', async () => {
    const { openRoute } = await renderApp();

    await openRoute('SyncStatus');

    expect(await screen.findByText('Never backed up')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('backs up on request after a failure', async () => {
    api.setResponse('/sync/push', buildErrorResponse(500, 'internal_error'));
    const { openRoute } = await renderApp({
      services: await createSignedInServices({ apiBaseUrl: api.baseUrl }),
      seedLedger: addSession,
    });
    await openRoute('SyncStatus');
    await screen.findByText('Backup failed');
    api.setResponse('/sync/push', acceptAllRecords);

    await pressButton('Back up now');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  it('names the field of a rejected record and opens its form', async () => {
    const { getCurrentRoute, seeded } = await openRejection();

    await pressButton(/Check “Rate” and save again/);

    expect(getCurrentRoute()).toMatchObject({ name: 'SessionForm', params: { sessionId: seeded.id } });
  });
});

describe('the conflict screen', () => {
  it('preselects the newer version', async () => {
    await openConflict();

    expect(await screen.findByRole('radio', { name: /Other phone/ })).toBeChecked();
  });

  it('keeps and backs up the chosen version', async () => {
    const { ledger, seeded } = await openConflict();

    await chooseOption(/This phone/);
    await pressButton('Keep ₹2,400');
    await screen.findByText('Backed up');

    expect(findRecord(ledger, 'workSession', seeded.id)).toMatchObject({
      amountPaise: 240_000,
      syncState: 'synced',
    });
  });
});
