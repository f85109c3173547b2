import { DEMO_FARMER_IDS } from '@/dev/demo/ids';
import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

function defineState(screenName: string, openScreen: (app: AppDriver) => Promise<void>): ScreenState {
  return {
    name: `loading-${screenName}`,
    ledger: 'empty',
    arrange: async (app) => {
      await app.updatePhone({ areQueriesStalled: true });
      await openScreen(app);
      await app.page.getByTestId('skeleton').last().waitFor();
    },
  };
}

/** One screen for each skeleton layout. */
export const SCREEN_STATES: ScreenState[] = [
  defineState('sessions', (app) => app.openTab('Sessions')),
  defineState('ledger', (app) => app.navigate('FarmerLedger', { farmerId: DEMO_FARMER_IDS.ramesh })),
  defineState('reports', (app) => app.navigate('Reports')),
  defineState('hub', (app) => app.openTab('Hub')),
];
