import { screen } from '@testing-library/react-native';

import { addContract } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption } from '@/test/userActions';

it("offers only the running contracts of the session's farmer", async () => {
  const { seeded, openRoute } = await renderApp({
    seedLedger: (ledger) => {
      const { farmerId } = addContract(ledger, { title: 'Draft job' });
      addContract(ledger, { title: 'Job of another farmer', status: 'locked' });
      return addContract(ledger, { farmerId, title: 'Running job', status: 'locked' });
    },
  });
  await openRoute('SessionForm', { farmerId: seeded.farmerId });

  await chooseOption('Running job');

  expect(await screen.findByText(/is not billed separately/)).toBeOnTheScreen();
  expect(screen.queryByText(/Draft job|Job of another farmer/)).not.toBeOnTheScreen();
});
