import { screen, waitFor } from '@testing-library/react-native';

import { deriveImplementId } from '@/domain/ids';
import { addFarmer, addPayment, addSession, addTractor } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, openTab, pressButton } from '@/test/userActions';

async function openList() {
  await renderApp({
    seedLedger: (ledger) => {
      addSession(ledger, { farmerId: addFarmer(ledger, { name: 'Ramesh' }).id });
      const { farmerId, amountPaise } = addSession(ledger, {
        farmerId: addFarmer(ledger, { name: 'Geeta' }).id,
        date: '2026-11-18',
        implementId: deriveImplementId('plough'),
        tractorId: addTractor(ledger, { name: 'Eicher' }).id,
        note: 'Canal field',
      });
      addPayment(ledger, { farmerId, amountPaise });
    },
  });
  await openTab('Sessions');
  await screen.findByText('Ramesh');
}

async function expectOnlyGeeta() {
  await waitFor(() => expect(screen.queryAllByText('Ramesh').length).toBe(0));
  expect(screen.getByText('Geeta')).toBeOnTheScreen();
}

it('leads from the empty list to the form', async () => {
  const { getCurrentRoute } = await renderApp();
  await openTab('Sessions');

  await pressButton('Add your first session');

  expect(getCurrentRoute()?.name).toBe('SessionForm');
});

it.each([
  ['Payment', 'Paid'],
  ['Date', 'Today'],
  ['Implement', 'Plough'],
  ['Tractor', 'Eicher'],
])('filters by %s', async (filter, option) => {
  await openList();

  await pressButton(filter);
  await chooseOption(option);

  await expectOnlyGeeta();
});

it('searches the notes', async () => {
  await openList();

  await fillField('Name, village, phone or note', 'canal');

  await expectOnlyGeeta();
});
