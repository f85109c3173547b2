import { screen, waitFor } from '@testing-library/react-native';

import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { updateProfile } from '@/db/repositories/profile';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { renderApp } from '@/test/renderApp';
import { renderSignedInApp } from '@/test/server/renderSignedInApp';
import {
  acceptAllRecords,
  buildErrorResponse,
  parsePushedRecords,
  startStubApi,
  type StubApi,
} from '@/test/server/stubApi';
import { addRecordOfType } from '@/test/simulation/entityOperations';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';
import { pressButton } from '@/test/userActions';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

/** Opens the screen with a server that rejects `fieldName` of the record that `addRecord` returns. */
async function openRejection(addRecord: (ledger: Ledger) => { id: string }, fieldName: string) {
  const app = await renderSignedInApp(api, {
    seedLedger: (ledger) => {
      const record = addRecord(ledger);
      api.setResponse('/sync/push', (request) => ({
        json: {
          results: parsePushedRecords(request).map(({ id }) =>
            id === record.id
              ? { id, status: 'rejected', error: { field: `payload.${fieldName}` } }
              : { id, status: 'accepted', version: 1 },
          ),
        },
      }));
      return record;
    },
  });
  await app.openRoute('SyncStatus');
  await screen.findByText('An entry needs fixing');
  return app;
}

describe('the backup screen', () => {
  it('offers sign-in for a ledger that was never backed up', async () => {
    const { openRoute } = await renderApp();

    await openRoute('SyncStatus');

    expect(await screen.findByText('Never backed up')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('reports a failed push', async () => {
    api.setResponse('/sync/push', buildErrorResponse(500, 'internal_error'));
    const { openRoute } = await renderSignedInApp(api, { seedLedger: addSession });

    await openRoute('SyncStatus');

    expect(await screen.findByText('Backup failed')).toBeOnTheScreen();
  });

  it('starts a sync run on request', async () => {
    const { ledger, openRoute } = await renderSignedInApp(api);
    await openRoute('SyncStatus');
    await screen.findByText('Backed up');
    await screen.findByRole('button', { name: 'Back up now', disabled: false });
    const farmer = addFarmer(createTestLedger(), { name: 'Sunil' });
    api.setResponse('/sync/pull', { json: buildPulledPage([buildServerRecord('farmer', farmer)]) });

    await pressButton('Back up now');

    await waitFor(() => expect(findRecord(ledger, 'farmer', farmer.id)?.name).toBe('Sunil'));
  });
});

describe('a rejected record', () => {
  it('names the rejected field', async () => {
    await openRejection(addSession, 'ratePaise');

    expect(await screen.findByText('Check “Rate” and save again.')).toBeOnTheScreen();
  });

  it('is pushed again on retry', async () => {
    await openRejection(addSession, 'ratePaise');
    api.setResponse('/sync/push', acceptAllRecords);

    await pressButton('Try again');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  it.each([
    ['workSession', 'ratePaise', 'SessionForm', 'sessionId'],
    ['farmerAdjustment', 'amountPaise', 'AdjustmentForm', 'adjustmentId'],
    ['maintenanceTask', 'intervalHours', 'MaintenanceTaskForm', 'taskId'],
    ['loan', 'instalmentPaise', 'LoanForm', 'loanId'],
  ] as const)('opens %s.%s in %s', async (entityType, fieldName, routeName, idParameter) => {
    const addRecord = (ledger: Ledger) => addRecordOfType(ledger, entityType);
    const { getCurrentRoute, seeded } = await openRejection(addRecord, fieldName);

    await pressButton(/and save again/);

    expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { [idParameter]: seeded.id } });
  });

  it.each([
    ['ownerName', 'Suresh Patil', 'ProfileForm'],
    ['upiId', 'patil@ybl', 'UpiIdForm'],
    ['bighaSquareFeet', 17_424, 'BighaSizeForm'],
  ])('opens profile.%s with the value %p in %s', async (fieldName, value, routeName) => {
    const editProfile = (ledger: Ledger) => updateProfile(ledger, { [fieldName]: value });
    const { getCurrentRoute } = await openRejection(editProfile, fieldName);

    await pressButton(/and save again/);

    expect(getCurrentRoute()?.name).toBe(routeName);
  });
});
