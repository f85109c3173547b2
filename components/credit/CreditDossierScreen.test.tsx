import { screen, waitFor } from '@testing-library/react-native';

import { listCreditSnapshots } from '@/db/repositories/creditSnapshots';
import { addLoan, addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, toggleSwitch } from '@/test/userActions';

/** Opens the dossier of a ledger whose profit averages ₹30,000 over twelve months. */
async function openDossier({ hasLoan = false } = {}) {
  const app = await renderApp({
    seedLedger: (ledger) => {
      for (const date of ['2025-12-01', '2026-11-01'])
        addSession(ledger, { date, quantity: '1', ratePaise: 18_000_000 });
      if (hasLoan) addLoan(ledger, { lender: 'Gramin Bank', instalmentPaise: 1_200_000 });
    },
  });
  await app.openRoute('CreditDossier');
  return app;
}

it('states the score and its rating for a screen reader', async () => {
  await openDossier();

  expect(await screen.findByLabelText('Score 406 out of 900: Weak')).toBeOnTheScreen();
});

it('shows the DSCR after a half-yearly loan is added', async () => {
  await openDossier();

  await pressButton('Add loan');
  await fillField('Lender', 'Gramin Bank');
  await fillField('Instalment', '90000');
  await chooseOption('Every 6 months');
  await fillField('Left to repay', '400000');
  await pressButton('Save');

  expect(await screen.findByText('2.00×')).toBeOnTheScreen();
});

it('shows "No debt" after the only loan is closed', async () => {
  await openDossier({ hasLoan: true });

  await pressButton(/Gramin Bank/);
  await toggleSwitch(/Closed/);
  await pressButton('Save');

  expect(await screen.findByText('No debt')).toBeOnTheScreen();
});

it('estimates the loan at an edited interest rate', async () => {
  await openDossier({ hasLoan: true });
  expect(await screen.findByText(/At 12% interest, that repays a loan of about ₹5,39,000/)).toBeOnTheScreen();

  await pressButton('Change interest rate');
  await fillField('Interest a year', '9.5');
  await pressButton('Save');

  expect(
    await screen.findByText(/At 9.5% interest, that repays a loan of about ₹5,71,000/),
  ).toBeOnTheScreen();
});

it('adds an exported score to the history', async () => {
  const { ledger } = await openDossier();

  await pressButton('Export PDF for the bank');
  await pressButton('Share');
  await waitFor(() => expect(listCreditSnapshots(ledger, 10)).toMatchObject([{ score: 406 }]));
  await pressButton('Back');

  expect(await screen.findByText('Scores you exported')).toBeOnTheScreen();
});

it('stores no snapshot when the PDF cannot be created', async () => {
  const { ledger, services } = await openDossier();
  jest.spyOn(services.pdf, 'createFile').mockRejectedValue(new Error('Printing failed'));

  await pressButton('Export PDF for the bank');
  await pressButton('Share');

  expect(await screen.findByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(listCreditSnapshots(ledger, 10)).toEqual([]);
});
