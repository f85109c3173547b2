import { act, waitFor } from '@testing-library/react-native';

import { findRecord } from '@/db/records';
import { applyPulledPage } from '@/sync/pull';
import { addFarmer } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { renderSignedInApp } from '@/test/server/renderSignedInApp';
import { parsePushedRecords, startStubApi, type StubApi } from '@/test/server/stubApi';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';
import { fillField, pressButton } from '@/test/userActions';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

it('pushes an edit of the version that the form loaded, although a pull has replaced it', async () => {
  const farmer = addFarmer(createTestLedger());
  const buildPage = (version: number) => buildPulledPage([buildServerRecord('farmer', farmer, { version })]);
  const { ledger, services, openRoute } = await renderSignedInApp(api, {
    seedLedger: (emptyLedger) => applyPulledPage(emptyLedger, buildPage(1)),
  });
  await openRoute('FarmerForm', { farmerId: farmer.id });
  await fillField('Name', 'Suresh');
  api.setResponse('/sync/pull', { json: buildPage(2) });
  await act(async () => services.appLifecycle.emitForeground());
  await waitFor(() => expect(findRecord(ledger, 'farmer', farmer.id)?.version).toBe(2));

  await pressButton('Save');

  await waitFor(() =>
    expect(api.listRequests('/sync/push').flatMap(parsePushedRecords)).toMatchObject([{ baseVersion: 1 }]),
  );
});
