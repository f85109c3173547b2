import { screen, waitFor } from '@testing-library/react-native';

import { deleteRecord, findRecord } from '@/db/records';
import { updateProfile } from '@/db/repositories/profile';
import { findLastBackupFileTime } from '@/sync/backup/backupAge';
import { createBackupText } from '@/test/backupHelpers';
import { addPayment } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { listBalances } from '@/test/ledgerContent';
import { renderApp } from '@/test/renderApp';
import { renderSignedInApp } from '@/test/server/renderSignedInApp';
import { buildErrorResponse, startStubApi, type StubApi } from '@/test/server/stubApi';
import { chooseOption, fillField, openTab, pressButton, pressDialogButton } from '@/test/userActions';

async function openSettingsRow(title: RegExp) {
  await openTab('Settings');
  await pressButton(title);
}

async function readSharedText({ files, sharing }: FakeServices) {
  await waitFor(() => expect(sharing.fileShares).toHaveLength(1));
  return files.readText(sharing.fileShares[0].file.uri);
}

describe('the backup file screen', () => {
  async function shareBackupFile() {
    const app = await renderApp({
      seedLedger: (ledger) => addPayment({ ...ledger, getNow: () => new Date('2026-11-01') }),
    });
    await pressButton('Back up now');
    await pressButton('Make and share file');
    await screen.findByText('Did you send the file?');
    return app;
  }

  it('shares every record', async () => {
    const { services } = await shareBackupFile();

    expect(JSON.parse(await readSharedText(services)).records).toHaveLength(2);
  });

  it("removes Home's prompt once the user confirms that the file was sent", async () => {
    await shareBackupFile();

    await pressButton('Yes');

    await pressButton('Back');
    await screen.findByRole('tab', { name: 'Home' });
    await waitFor(() => expect(screen.queryAllByText('No backup for a week').length).toBe(0));
  });

  it('records no backup when the file was not sent', async () => {
    const { ledger } = await shareBackupFile();

    await pressButton('No');

    await screen.findByText('Make and share file');
    expect(findLastBackupFileTime(ledger)).toBeNull();
  });
});

it('shares the chosen sheet as CSV', async () => {
  const { services } = await renderApp({ seedLedger: addPayment });
  await openSettingsRow(/Export for accountant/);

  await chooseOption(/Payments received/);
  await pressButton('Share CSV file');

  expect(await readSharedText(services)).toContain('2026-06-15,Ramesh,1000,Cash');
});

it('restores a deleted payment', async () => {
  const { ledger, seeded: paymentId } = await renderApp({
    seedLedger: (seededLedger) => {
      const { id } = addPayment(seededLedger);
      deleteRecord(seededLedger, 'payment', id);
      return id;
    },
  });
  await openSettingsRow(/Recently deleted/);

  await pressButton('Bring back Ramesh');
  await pressDialogButton('Bring back');

  await screen.findByText('Nothing is deleted');
  expect(findRecord(ledger, 'payment', paymentId)).not.toBeNull();
});

describe('the restore screen', () => {
  async function chooseBackupFile(businessName: string, alterText = (text: string) => text) {
    const source = createTestLedger();
    updateProfile(source, { businessName });
    addPayment(source);
    const text = alterText(await createBackupText(source));
    const app = await renderApp({
      seedLedger: (ledger) => updateProfile(ledger, { businessName: 'Patil Tractors' }),
    });
    app.services.files.setNextDocument('backup.json', 'application/json', text);
    await openSettingsRow(/Restore from a file/);
    await pressButton('Choose file');
    return app;
  }

  it("restores the owner's own file after its preview", async () => {
    const { ledger } = await chooseBackupFile('Patil Tractors');

    await pressButton('Restore');

    await screen.findByText('Your ledger is restored');
    expect(listBalances(ledger)).toMatchObject([{ name: 'Ramesh', balancePaise: -100_000 }]);
  });

  it('names another business and restores nothing without confirmation', async () => {
    const { ledger } = await chooseBackupFile('Jadhav Harvesters');

    await pressButton('Restore');
    await screen.findByText('This is the ledger of “Jadhav Harvesters”');
    await pressDialogButton('Cancel');

    await waitFor(() => expect(screen.queryAllByTestId('dialog').length).toBe(0));
    expect(listBalances(ledger)).toEqual([]);
  });

  it('reports a damaged file', async () => {
    await chooseBackupFile('Patil Tractors', (text) => text.slice(0, -20));

    expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  });
});

describe('the monthly email', () => {
  const EMAIL = 'patil@example.com';
  let api: StubApi;

  beforeEach(async () => {
    api = await startStubApi();
    api.setResponse('/capabilities', { json: { photos: true, backupEmail: true } });
    api.setResponse('/backup/email', { json: { email: null, lastSentAt: null } });
    api.setResponse('/backup/email/request', { status: 204 });
    api.setResponse('/backup/email/verify', { json: { email: EMAIL, lastSentAt: null } });
  });

  afterEach(() => api.stop());

  async function requestCode() {
    await renderSignedInApp(api);
    await openSettingsRow(/Backup by email/);
    await fillField('Email address', ` ${EMAIL} `);
    await pressButton('Send code by email');
  }

  it('starts once the code is verified', async () => {
    await requestCode();

    await fillField('6-digit code', '123456');

    expect(await screen.findByText('Stop the emails')).toBeOnTheScreen();
    expect(JSON.parse(api.listRequests('/backup/email/request')[0].body)).toEqual({
      email: EMAIL,
      language: 'en',
    });
  });

  it('reports a failed delivery', async () => {
    api.setResponse('/backup/email/request', buildErrorResponse(503, 'delivery_failed'));

    await requestCode();

    expect(await screen.findByText(/The email could not be sent/)).toBeOnTheScreen();
  });

  it('is no longer offered when the server has no mail', async () => {
    await renderSignedInApp(api);
    await openTab('Settings');
    await screen.findByText('Backup by email');
    api.setResponse('/capabilities', { json: { photos: true, backupEmail: false } });

    await openTab('Home');
    await openTab('Settings');

    await screen.findByText('Backup file');
    await waitFor(() => expect(screen.queryAllByText('Backup by email').length).toBe(0));
  });
});
