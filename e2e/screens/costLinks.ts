import { DEMO_DRIVER_IDS, DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import { deriveMaintenanceTaskId } from '@/domain/ids';
import type { ScreenState } from '@/e2e/catalogue';
import { type AppDriver, TODAY } from '@/e2e/driver/AppDriver';

const tractorId = DEMO_TRACTOR_IDS.swaraj;
const taskId = deriveMaintenanceTaskId(tractorId, 'engine_oil');
const LINE = {
  id: deriveDemoId('service line'),
  category: 'service',
  amountPaise: 320_000,
  label: 'Workshop',
} as const;

async function saveSettlement(app: AppDriver) {
  const shift = { driverId: DEMO_DRIVER_IDS.santosh, tractorId, date: TODAY };
  const amounts = { cashCollectedPaise: 0, cashHandedOverPaise: 0, collections: [], expenses: [LINE] };
  await app.saveRecords([{ type: 'shiftSettlement', payload: { ...shift, ...amounts } }]);
}

async function chooseLine(app: AppDriver) {
  await app.press(app.t('expenses.link.same', { amount: app.format.rupees(LINE.amountPaise) }));
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'expense-form-linked-line',
    arrange: async (app) => {
      await saveSettlement(app);
      await app.navigate('ExpenseForm', { category: 'service' });
      await chooseLine(app);
    },
  },
  {
    name: 'expense-form-recorded-service',
    arrange: async (app) => {
      await app.saveRecords([
        {
          type: 'expense',
          payload: { category: 'service', amountPaise: 340_000, date: TODAY, tractorId, note: 'Engine oil' },
        },
      ]);
      await app.navigate('ExpenseForm', { category: 'service' });
    },
  },
  {
    name: 'service-form-linked-line',
    arrange: async (app) => {
      await saveSettlement(app);
      await app.navigate('ServiceForm', { taskId });
      await chooseLine(app);
    },
  },
  {
    name: 'service-form-link-required',
    arrange: async (app) => {
      await saveSettlement(app);
      await app.navigate('ServiceForm', { taskId });
      await app.fill(app.t('maintenance.service.cost'), '3200');
      await app.press(app.t('common.save'));
    },
  },
];
