import { screen } from '@testing-library/react-native';

import { listDrivers } from '@/db/repositories/drivers';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

it('acceptance check 6: ₹500 collected and ₹800 spent shows "Owner owes ₹300" and a driver balance of +300', async () => {
  const { ledger, openRoute } = await renderApp();
  await openRoute('Drivers');
  await pressButton('Add driver');
  await fillField('Name', 'Mohan');
  await pressButton('Save');

  await pressButton('Settle shift');
  await fillField('Cash collected', '500');
  await fillField('Amount', '800');
  expect(screen.getByText('Owner owes ₹300')).toBeOnTheScreen();
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /You owe/ })).toHaveTextContent(/Mohan.*₹300/);
  expect(listDrivers(ledger)).toMatchObject([{ name: 'Mohan', balancePaise: 30_000 }]);
});
