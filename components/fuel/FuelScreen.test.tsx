import { screen, waitFor } from '@testing-library/react-native';

import { deriveImplementId } from '@/domain/ids';
import { addFuelFill, addSession, addTractor } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

/** Adds two tractors, of which the second has an alert. Returns its id. */
function addAlert(ledger) {
  addTractor(ledger);
  const tractorId = addTractor(ledger, { name: 'Swaraj 744' }).id;
  addFuelFill(ledger, { tractorId, date: '2026-06-01', hourMeter: '100' });
  addFuelFill(ledger, { tractorId, date: '2026-06-05', hourMeter: '110' });
  addFuelFill(ledger, { tractorId, date: '2026-06-10', hourMeter: '120', litres: '60' });
  return tractorId;
}

async function openFuelScreen(seedLedger) {
  const { openRoute } = await renderApp({ seedLedger });
  await openRoute('Fuel');
}

it('stays on the same tractor after its alert is dismissed', async () => {
  await openFuelScreen(addAlert);

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('Using 50% more diesel')).not.toBeOnTheScreen());
  expect(screen.getByRole('radio', { name: 'Swaraj 744' })).toBeChecked();
});

it('starts an alert with the change of implement', async () => {
  await openFuelScreen((ledger) => {
    const tractorId = addAlert(ledger);
    addSession(ledger, { tractorId, date: '2026-06-03', implementId: deriveImplementId('trolley') });
    addSession(ledger, { tractorId, date: '2026-06-08', implementId: deriveImplementId('plough') });
  });

  expect(await screen.findByText(/^The work was mostly Plough, not Trolley/)).toBeOnTheScreen();
});

it('flags readings that arrived out of order', async () => {
  await openFuelScreen((ledger) => addFuelFill(ledger, { tractorId: addAlert(ledger), hourMeter: '115' }));

  expect(await screen.findByText(/Readings are out of order/)).toBeOnTheScreen();
});
