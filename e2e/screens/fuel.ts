import { DEMO_FARMER_IDS, DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import type { Payload } from '@/domain/entities';
import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';
import { saveTractorWithFills } from '@/e2e/driver/fleetRecords';

async function openFuelLog(app: AppDriver, fills: Partial<Payload<'fuelFill'>>[]) {
  await saveTractorWithFills(app, fills);
  await app.navigate('Fuel');
}

async function takeBillPhoto(app: AppDriver) {
  await app.navigate('FuelFillForm');
  await app.press(app.t('fuel.form.moreDetails'));
  await app.press(app.t('fuel.photo.take'));
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'fuel-alert', arrange: (app) => app.navigate('Fuel') },
  { name: 'fuel-default', arrange: (app) => app.navigate('Fuel', { tractorId: DEMO_TRACTOR_IDS.mahindra }) },
  { name: 'fuel-no-tractor', ledger: 'empty', arrange: (app) => app.navigate('Fuel') },
  { name: 'fuel-empty', ledger: 'empty', arrange: (app) => openFuelLog(app, []) },
  {
    name: 'fuel-error',
    ledger: 'empty',
    arrange: async (app) => {
      await app.openTab('Settings');
      await app.updatePhone({ hasReadFault: true });
      await app.navigate('Fuel');
    },
  },
  {
    name: 'fuel-without-figures',
    ledger: 'empty',
    arrange: (app) =>
      openFuelLog(app, [
        { date: '2026-11-02', hourMeter: '2300' },
        { date: '2026-11-06', hourMeter: '2340', isAfterMissedFill: true },
        { date: '2026-11-09', hourMeter: '2335' },
        { date: '2026-11-12', hourMeter: null },
        { hourMeter: '12', isNewMeter: true, fullTank: false },
      ]),
  },
  {
    name: 'fuel-form-new',
    arrange: async (app) => {
      await app.navigate('FuelFillForm');
      await app.fill(app.t('fuel.form.litres'), '40');
    },
  },
  {
    name: 'fuel-form-low-reading',
    arrange: async (app) => {
      await app.navigate('FuelFillForm');
      await app.fill(app.t('common.total'), '2000');
      await app.fill(app.t('fleet.hourMeter'), '120');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'fuel-form-corrected',
    arrange: async (app) => {
      await app.navigate('FuelFillForm');
      await app.press(app.t('common.save'));
      await app.fill(app.t('fuel.form.litres'), '40');
    },
  },
  {
    name: 'fuel-form-scanned',
    arrange: (app) =>
      app.navigate('FuelFillForm', {
        prefill: {
          date: '2026-11-17',
          litres: '42.5',
          totalPaise: 391_000,
          uncertainFields: ['date', 'litres'],
        },
      }),
  },
  {
    name: 'fuel-form-supplier',
    arrange: async (app) => {
      await app.navigate('FuelFillForm', { farmerId: DEMO_FARMER_IDS.ramesh });
      await app.getControl(app.t('fuel.photo.take')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'fuel-form-camera-denied',
    phone: { permission: 'denied' },
    arrange: takeBillPhoto,
  },
  {
    name: 'fuel-form-photo-attached',
    arrange: async (app) => {
      await takeBillPhoto(app);
      await app.getControl(app.t('fuel.photo.remove')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'fuel-form-photo-unavailable',
    ledger: 'empty',
    arrange: async (app) => {
      await openFuelLog(app, [{ hourMeter: '110', photoId: deriveDemoId('photo') }]);
      await app.press(app.format.rupees(368_000));
      await app.getControl(app.t('fuel.photo.remove')).scrollIntoViewIfNeeded();
    },
  },
];
