import { DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import { deriveMaintenanceTaskId } from '@/domain/ids';
import type { ScreenState } from '@/e2e/catalogue';
import { TODAY } from '@/e2e/driver/AppDriver';
import { saveTractor } from '@/e2e/driver/fleetRecords';

const tractorId = DEMO_TRACTOR_IDS.swaraj;
const taskId = deriveMaintenanceTaskId(tractorId, 'engine_oil');

export const SCREEN_STATES: ScreenState[] = [
  { name: 'maintenance-due', arrange: (app) => app.navigate('Maintenance') },
  {
    name: 'maintenance-overdue',
    arrange: async (app) => {
      const interval = {
        intervalHours: 300,
        intervalDays: 30,
        lastDoneAt: '2026-10-07',
        lastDoneHours: '2600',
      };
      await app.saveRecords([
        { type: 'maintenanceTask', payload: { ...interval, tractorId, type: 'custom', label: 'Air filter' } },
      ]);
      await app.navigate('Maintenance');
    },
  },
  {
    name: 'maintenance-empty',
    ledger: 'empty',
    arrange: async (app) => app.navigate('Maintenance', { tractorId: await saveTractor(app) }),
  },
  { name: 'maintenance-task-history', arrange: (app) => app.navigate('MaintenanceTask', { taskId }) },
  {
    name: 'maintenance-task-empty',
    arrange: async (app) => {
      await app.navigate('Maintenance');
      await app.press('Insurance');
    },
  },
  {
    name: 'maintenance-task-form-edit',
    arrange: (app) => app.navigate('MaintenanceTaskForm', { tractorId, taskId }),
  },
  {
    name: 'maintenance-task-form-invalid',
    arrange: async (app) => {
      await app.navigate('MaintenanceTaskForm', { tractorId });
      await app.press(app.t('common.save'));
    },
  },
  { name: 'service-form-new', arrange: (app) => app.navigate('ServiceForm', { taskId }) },
  {
    name: 'service-form-existing-expense',
    arrange: async (app) => {
      await app.saveRecords([
        { type: 'expense', payload: { category: 'service', amountPaise: 340_000, date: TODAY, tractorId } },
      ]);
      await app.navigate('ServiceForm', { taskId });
    },
  },
];
