import type { ScreenState } from '@/e2e/catalogue';
import { TODAY, type AppDriver } from '@/e2e/driver/AppDriver';

async function runTimer(app: AppDriver) {
  await app.navigate('WorkTimer');
  await app.press(app.t('common.farmer'));
  await app.press('Ramesh Yadav');
  await app.press(app.t('terms.implementKinds.thresher'));
  await app.press(app.t('timer.start'));
  await app.updatePhone({ now: `${TODAY}T12:40:05+05:30` });
  await app.getText('2:40:05').waitFor();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'timer-idle', ledger: 'empty', arrange: (app) => app.navigate('WorkTimer') },
  { name: 'timer-running', arrange: runTimer },
  {
    name: 'timer-paused',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('WorkTimer');
      await app.press(app.t('timer.start'));
      await app.updatePhone({ now: `${TODAY}T22:15:30+05:30` });
      await app.press(app.t('timer.pause'));
    },
  },
  {
    name: 'timer-home-banner',
    arrange: async (app) => {
      await runTimer(app);
      await app.restart();
      await app.getText('2:40:05').waitFor();
    },
  },
];
