import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

async function openReportAt(app: AppDriver, heading: string) {
  await app.navigate('Reports');
  await app.scrollTo(heading);
}

async function openPeriod(app: AppDriver, label: string) {
  await app.navigate('Reports');
  await app.press(label);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'reports-default', arrange: (app) => app.navigate('Reports') },
  { name: 'reports-empty', ledger: 'empty', arrange: (app) => app.navigate('Reports') },
  { name: 'reports-aging', arrange: (app) => openReportAt(app, app.t('reports.aging')) },
  { name: 'reports-cash-flow', arrange: (app) => openReportAt(app, app.t('reports.cashFlow')) },
  { name: 'reports-year', arrange: (app) => openPeriod(app, app.t('reports.periods.year')) },
  { name: 'reports-custom', arrange: (app) => openPeriod(app, app.t('dates.custom')) },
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
