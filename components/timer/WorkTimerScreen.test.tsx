import { screen } from '@testing-library/react-native';

import { listSessions } from '@/db/repositories/sessions';
import { findWorkTimer, saveWorkTimer } from '@/db/repositories/workTimer';
import { startTimer } from '@/domain/workTimer';
import { addFarmer } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, pressDialogButton } from '@/test/userActions';

const MINUTE_MS = 60_000;

/** Opens a timer that was started at 22:30 yesterday and has run for 2 h 40 min. */
async function openOvernightTimer() {
  const app = await renderApp({
    services: createFakeServices({ now: '2026-11-19T01:10:00' }),
    seedLedger: (ledger) =>
      saveWorkTimer(
        ledger,
        startTimer({ farmerId: addFarmer(ledger).id, implementId: null }, new Date('2026-11-18T22:30:00')),
      ),
  });
  await app.openRoute('WorkTimer');
  return app;
}

it('keeps counting while the app is killed', async () => {
  const { services, view, openRoute } = await renderApp();
  await openRoute('WorkTimer');
  await pressButton('Start timer');

  view.unmount();
  services.clock.advanceTime(95 * MINUTE_MS);
  await renderApp({ services, keepsPreferences: true });

  expect(await screen.findByText('1:35:00')).toBeOnTheScreen();
});

it('leaves a pause out of the session', async () => {
  const { services } = await openOvernightTimer();
  await pressButton('Pause');
  services.clock.advanceTime(60 * MINUTE_MS);
  await pressButton('Resume');
  await screen.findByText('Timer running');
  services.clock.advanceTime(5 * MINUTE_MS);

  await pressButton('Stop');

  expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
});

it('becomes a session dated the day that it started', async () => {
  const { ledger } = await openOvernightTimer();
  await pressButton('Stop');
  await fillField('Rate per hour', '900');

  await pressButton('Save');

  expect(listSessions(ledger).items).toMatchObject([{ date: '2026-11-18', amountPaise: 240_000 }]);
  expect(findWorkTimer(ledger)).toBeNull();
});

it('keeps the time when the session form is left unsaved', async () => {
  await openOvernightTimer();
  await pressButton('Stop');

  await pressButton('Back');

  expect(await screen.findByText('Timer paused')).toBeOnTheScreen();
  expect(screen.getByText('2:40:00')).toBeOnTheScreen();
});

it('restores a deleted timer with Undo', async () => {
  await openOvernightTimer();
  await pressButton('Delete');
  await pressDialogButton('Delete');
  await screen.findByText('Start timer');

  await pressButton('Undo');

  expect(await screen.findByText('2:40:00')).toBeOnTheScreen();
});
