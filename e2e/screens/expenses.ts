import { DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import type { ScreenState } from '@/e2e/catalogue';
import { TODAY } from '@/e2e/driver/AppDriver';

const tractorId = DEMO_TRACTOR_IDS.swaraj;
const FILL = {
  tractorId,
  date: TODAY,
  litres: '40',
  pricePerLitrePaise: 9_000,
  totalPaise: 360_000,
  fullTank: false,
  isAfterMissedFill: false,
  isNewMeter: false,
};

export const SCREEN_STATES: ScreenState[] = [
  { name: 'expenses-month', arrange: (app) => app.navigate('Expenses') },
  {
    name: 'expenses-filtered',
    arrange: (app) => app.navigate('Expenses', { category: 'spares', tractorId }),
  },
  {
    name: 'expenses-no-results',
    arrange: (app) => app.navigate('Expenses', { category: 'other', tractorId }),
  },
  { name: 'expenses-empty', ledger: 'empty', arrange: (app) => app.navigate('Expenses') },
  {
    name: 'expense-form-linked-fill',
    arrange: async (app) => {
      await app.saveRecords([{ type: 'fuelFill', payload: FILL }]);
      await app.navigate('ExpenseForm');
      await app.press(app.t('expenses.link.same', { amount: app.format.rupees(FILL.totalPaise) }));
    },
  },
  {
    name: 'expense-form-link-error',
    arrange: async (app) => {
      await app.saveRecords([{ type: 'fuelFill', payload: FILL }]);
      await app.navigate('ExpenseForm');
      await app.fill(app.t('common.amount'), '3600');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'expense-form-wages-error',
    arrange: async (app) => {
      await app.navigate('ExpenseForm', { category: 'wages' });
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'expense-form-edit',
    arrange: (app) => app.navigate('ExpenseForm', { expenseId: deriveDemoId('expense') }),
  },
];
