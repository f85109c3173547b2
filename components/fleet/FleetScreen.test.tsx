import { screen } from '@testing-library/react-native';

import { findRecord } from '@/db/records';
import { listImplements } from '@/db/repositories/implements';
import { listTaskStatuses } from '@/db/repositories/maintenanceTasks';
import { deriveImplementId } from '@/domain/ids';
import { addFuelFill, addSession, addTractor } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, openTab, pressButton, toggleSwitch } from '@/test/userActions';

async function openFleet(seedLedger) {
  const { ledger, openRoute } = await renderApp({ seedLedger });
  await openRoute('Fleet');
  return ledger;
}

describe('tractors', () => {
  async function submitTractor(hourMeter) {
    await pressButton('Add tractor');
    await fillField('Name', 'Swaraj 744');
    await fillField('Horsepower', '48');
    await fillField('Hour meter', hourMeter);
    await pressButton('Save');
    await screen.findByText('48 HP');
  }

  it('gives a new tractor the standard tasks, counted from its reading', async () => {
    const ledger = await openFleet();

    await submitTractor('100');

    expect(listTaskStatuses(ledger).map((status) => status.dueHours)).toEqual(['350', '600', '150']);
  });

  it('adds no tasks when the reading is unknown', async () => {
    const ledger = await openFleet();

    await submitTractor('');

    expect(listTaskStatuses(ledger)).toEqual([]);
  });

  it('shows the profit of the current month on the tractor page', async () => {
    await openFleet((ledger) => {
      const { tractorId } = addFuelFill(ledger, { date: '2026-11-02', litres: '10' });
      addSession(ledger, { tractorId, date: '2026-11-03' });
      addSession(ledger, { tractorId, date: '2026-10-31' });
    });

    await pressButton(/Mahindra 575/);

    expect(await screen.findByText('₹1,500')).toBeOnTheScreen();
  });

  it('offers to bring back an archived tractor', async () => {
    await openFleet(addTractor);
    await pressButton(/Mahindra 575/);
    await pressButton('Edit');

    await toggleSwitch('Archive');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Bring back' })).toBeOnTheScreen();
  });
});

describe('implements', () => {
  it('adds a custom implement with its unit and rate', async () => {
    const ledger = await openFleet();
    await openTab('Implements');

    await pressButton('Add implement');
    await fillField('Name', 'Seed drill');
    await chooseOption('Bigha');
    await fillField('Usual rate', '450');
    await pressButton('Save');

    expect(listImplements(ledger).at(-1)).toMatchObject({
      name: 'Seed drill',
      defaultUnit: 'bigha',
      defaultRatePaise: 45_000,
    });
  });

  it('keeps the name of a built-in implement translatable when its rate changes', async () => {
    const ledger = await openFleet();
    await openTab('Implements');

    await pressButton(/Rotavator/);
    await fillField('Usual rate', '1300');
    await pressButton('Save');

    expect(findRecord(ledger, 'implement', deriveImplementId('rotavator'))).toMatchObject({
      name: null,
      defaultRatePaise: 130_000,
    });
  });
});
