import { screen } from '@testing-library/react-native';

import { addAdjustment, addExpense, addFarmer, addPayment, addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

const DATE = '2026-11-10';

function seedLedger(ledger) {
  const { id: farmerId } = addFarmer(ledger, { name: 'Ramesh' });
  addSession(ledger, { farmerId, date: '2026-10-31', unit: 'acre', quantity: '1', ratePaise: 50_000 });
  addSession(ledger, { farmerId, date: DATE, unit: 'acre', quantity: '2', ratePaise: 120_000 });
  addAdjustment(ledger, { farmerId, date: DATE, kind: 'discount', amountPaise: 10_000 });
  addPayment(ledger, { farmerId, date: DATE, amountPaise: 100_000 });
  addExpense(ledger, { category: 'diesel', date: DATE, amountPaise: 300_000 });
}

it.each([
  ['To collect', '₹1,800'],
  ['Work billed', '₹2,300'],
  ['Received', '₹1,000'],
  ['Fuel spend', '₹3,000'],
  ['Net loss', '−₹700'],
])('shows "%s" as %s', async (name, expected) => {
  await renderApp({ seedLedger });

  expect(await screen.findByRole('button', { name })).toHaveTextContent(expected, { exact: false });
});

it("opens the entries that sum to this month's revenue", async () => {
  await renderApp({ seedLedger });

  await pressButton(/Work billed/);

  const rows = await screen.findAllByRole('button', { name: /Ramesh/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/−₹100/);
  expect(rows[1]).toHaveTextContent(/₹2,400/);
});

it('offers the first session on an empty ledger', async () => {
  const { getCurrentRoute } = await renderApp();

  await pressButton(/Start with your first job/);

  expect(getCurrentRoute().name).toBe('SessionForm');
});
