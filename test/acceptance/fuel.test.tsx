import { screen } from '@testing-library/react-native';

import { listFuelFills } from '@/db/repositories/fuelFills';
import { addFuelFill, addTractor } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

async function submitFullTank({ litres, hourMeter }) {
  await pressButton('Add fuel fill');
  await fillField('Litres', litres);
  await fillField('Price per litre', '92');
  await fillField('Hour meter', hourMeter);
  await pressButton('Save');
}

it('acceptance check 4: 60 L in 10 h over a baseline of 4 L/h opens an alert at 6 L/h', async () => {
  const { openRoute } = await renderApp({
    seedLedger: (ledger) => addTractor(ledger, { initialHourMeter: '100' }),
  });
  await openRoute('Fuel');

  await submitFullTank({ litres: '50', hourMeter: '100' });
  await submitFullTank({ litres: '40', hourMeter: '110' });
  await submitFullTank({ litres: '60', hourMeter: '120' });

  expect(await screen.findByText('Using 50% more diesel')).toBeOnTheScreen();
  expect(screen.getByText(/6\.0 L\/h, usually 4\.0\. That is 20 L extra, about ₹1,840/)).toBeOnTheScreen();
});

it('acceptance check 5: a fill with a reading below the last one is rejected with a message', async () => {
  const {
    ledger,
    seeded: fill,
    openRoute,
  } = await renderApp({ seedLedger: (ledger) => addFuelFill(ledger, { hourMeter: '120' }) });
  await openRoute('Fuel');

  await submitFullTank({ litres: '40', hourMeter: '115' });

  expect(await screen.findByText('Reading lower than last (120 h).')).toBeOnTheScreen();
  expect(listFuelFills(ledger, fill.tractorId).items).toHaveLength(1);
});
