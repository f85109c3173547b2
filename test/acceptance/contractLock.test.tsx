import { act, fireEvent, screen } from '@testing-library/react-native';

import { listContracts } from '@/db/repositories/contractSummaries';
import { addFarmer } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, openTab, pressButton, pressDialogButton } from '@/test/userActions';

async function fillPercents(percents: string[]) {
  const inputs = await screen.findAllByLabelText('Share');
  for (const [index, percent] of percents.entries()) {
    await act(async () => fireEvent.changeText(inputs[index], percent));
  }
}

it('acceptance check 8: Lock is disabled at 50% + 40%, and succeeds at 50% + 50% with an advance', async () => {
  const { ledger } = await renderApp({ seedLedger: addFarmer });
  await openTab('Hub');
  await pressButton(/^Contracts/);
  await pressButton('New contract');
  await pressButton('Farmer');
  await chooseOption(/Ramesh/);
  await fillField('Job', 'Wheat harvest');
  await fillField('Area or quantity', '50');
  await fillField('Total price', '1,00,000');
  await fillPercents(['50', '40']);
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Lock' })).toBeDisabled();
  expect(screen.getByText(/The stages add up to 90%/)).toBeOnTheScreen();

  await pressButton('Edit');
  await fillPercents(['50', '50']);
  await fillField('Token advance', '20000');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Lock', disabled: false });
  await pressButton('Lock');
  await pressDialogButton('Lock');

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
  expect(listContracts(ledger).items[0].contract).toMatchObject({
    status: 'locked',
    tokenAdvancePaise: 2_000_000,
  });
});
