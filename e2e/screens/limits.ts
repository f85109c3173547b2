import { DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import { PROFILE_ID } from '@/domain/ids';
import type { ScreenState } from '@/e2e/catalogue';
import { type AppDriver, TODAY } from '@/e2e/driver/AppDriver';

const LONGEST_NAME = 'Shrimant Raghunathrao Dattatray Deshmukh Patil Wadgaonkar Sr';
const LARGEST_AMOUNT_PAISE = 9_999_999_900;
const farmerId = deriveDemoId('longest name');
const sessionId = deriveDemoId('largest amount');

/** A state of the demo ledger after a job of ₹9,99,99,999 for a farmer with a 60-character name. */
function defineState(screenName: string, openScreen: (app: AppDriver) => Promise<void>): ScreenState {
  return {
    name: `limits-${screenName}`,
    truncatableText: LONGEST_NAME,
    arrange: async (app) => {
      await app.saveRecords([
        {
          type: 'profile',
          id: PROFILE_ID,
          payload: { businessName: LONGEST_NAME, upiId: 'patil@examplebank', currency: 'INR' },
        },
        { type: 'farmer', id: farmerId, payload: { name: LONGEST_NAME, archived: false } },
        {
          type: 'workSession',
          id: sessionId,
          payload: {
            farmerId,
            tractorId: DEMO_TRACTOR_IDS.swaraj,
            date: TODAY,
            unit: 'fixed',
            quantity: '1',
            ratePaise: LARGEST_AMOUNT_PAISE,
            amountPaise: LARGEST_AMOUNT_PAISE,
            source: 'manual',
          },
        },
      ]);
      await openScreen(app);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineState('home', (app) => app.openTab('Home')),
  defineState('sessions', (app) => app.openTab('Sessions')),
  defineState('farmers', (app) => app.openTab('Farmers')),
  defineState('session-form', (app) => app.navigate('SessionForm', { sessionId })),
  defineState('ledger', (app) => app.navigate('FarmerLedger', { farmerId })),
  defineState('payment', (app) => app.navigate('PaymentForm', { farmerId })),
  defineState('payment-qr', (app) => app.navigate('PaymentQr', { farmerId })),
  defineState('statement', (app) => app.navigate('Statement', { farmerId })),
  defineState('collection', (app) => app.navigate('CollectionList')),
  defineState('reports', (app) => app.navigate('Reports')),
];
