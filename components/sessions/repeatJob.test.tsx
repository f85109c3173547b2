import { screen } from '@testing-library/react-native';

import { listSessions } from '@/db/repositories/sessions';
import { deriveImplementId } from '@/domain/ids';
import { addSession, addTractor } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton } from '@/test/userActions';

it('writes a repeat job from Home with four taps and the quantity', async () => {
  const { ledger, seeded } = await renderApp({
    seedLedger: (target) =>
      addSession(target, { tractorId: addTractor(target).id, implementId: deriveImplementId('rotavator') }),
  });

  await pressButton('Session');
  await pressButton('Farmer');
  await chooseOption(/Ramesh/);
  await screen.findByText('Same rate as last time');
  await fillField('Quantity', '3');
  await pressButton('Save');

  const { farmerId, tractorId, implementId } = seeded;
  expect(listSessions(ledger).items[0]).toMatchObject({
    farmerId,
    tractorId,
    implementId,
    amountPaise: 360_000,
  });
});
