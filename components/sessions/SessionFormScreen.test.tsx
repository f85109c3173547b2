import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SessionFormParams } from '@/components/sessions/routes';
import type { Ledger } from '@/db/ledger';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { listSessions } from '@/db/repositories/sessions';
import { deriveImplementId } from '@/domain/ids';
import { addContract, addFarmer, addPayment, addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, pressDialogButton } from '@/test/userActions';

type SeedForm = (ledger: Ledger, farmerId: string) => SessionFormParams;

/** Opens the form for the farmer Ramesh. `seedForm` adds records and returns further route params. */
async function openForm(seedForm: SeedForm = () => ({})) {
  const app = await renderApp({
    seedLedger: (ledger) => {
      const farmerId = addFarmer(ledger).id;
      return { ...seedForm(ledger, farmerId), farmerId };
    },
  });
  await app.openRoute('SessionForm', app.seeded);
  return {
    ...app,
    getBalancePaise: () => findFarmerBalance(app.ledger, app.seeded.farmerId)?.balancePaise,
    getLatestSession: () => listSessions(app.ledger).items[0],
  };
}

const seedRates: SeedForm = (ledger, farmerId) => {
  addSession(ledger, {
    farmerId,
    implementId: deriveImplementId('trolley'),
    unit: 'trip',
    ratePaise: 50_000,
  });
  addSession(ledger, { farmerId, implementId: deriveImplementId('rotavator') });
  return {};
};

const seedEditedSession: SeedForm = (ledger, farmerId) => ({
  sessionId: addSession(ledger, { farmerId }).id,
});

async function fillTwoAcres() {
  await fillField('Quantity', '2');
  await fillField('Rate per acre', '1200');
}

async function pickTime(label: string, time: string) {
  await pressButton(label);
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(`2026-11-18T${time}`)),
  );
}

it('shows the amount while typing, rounded half up', async () => {
  await openForm();

  await fillField('Quantity', '1.15');
  await fillField('Rate per acre', '850.50');

  expect(screen.getByText('₹978.08')).toBeOnTheScreen();
});

it('calculates the duration from times across midnight', async () => {
  await openForm();
  await chooseOption('Hour');
  await fillField('Rate per hour', '900');

  await pressButton('Use start and end time');
  await pickTime('Start time', '22:30');
  await pickTime('End time', '01:10');

  expect(screen.getByText('2 h 40 min × ₹900')).toBeOnTheScreen();
});

it("fills in the farmer's last unit and rate for the chosen implement", async () => {
  await openForm(seedRates);

  await chooseOption('Trolley');

  expect(screen.getByLabelText('Rate per trip')).toHaveDisplayValue('500');
});

it('keeps a typed rate when the implement changes', async () => {
  await openForm(seedRates);
  await fillField('Rate per acre', '999');

  await chooseOption('Trolley');

  expect(screen.getByLabelText('Rate per acre')).toHaveDisplayValue('999');
});

it('applies money received on the spot to this job, not to older dues', async () => {
  const { getLatestSession } = await openForm(seedRates);
  await fillTwoAcres();
  await pressButton('Driver, note, money received now');
  await fillField('Money received now', '1000');

  await pressButton('Save');

  expect(getLatestSession()?.unpaidPaise).toBe(140_000);
});

it('saves nothing when the overpayment warning is cancelled', async () => {
  const { getBalancePaise } = await openForm();
  await fillTwoAcres();
  await pressButton('Driver, note, money received now');
  await fillField('Money received now', '24000');

  await pressButton('Save');
  await pressDialogButton('Cancel');

  await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
  expect(getBalancePaise()).toBe(0);
});

it('opens an empty job with the same rate after "Save and next"', async () => {
  const { getBalancePaise } = await openForm();
  await fillTwoAcres();

  await pressButton('Save and next');

  expect(getBalancePaise()).toBe(240_000);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Rate per acre')).toHaveDisplayValue('1200');
});

it('saves a dictated job with its source', async () => {
  const { getLatestSession } = await openForm(() => ({
    prefill: { source: 'voice', unit: 'bigha', quantity: '3', ratePaise: 70_000 },
  }));

  await pressButton('Save');

  expect(getLatestSession()).toMatchObject({ source: 'voice', unit: 'bigha', amountPaise: 210_000 });
});

it("records contract work in the contract's unit, without a rate", async () => {
  const { getLatestSession } = await openForm((ledger, farmerId) => ({
    contractId: addContract(ledger, { farmerId, status: 'locked', unit: 'hectare' }).id,
  }));
  await fillField('Quantity', '4');

  await pressButton('Save');

  expect(getLatestSession()).toMatchObject({ unit: 'hectare', quantity: '4', paidStatus: null });
});

it('bills nothing for the next job of a contract after "Save and next"', async () => {
  const { getBalancePaise, getLatestSession } = await openForm((ledger, farmerId) => ({
    contractId: addContract(ledger, { farmerId, status: 'locked' }).id,
  }));
  await fillField('Quantity', '4');
  await pressButton('Save and next');
  await fillField('Quantity', '6');

  await pressButton('Save');

  expect([getLatestSession()?.quantity, getBalancePaise()]).toEqual(['6', 0]);
});

it('corrects the balance after an edit', async () => {
  const { getBalancePaise } = await openForm(seedEditedSession);
  await fillField('Quantity', '3');

  await pressButton('Save');

  expect(getBalancePaise()).toBe(360_000);
});

it('moves the linked payment with a job that was written under the wrong farmer', async () => {
  const { getLatestSession } = await openForm((ledger, farmerId) => {
    const sessionId = addSession(ledger, { farmerId }).id;
    addPayment(ledger, { farmerId, sessionId, amountPaise: 100_000 });
    addFarmer(ledger, { name: 'Suresh' });
    return { sessionId };
  });
  await pressButton('Farmer');
  await chooseOption(/Suresh/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Farmer' })).toHaveTextContent(/Suresh/));

  await pressButton('Save');
  await pressDialogButton('Move both');

  await waitFor(() =>
    expect(getLatestSession()).toMatchObject({ farmerName: 'Suresh', unpaidPaise: 140_000 }),
  );
});

it('restores a deleted session with Undo', async () => {
  const { getBalancePaise } = await openForm(seedEditedSession);
  await pressButton('Delete');
  await pressDialogButton('Delete');
  await waitFor(() => expect(getBalancePaise()).toBe(0));

  await pressButton('Undo');

  expect(getBalancePaise()).toBe(240_000);
});
