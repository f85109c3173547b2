import { REGULAR_FARMER_IDS } from '@/dev/demo/farmers';
import { DEMO_FARMER_IDS, DEMO_SESSION_ID, deriveDemoId } from '@/dev/demo/ids';
import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

const { ramesh, geeta, gurpreet, anil, murugan } = DEMO_FARMER_IDS;

function openLedger(app: AppDriver, farmerId = ramesh) {
  return app.navigate('FarmerLedger', { farmerId });
}

async function searchFarmers(app: AppDriver, query: string) {
  await app.openTab('Farmers');
  await app.fill(app.t('farmers.searchPlaceholder'), query);
}

async function openMenu(app: AppDriver) {
  await openLedger(app);
  await app.press(app.t('common.more'));
}

async function openPicker(app: AppDriver) {
  await app.navigate('PaymentForm');
  await app.press(app.t('common.farmer'));
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'farmers-list', arrange: (app) => app.openTab('Farmers') },
  { name: 'farmers-empty', ledger: 'empty', arrange: (app) => app.openTab('Farmers') },
  { name: 'farmers-search', arrange: (app) => searchFarmers(app, 'ram') },
  { name: 'farmers-no-results', arrange: (app) => searchFarmers(app, 'xyz') },
  {
    name: 'farmers-owes',
    arrange: async (app) => {
      await app.openTab('Farmers');
      await app.page.getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'farmers-sort',
    arrange: async (app) => {
      await app.openTab('Farmers');
      await app.press(app.t('farmers.sort.title'));
    },
  },
  { name: 'farmer-form-new', arrange: (app) => app.navigate('FarmerForm') },
  {
    name: 'farmer-form-invalid',
    arrange: async (app) => {
      await app.navigate('FarmerForm');
      await app.fill(app.t('common.phone'), '98765');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'farmer-form-duplicate',
    arrange: async (app) => {
      await app.navigate('FarmerForm');
      await app.fill(app.t('common.name'), 'रमेश यादव');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'farmer-contacts-denied',
    phone: { permission: 'denied' },
    arrange: (app) => app.navigate('ContactsPermission'),
  },
  { name: 'farmer-picker-open', arrange: openPicker },
  {
    name: 'farmer-picker-new',
    arrange: async (app) => {
      await openPicker(app);
      await app.press(app.t('farmers.add'));
    },
  },
  { name: 'ledger-owes', arrange: openLedger },
  { name: 'ledger-long', arrange: (app) => openLedger(app, REGULAR_FARMER_IDS[0]) },
  { name: 'ledger-advance', arrange: (app) => openLedger(app, gurpreet) },
  { name: 'ledger-settled', arrange: (app) => openLedger(app, anil) },
  { name: 'ledger-empty', arrange: (app) => openLedger(app, murugan) },
  { name: 'ledger-not-found', arrange: (app) => openLedger(app, deriveDemoId('missing')) },
  {
    name: 'ledger-receipt',
    arrange: (app) =>
      app.navigate('FarmerLedger', { farmerId: ramesh, receipt: { sessionId: DEMO_SESSION_ID } }),
  },
  { name: 'ledger-menu', arrange: openMenu },
  {
    name: 'ledger-delete-blocked',
    arrange: async (app) => {
      await openMenu(app);
      await app.press(app.t('common.delete'));
    },
  },
  {
    name: 'ledger-no-phone',
    arrange: async (app) => {
      await openLedger(app, geeta);
      await app.press(app.t('common.call'));
    },
  },
];
