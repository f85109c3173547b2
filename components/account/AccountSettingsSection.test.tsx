import { screen } from '@testing-library/react-native';

import { addFarmer } from '@/test/builders';
import { renderSignedInApp } from '@/test/server/renderSignedInApp';
import { startStubApi, type StubApi } from '@/test/server/stubApi';
import { openTab, pressButton, pressDialogButton } from '@/test/userActions';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
  api.setResponse('/account', { status: 204 });
});

afterEach(() => api.stop());

async function openSettings({ isOnline = true } = {}) {
  const app = await renderSignedInApp(api, {
    isOnline,
    seedLedger: (ledger) => [addFarmer(ledger), addFarmer(ledger)],
  });
  await openTab('Settings');
  await screen.findByText(isOnline ? 'Backed up' : /No internet/);
  return app;
}

async function deleteAccount() {
  await pressButton(/Delete account/);
  await pressButton('Delete account');
  await pressDialogButton('Delete');
}

describe('signing out', () => {
  it('shows the unsynced record count in the confirmation', async () => {
    await openSettings({ isOnline: false });

    await pressButton(/Sign out/);

    expect(await screen.findByText(/^2 entries are not backed up/)).toBeOnTheScreen();
  });

  it('restarts onboarding', async () => {
    await openSettings();

    await pressButton(/Sign out/);
    await pressDialogButton('Sign out');

    expect(await screen.findByText('Choose your language')).toBeOnTheScreen();
  });
});

describe('the device list', () => {
  it('revokes another device', async () => {
    const lastSeenAt = '2026-11-17T10:00:00.000Z';
    api.setResponse('/devices', {
      json: { devices: [{ id: 'lost-device', name: 'Redmi 9A', lastSeenAt, isCurrent: false }] },
    });
    api.setResponse('/devices/lost-device', { status: 204 });
    await openSettings();
    await pressButton(/Your phones/);

    await pressButton('Sign out Redmi 9A');
    await pressDialogButton('Sign out');

    expect(await screen.findByText('Redmi 9A is signed out')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('shows a kept ledger as never backed up', async () => {
    await openSettings();
    await deleteAccount();
    await screen.findByText('Erase the ledger on this phone too?');

    await pressDialogButton('Keep it on this phone');

    expect(await screen.findByText('Never backed up')).toBeOnTheScreen();
  });

  it("erases this phone's ledger after the second confirmation", async () => {
    const { services } = await openSettings();
    await deleteAccount();
    await screen.findByText('Erase the ledger on this phone too?');

    await pressDialogButton('Erase everything');
    await screen.findByText('Choose your language');

    expect(await services.databaseFiles.list()).not.toContain('ledger.db');
  });

  it('stays signed in when the server cannot be reached', async () => {
    api.setResponse('/account', { status: 502, text: 'Bad Gateway' });
    const { services } = await openSettings();

    await deleteAccount();
    await screen.findByText(/Could not reach Halbahi/);

    expect(services.secureStorage.items.has('credentials')).toBe(true);
  });
});
