import { screen } from '@testing-library/react-native';

import { loadTotals } from '@/db/reports/totals';
import { listServiceRecords } from '@/db/repositories/serviceRecords';
import { ALL_TIME } from '@/domain/aging';
import { addExpense, addFuelFill, addMaintenanceTask, addSettlement } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, pressDialogButton } from '@/test/userActions';

/** The tractor is at 350 h, so its engine oil is due. */
async function openMaintenance(addMoreRecords = () => {}) {
  const { ledger, seeded, openRoute } = await renderApp({
    seedLedger: (ledger) => {
      const { tractorId } = addFuelFill(ledger, { hourMeter: '350' });
      addMoreRecords(ledger);
      return addMaintenanceTask(ledger, { tractorId });
    },
  });
  await openRoute('Maintenance');
  return { ledger, taskId: seeded.id };
}

it('restarts the countdown when a task is marked done', async () => {
  await openMaintenance();

  await pressButton('Mark done');
  await pressButton('Save');

  expect(await screen.findByText('250 h left')).toBeOnTheScreen();
});

it('links a service to an expense of the same day without counting it twice', async () => {
  const { ledger, taskId } = await openMaintenance((ledger) =>
    addExpense(ledger, { category: 'service', amountPaise: 320_000, date: '2026-11-18' }),
  );

  await pressButton('Mark done');
  await chooseOption(/Yes, it is this ₹3,200/);
  await pressButton('Save');

  expect(listServiceRecords(ledger, taskId).items).toMatchObject([{ costPaise: 320_000 }]);
  expect(loadTotals(ledger, ALL_TIME).costsByCategory.service).toBe(320_000);
});

describe('a service on a day when a driver paid ₹3,200 for servicing', () => {
  let ledger;
  let taskId;
  beforeEach(async () => {
    ({ ledger, taskId } = await openMaintenance((ledger) =>
      addSettlement(ledger, {
        date: '2026-11-18',
        expenses: [{ id: ledger.createId(), category: 'service', amountPaise: 320_000 }],
      }),
    ));
    await pressButton('Mark done');
  });

  it('counts once when it is that payment', async () => {
    await chooseOption(/Yes, it is this ₹3,200/);
    await pressButton('Save');

    expect(listServiceRecords(ledger, taskId).items).toMatchObject([{ costPaise: 320_000 }]);
    expect(loadTotals(ledger, ALL_TIME).costsByCategory.service).toBe(320_000);
  });

  it('clears the copied cost when the answer changes to no', async () => {
    await chooseOption(/Yes, it is this ₹3,200/);
    await chooseOption('No, it is a different expense');

    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('');
  });

  it('needs an answer before a cost is saved', async () => {
    await fillField('Cost', '3200');
    await pressButton('Save');

    expect(await screen.findByText(/Choose yes or no/)).toBeOnTheScreen();
  });

  it('needs no answer without a cost', async () => {
    await pressButton('Save');

    expect(listServiceRecords(ledger, taskId).items).toMatchObject([{ costPaise: null }]);
  });
});

it('adds a suggested task, counted from the current hours', async () => {
  await openMaintenance();

  await pressButton(/Greasing/);
  await pressButton('Save');

  expect(await screen.findByText('Next due: 400 h')).toBeOnTheScreen();
});

it('adds a custom task that repeats by days', async () => {
  await openMaintenance();

  await pressButton('Add task');
  await fillField('Name', 'Battery water');
  await fillField('Days', '30');
  await pressButton('Save');

  expect(await screen.findByText('Next due: 18 Dec 2026')).toBeOnTheScreen();
});

it('rejects a task without an interval', async () => {
  await openMaintenance();

  await pressButton('Add task');
  await fillField('Name', 'Battery water');
  await pressButton('Save');

  expect(await screen.findByText('Fill in hours, days or both.')).toBeOnTheScreen();
});

it('restores a deleted task with Undo', async () => {
  await openMaintenance();
  await pressButton(/Engine oil/);
  await pressButton('Edit');
  await pressButton('Delete');
  await pressDialogButton('Delete');
  await screen.findByText('No service reminders yet');

  await pressButton('Undo');

  expect(await screen.findByText('Due now')).toBeOnTheScreen();
});
