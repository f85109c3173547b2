import { DEMO_DRIVER_IDS, deriveDemoId } from '@/dev/demo/ids';
import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

const driverId = DEMO_DRIVER_IDS.santosh;
const openSettlement = (app: AppDriver) =>
  app.navigate('SettlementForm', { settlementId: deriveDemoId('settlement') });

export const SCREEN_STATES: ScreenState[] = [
  { name: 'drivers-list', arrange: (app) => app.navigate('Drivers') },
  { name: 'drivers-empty', ledger: 'empty', arrange: (app) => app.navigate('Drivers') },
  {
    name: 'drivers-error',
    ledger: 'empty',
    arrange: async (app) => {
      await app.updatePhone({ hasReadFault: true });
      await app.navigate('Drivers');
    },
  },
  {
    name: 'driver-form-errors',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('DriverForm');
      await app.fill(app.t('common.phone'), '123');
      await app.press(app.t('common.save'));
    },
  },
  { name: 'driver-form-edit', arrange: (app) => app.navigate('DriverForm', { driverId }) },
  { name: 'driver-ledger-owner-owes', arrange: (app) => app.navigate('DriverLedger', { driverId }) },
  {
    name: 'driver-ledger-driver-owes',
    arrange: (app) => app.navigate('DriverLedger', { driverId: DEMO_DRIVER_IDS.balu }),
  },
  {
    name: 'driver-ledger-empty',
    arrange: (app) => app.navigate('DriverLedger', { driverId: deriveDemoId('formerDriver') }),
  },
  {
    name: 'driver-payout-new',
    arrange: (app) => app.navigate('DriverEntryForm', { driverId, kind: 'payout' }),
  },
  { name: 'driver-statement-month', arrange: (app) => app.navigate('DriverStatement', { driverId }) },
  {
    name: 'driver-wages-selected',
    arrange: async (app) => {
      await app.navigate('WagesForm', { driverId });
      await app.press(app.format.date('2026-11-17'));
      await app.press(app.format.date('2026-11-18'));
    },
  },
  {
    name: 'settlement-owner-owes',
    arrange: async (app) => {
      await app.navigate('SettlementForm', { driverId });
      await app.fill(app.t('common.amount'), '800');
      await app.fill(app.t('drivers.settlement.cashCollected'), '500');
    },
  },
  {
    name: 'settlement-link-required',
    arrange: async (app) => {
      await app.navigate('SettlementForm', { driverId });
      await app.press(app.t('terms.expenseCategories.spares'));
      await app.fill(app.t('common.amount'), '4200');
      await app.press(app.t('common.save'));
      await app.press(app.t('drivers.settlement.postWage'));
    },
  },
  { name: 'settlement-edit', arrange: openSettlement },
  {
    name: 'settlement-delete',
    arrange: async (app) => {
      await openSettlement(app);
      await app.press(app.t('common.delete'));
    },
  },
];
