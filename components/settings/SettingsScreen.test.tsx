import { screen, waitFor } from '@testing-library/react-native';

import { getProfile } from '@/db/repositories/profile';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, openTab, pressButton } from '@/test/userActions';

async function openSetting(name: RegExp) {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(name);
  return app;
}

it('applies a language without a restart', async () => {
  await openSetting(/Language/);

  await chooseOption('हिन्दी');

  expect(await screen.findByRole('heading', { name: 'भाषा' })).toBeOnTheScreen();
});

it('persists the language across a restart', async () => {
  const { services, view } = await openSetting(/Language/);
  await chooseOption('हिन्दी');
  view.unmount();

  await renderApp({ services, keepsPreferences: true });

  expect(await screen.findByRole('tab', { name: 'किसान' })).toBeOnTheScreen();
});

it('rejects a UPI ID without a bank handle', async () => {
  const { ledger } = await openSetting(/UPI ID/);

  await fillField('UPI ID', 'patil');
  await pressButton('Save');

  expect(await screen.findByText('A UPI ID looks like name@bank.')).toBeOnTheScreen();
  expect(getProfile(ledger).upiId).toBeNull();
});

it("shows a region's bigha size after it is saved", async () => {
  await openSetting(/Bigha size/);

  await chooseOption(/Gujarat/);
  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Bigha size' })).toHaveTextContent(/17,424 sq ft/),
  );
});
