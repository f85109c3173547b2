import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/db/repositories/profile';
import { addFarmer } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';
import { setUpDevServer } from '@/test/server/setUpDevServer';
import { enterCode, requestCode } from '@/test/signInActions';
import { fillField, openTab, pressButton } from '@/test/userActions';

const { getServer } = setUpDevServer();

it('acceptance check 9: two offline edits show as synced after reconnecting, and appear on a second device', async () => {
  const server = getServer();
  const phone = server.createPhone();
  const { services, seeded, openRoute, view } = await renderApp({
    services: createFakeServices({ apiBaseUrl: server.baseUrl }),
    seedLedger: (ledger) => {
      updateProfile(ledger, { businessName: 'Patil Tractors' });
      return [addFarmer(ledger, { name: 'Ramesh' }), addFarmer(ledger, { name: 'Sunil' })];
    },
  });
  await openRoute('Tabs', { screen: 'Settings' });
  await pressButton(/^Sign in/);
  await requestCode(phone);
  await enterCode();
  await screen.findByText('Backed up');

  await act(async () => services.network.setOnline(false));
  for (const { id, name } of seeded) {
    await openRoute('FarmerForm', { farmerId: id });
    await fillField('Name', `${name} Yadav`);
    await pressButton('Save');
  }
  expect(await screen.findByText('No internet · 2 waiting')).toBeOnTheScreen();

  await act(async () => services.network.setOnline(true));
  expect(await screen.findByText('Backed up')).toBeOnTheScreen();

  view.unmount();
  await renderApp({ services: createFakeServices({ apiBaseUrl: server.baseUrl }), keepsPreferences: true });
  await pressButton('Continue');
  await requestCode(phone);
  await enterCode();
  await openTab('Farmers');

  expect(await screen.findByText('Ramesh Yadav')).toBeOnTheScreen();
  expect(screen.getByText('Sunil Yadav')).toBeOnTheScreen();
});
