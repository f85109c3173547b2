import type { ScreenState } from '@/e2e/catalogue';
import { restartSignedIn } from '@/e2e/driver/signIn';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'home-default' },
  {
    name: 'home-backed-up',
    arrange: async (app) => {
      await restartSignedIn(app);
      await app.getText(app.t('account.states.backedUp.title')).waitFor();
    },
  },
  { name: 'home-empty', ledger: 'empty' },
  { name: 'home-fleet-score', arrange: (app) => app.navigate('FleetScore') },
  { name: 'home-fleet-score-empty', ledger: 'empty', arrange: (app) => app.navigate('FleetScore') },
  { name: 'home-revenue', arrange: (app) => app.press(app.t('reports.revenue')) },
  { name: 'home-received', arrange: (app) => app.press(app.t('reports.received')) },
  { name: 'home-received-empty', ledger: 'empty', arrange: (app) => app.press(app.t('reports.received')) },
  { name: 'home-fuel-spend', arrange: (app) => app.press(app.t('reports.fuelSpend')) },
  { name: 'home-net-profit', arrange: (app) => app.press(app.t('reports.netProfit')) },
];
