import { screen } from '@testing-library/react-native';

import { addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

it('acceptance check 10: the credit dossier shows "Not enough history" for 2 months of data', async () => {
  await renderApp({
    seedLedger: (ledger) =>
      ['2026-09-18', '2026-10-18', '2026-11-18'].map((date) => addSession(ledger, { date })),
  });

  await openTab('Hub');
  await pressButton(/^Credit dossier/);

  expect(await screen.findByText('30 more days of records needed')).toBeOnTheScreen();
  expect(screen.getByText('Not enough history')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF for the bank' })).not.toBeOnTheScreen();
});
