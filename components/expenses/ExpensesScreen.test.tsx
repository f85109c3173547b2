import { defaultScheduler, notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Ledger } from '@/db/ledger';
import { listCostEntries } from '@/db/reports/entries';
import { loadTotals } from '@/db/reports/totals';
import { ALL_TIME } from '@/domain/aging';
import { addExpense, addFuelFill, addSettlement, addTractor } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, pressDialogButton } from '@/test/userActions';

const date = '2026-11-18';

async function openExpenses(seedLedger?: (ledger: Ledger) => unknown) {
  const app = await renderApp({ seedLedger });
  await app.openRoute('Expenses');
  await screen.findByText('November 2026');
  return app;
}

function addDieselLine(ledger: Ledger) {
  return addSettlement(ledger, {
    date,
    expenses: [{ id: ledger.createId(), category: 'diesel', amountPaise: 80_000 }],
  });
}

/** Query results reach the screen only after `runActions` has finished. */
async function runBeforeQueryResults(runActions: () => Promise<void>) {
  const notifications: (() => void)[] = [];
  notifyManager.setScheduler((notify) => notifications.push(notify));
  await runActions().finally(() => notifyManager.setScheduler(defaultScheduler));
  await act(async () => notifications.forEach((notify) => notify()));
}

it('lists a new expense', async () => {
  await openExpenses();

  await pressButton('Add expense');
  await chooseOption('Spare parts');
  await fillField('Amount', '१२५०');
  await fillField('Note', 'Fan belt');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Fan belt/ })).toHaveTextContent(/Spare parts.*₹1,250/);
});

it('removes a deleted expense', async () => {
  await openExpenses((ledger) => addExpense(ledger, { date, note: 'Fan belt' }));

  await pressButton(/Fan belt/);
  await pressButton('Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No expenses in November')).toBeOnTheScreen();
});

it('steps back to the previous month', async () => {
  await openExpenses((ledger) => addExpense(ledger, { date: '2026-10-31', note: 'Fan belt' }));

  await pressButton('Previous month');

  expect(await screen.findByText('Fan belt')).toBeOnTheScreen();
});

it('filters by tractor', async () => {
  await openExpenses((ledger) => [
    addExpense(ledger, { date, note: 'Shed rent' }),
    addExpense(ledger, { date, note: 'Fan belt', tractorId: addTractor(ledger, { name: 'Swaraj' }).id }),
  ]);

  await pressButton('Tractor');
  await chooseOption('Swaraj');

  await waitFor(() => expect(screen.queryAllByText('Shed rent').length).toBe(0));
  expect(screen.getByText('Fan belt · Swaraj')).toBeOnTheScreen();
});

describe('diesel on a day with a fill of ₹3,600', () => {
  beforeEach(async () => {
    await openExpenses((ledger) => addFuelFill(ledger, { date }));
    await pressButton('Add expense');
  });

  it('adds nothing to the total when it is that fill', async () => {
    await chooseOption(/Yes, it is this ₹3,600/);
    await pressButton('Save');

    expect(await screen.findByText('₹3,600 already counted')).toBeOnTheScreen();
  });

  it('adds to the total when it is a different expense', async () => {
    await fillField('Amount', '400');
    await chooseOption('No, it is a different expense');
    await pressButton('Save');

    expect(await screen.findAllByText('₹4,000')).not.toHaveLength(0);
  });
});

describe('diesel on a day with a settlement line of ₹800', () => {
  let ledger: Ledger;
  beforeEach(async () => {
    ({ ledger } = await openExpenses(addDieselLine));
    await pressButton('Add expense');
  });

  it('counts once when it is that line', async () => {
    await chooseOption(/Yes, it is this ₹800/);
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(listCostEntries(ledger).items).toMatchObject([{ sourceType: 'expense', costPaise: 80_000 }]);
  });

  it('is not saved without an answer', async () => {
    await fillField('Amount', '800');
    await pressButton('Save');

    expect(await screen.findByText(/Choose yes or no/)).toBeOnTheScreen();
  });
});

it('asks for an answer when Save is pressed before the link question has loaded', async () => {
  const { openRoute } = await renderApp({ seedLedger: addDieselLine });
  await openRoute('ExpenseForm', { category: 'spares' });
  await fillField('Amount', '800');

  await runBeforeQueryResults(async () => {
    await chooseOption('Diesel');
    await pressButton('Save');
  });

  expect(await screen.findByText(/Choose yes or no/)).toBeOnTheScreen();
});

it.each(['ExpenseForm', 'SettlementForm'])(
  'keeps a link when %s corrects the category',
  async (routeName) => {
    const { ledger, seeded, openRoute } = await renderApp({
      seedLedger: (ledger) => {
        const cost = { category: 'spares', amountPaise: 80_000 };
        const expenseId = addExpense(ledger, { ...cost, date }).id;
        const expenses = [{ ...cost, id: ledger.createId(), expenseId }];
        return { expenseId, settlementId: addSettlement(ledger, { date, expenses }).id };
      },
    });
    await openRoute(routeName, seeded);

    await chooseOption('Servicing');
    await pressButton('Save');

    await screen.findByText(/^Saved/);
    expect(loadTotals(ledger, ALL_TIME).costsPaise).toBe(80_000);
  },
);

it('opens the settlement behind a cost that a driver paid', async () => {
  const { getCurrentRoute } = await openExpenses(addDieselLine);

  await pressButton(/Paid by Mohan/);

  expect(getCurrentRoute()?.name).toBe('SettlementForm');
});

it('counts diesel once when its fill is entered after the settlement', async () => {
  const {
    ledger,
    seeded: tractor,
    openRoute,
  } = await renderApp({
    seedLedger: (emptyLedger) => {
      addDieselLine(emptyLedger);
      return addTractor(emptyLedger);
    },
  });
  await openRoute('FuelFillForm', {
    tractorId: tractor.id,
    prefill: { litres: '10', pricePerLitrePaise: 8_000, totalPaise: 80_000 },
  });
  await fillField('Hour meter', '10');

  await pressButton('Save');
  await pressDialogButton('Yes, it is this ₹800');

  await screen.findByText('Saved');
  expect(listCostEntries(ledger).items).toMatchObject([{ sourceType: 'fuelFill', costPaise: 80_000 }]);
});

it("warns of the day's recorded servicing on a new servicing expense", async () => {
  const { openRoute } = await renderApp({
    seedLedger: (ledger) =>
      addExpense(ledger, {
        category: 'service',
        amountPaise: 320_000,
        date: '2026-11-18',
        note: 'Engine oil',
      }),
  });

  await openRoute('ExpenseForm', { category: 'service' });

  expect(await screen.findByText(/₹3,200 · Engine oil/)).toBeOnTheScreen();
});
