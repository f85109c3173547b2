import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { splashScreenModule } from '@/test/native/nativeModules';
import { fillField, openTab, pressButton } from '@/test/userActions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The native module that jest-expo supplies returns no UUID.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('@/index');
  const [, getComponent] = registerComponent.mock.lastCall!;
  return getComponent();
}

test('the production entry point starts, saves a farmer and lists the farmer after a restart', async () => {
  const Root = await loadRootComponent();
  const firstLaunch = render(<Root />);
  expect(splashScreenModule.hide).not.toHaveBeenCalled();
  await screen.findByText('Continue');
  expect(splashScreenModule.hide).toHaveBeenCalled();

  for (const label of ['Continue', 'Continue offline', 'Open my ledger']) await pressButton(label);
  await openTab('Farmers');
  await pressButton('Add farmer');
  await fillField('Name', 'Ramesh');
  await pressButton('Save');
  await screen.findByText('Ramesh');
  firstLaunch.unmount();

  render(<Root />);
  await openTab('Farmers');

  expect(await screen.findByText('Ramesh')).toBeOnTheScreen();
});
