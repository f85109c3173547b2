import { screen } from '@testing-library/react-native';

import type { Ledger } from '@/db/ledger';
import { loadTotals } from '@/db/reports/totals';
import { listDrivers } from '@/db/repositories/drivers';
import { ALL_TIME } from '@/domain/aging';
import { addDriver, addFarmer, addFuelFill, addPayment } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, toggleSwitch } from '@/test/userActions';

const date = '2026-11-18';

async function openSettlementForm(addRecords?: (ledger: Ledger) => unknown) {
  const { ledger, seeded, openRoute } = await renderApp({
    seedLedger: (emptyLedger) => {
      addRecords?.(emptyLedger);
      return addDriver(emptyLedger, { dailyWagePaise: 50_000 });
    },
  });
  await openRoute('SettlementForm', { driverId: seeded.id });
  return () => ({
    ...loadTotals(ledger, ALL_TIME),
    driverBalancePaise: listDrivers(ledger)[0]?.balancePaise,
  });
}

it('shows that nothing is owed once the net is handed over', async () => {
  await openSettlementForm();
  await fillField('Cash collected', '5,000');
  await fillField('Amount', '800');
  expect(screen.getByText('Driver owes ₹4,200')).toBeOnTheScreen();

  await fillField('Cash handed to you', '4200');

  expect(screen.getByText('Nothing is owed')).toBeOnTheScreen();
});

it('refuses an empty settlement', async () => {
  await openSettlementForm();

  await pressButton('Save');

  expect(await screen.findByText('Enter the cash collected, an expense or the wage.')).toBeOnTheScreen();
});

it("posts the driver's daily wage when its switch is on", async () => {
  const readFigures = await openSettlementForm();

  await toggleSwitch('Add the wage for this day');
  await pressButton('Save');

  expect(readFigures()).toMatchObject({ costsPaise: 50_000, driverBalancePaise: 50_000 });
});

describe('cash from a farmer', () => {
  async function addCollectionLine() {
    await pressButton('Add a farmer who paid');
    await pressButton('Farmer');
    await chooseOption(/Ramesh/);
    await screen.findByRole('button', { name: 'Farmer', value: { text: 'Ramesh' } });
  }

  it('is credited to the farmer and charged to the driver', async () => {
    const readFigures = await openSettlementForm(addFarmer);

    await addCollectionLine();
    await fillField('Farmer paid', '1000');
    await pressButton('Save');

    expect(readFigures()).toMatchObject({ receivedPaise: 100_000, driverBalancePaise: -100_000 });
  });

  it('cannot exceed the cash collected', async () => {
    await openSettlementForm(addFarmer);

    await fillField('Cash collected', '500');
    await addCollectionLine();
    await fillField('Farmer paid', '1000');
    await pressButton('Save');

    expect(await screen.findByText(/paid ₹1,000, which is more than this/)).toBeOnTheScreen();
  });

  it('counts once when it is chosen from the recorded payments', async () => {
    const readFigures = await openSettlementForm((ledger) => addPayment(ledger, { date }));

    await pressButton('Ramesh · ₹1,000');
    await pressButton('Save');

    expect(readFigures()).toMatchObject({ receivedPaise: 100_000, driverBalancePaise: -100_000 });
  });

  it("counts once when a typed line is replaced by the farmer's recorded payment", async () => {
    const readFigures = await openSettlementForm((ledger) => addPayment(ledger, { date }));

    await addCollectionLine();
    await pressButton('It is the same payment');
    await pressButton('Save');

    expect(readFigures()).toMatchObject({ receivedPaise: 100_000, driverBalancePaise: -100_000 });
  });
});

describe('diesel on a day with a fill', () => {
  it('is not saved until the owner says whether it is that fill', async () => {
    const readFigures = await openSettlementForm((ledger) => addFuelFill(ledger, { date }));

    await fillField('Amount', '3600');
    await pressButton('Save');

    expect(await screen.findByText(/Choose yes or no/)).toBeOnTheScreen();
    expect(readFigures().driverBalancePaise).toBe(0);
  });

  it('costs once and is owed to the driver when it is linked', async () => {
    const readFigures = await openSettlementForm((ledger) => addFuelFill(ledger, { date }));

    await chooseOption(/Yes, it is this ₹3,600/);
    await pressButton('Save');

    expect(readFigures()).toMatchObject({ costsPaise: 360_000, driverBalancePaise: 360_000 });
  });
});

it('drops a removed expense line from the net', async () => {
  await openSettlementForm();
  await fillField('Amount', '800');
  await pressButton('Add expense');

  await pressButton("Remove: Driver's expense 1");
  await fillField('Amount', '50');

  expect(screen.getByText('Owner owes ₹50')).toBeOnTheScreen();
});
