import { DEMO_DRIVER_IDS, DEMO_FARMER_IDS } from '@/dev/demo/ids';
import { addMonths } from '@/domain/dates';
import type { ScreenState } from '@/e2e/catalogue';
import { type AppDriver, TODAY } from '@/e2e/driver/AppDriver';

const DEFAULT_CUSTOM_START_DATE = '2026-09-01';

async function openReportAt(app: AppDriver, heading: string) {
  await app.navigate('Reports');
  await app.scrollTo(heading);
}

async function openPeriod(app: AppDriver, label: string) {
  await app.navigate('Reports');
  await app.press(label);
}

/** Opens the custom period and moves its start `monthCount` months back. */
async function openExtendedPeriod(app: AppDriver, monthCount: number) {
  await openPeriod(app, app.t('dates.custom'));
  await app.press(app.t('dates.from'));
  for (let index = 0; index < monthCount; index += 1) await app.getControl('Previous month').click();
  await app.press(app.format.date(addMonths(DEFAULT_CUSTOM_START_DATE, -monthCount)));
  await app.press(app.t('common.done'));
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'reports-default', arrange: (app) => app.navigate('Reports') },
  { name: 'reports-empty', ledger: 'empty', arrange: (app) => app.navigate('Reports') },
  { name: 'reports-aging', arrange: (app) => openReportAt(app, app.t('reports.aging')) },
  { name: 'reports-cash-flow', arrange: (app) => openReportAt(app, app.t('reports.cashFlow')) },
  {
    name: 'reports-cash-flow-all-terms',
    arrange: async (app) => {
      const entry = { date: TODAY, farmerId: DEMO_FARMER_IDS.gurpreet };
      await app.saveRecords([
        { type: 'payment', payload: { ...entry, mode: 'in_kind', amountPaise: 450_000 } },
        { type: 'farmerAdjustment', payload: { ...entry, kind: 'refund', amountPaise: 200_000 } },
        {
          type: 'driverEntry',
          payload: { date: TODAY, driverId: DEMO_DRIVER_IDS.balu, kind: 'handover', amountPaise: 100_000 },
        },
      ]);
      await openReportAt(app, app.t('reports.cashFlow'));
    },
  },
  { name: 'reports-year', arrange: (app) => openPeriod(app, app.t('reports.periods.year')) },
  { name: 'reports-custom', arrange: (app) => openPeriod(app, app.t('dates.custom')) },
  { name: 'reports-custom-14-months', arrange: (app) => openExtendedPeriod(app, 11) },
  {
    name: 'reports-custom-3-years',
    arrange: async (app) => {
      await app.saveRecords([
        { type: 'expense', payload: { category: 'spares', amountPaise: 4_500_000, date: '2024-10-10' } },
      ]);
      await openExtendedPeriod(app, 24);
    },
  },
  {
    name: 'reports-loss',
    arrange: async (app) => {
      await app.saveRecords([
        { type: 'expense', payload: { category: 'spares', amountPaise: 90_000_000, date: '2026-08-10' } },
      ]);
      await app.navigate('Reports');
    },
  },
];
