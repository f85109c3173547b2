import { DEMO_FARMER_IDS } from '@/dev/demo/ids';
import { PROFILE_ID } from '@/domain/ids';
import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

const params = { farmerId: DEMO_FARMER_IDS.ramesh };

async function enterPayment(app: AppDriver, amount: string) {
  await app.navigate('PaymentForm', params);
  await app.fill(app.t('common.amount'), amount);
}

async function openWithoutUpiId(app: AppDriver, routeName: 'PaymentQr' | 'Statement') {
  await app.saveRecords([{ type: 'profile', id: PROFILE_ID, payload: { currency: 'INR' } }]);
  await app.navigate(routeName, params);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'payment-full', arrange: (app) => app.navigate('PaymentForm', params) },
  { name: 'payment-partial', arrange: (app) => enterPayment(app, '1200') },
  {
    name: 'payment-overpaid',
    arrange: async (app) => {
      await enterPayment(app, '2000');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'payment-link',
    arrange: async (app) => {
      await app.navigate('PaymentForm', { farmerId: DEMO_FARMER_IDS.sunil });
      await app.press(app.t('payments.link'));
    },
  },
  { name: 'payment-qr', arrange: (app) => app.navigate('PaymentQr', params) },
  { name: 'payment-qr-no-upi', arrange: (app) => openWithoutUpiId(app, 'PaymentQr') },
  {
    name: 'adjustment-write-off',
    arrange: (app) => app.navigate('AdjustmentForm', { ...params, kind: 'write_off' }),
  },
  { name: 'statement-all-time', arrange: (app) => app.navigate('Statement', params) },
  {
    name: 'statement-period',
    arrange: async (app) => {
      await app.navigate('Statement', params);
      await app.press(app.t('dates.custom'));
    },
  },
  { name: 'statement-no-upi', arrange: (app) => openWithoutUpiId(app, 'Statement') },
];
