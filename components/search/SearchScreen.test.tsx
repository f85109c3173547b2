import { screen } from '@testing-library/react-native';

import { addFarmer, addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

async function searchFor(query: string) {
  const app = await renderApp({
    seedLedger: (ledger) =>
      addSession(ledger, { farmerId: addFarmer(ledger, { name: 'रमेश' }).id, note: 'Canal field' }),
  });
  await app.openRoute('Search');
  await fillField('Name, village, phone or note', query);
  return app;
}

it('opens the ledger of a farmer found across scripts', async () => {
  const { getCurrentRoute, seeded } = await searchFor('ram');
  await screen.findByRole('heading', { name: 'Farmers' });

  await pressButton(/रमेश/);

  expect(getCurrentRoute()).toMatchObject({ name: 'FarmerLedger', params: { farmerId: seeded.farmerId } });
});

it('opens a session found by its note', async () => {
  const { getCurrentRoute, seeded } = await searchFor('canal');

  await pressButton(/Canal field/);

  expect(getCurrentRoute()).toMatchObject({ name: 'SessionForm', params: { sessionId: seeded.id } });
});

it('treats query syntax as plain text', async () => {
  await searchFor('" OR %');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
