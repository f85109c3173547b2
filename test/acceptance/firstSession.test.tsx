import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';
import { fillField, openTab, pressButton } from '@/test/userActions';

it("acceptance check 1: offline, a first session of 2 acres at ₹1,200 makes the farmer's balance ₹2,400", async () => {
  await renderApp({ services: createFakeServices({ isOnline: false }), keepsPreferences: true });
  await pressButton('Continue');
  await pressButton('Continue offline');
  await pressButton('Open my ledger');
  await openTab('Sessions');
  await pressButton('Add your first session');
  await pressButton('Farmer');
  await pressButton('Add farmer');
  await fillField('Name', 'Ramesh Yadav');
  await pressButton('Save farmer');

  await fillField('Quantity', '2');
  await fillField('Rate per acre', '1,200');
  expect(screen.getByText('₹2,400')).toBeOnTheScreen();

  await pressButton('Save');
  await screen.findByText('Owes you');
  await pressButton('Back');
  await openTab('Farmers');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Ramesh Yadav/ })).toHaveTextContent(/₹2,400\s*owes/),
  );
});
