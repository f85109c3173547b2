import { DEMO_FARMER_IDS } from '@/dev/demo/ids';
import type { ScreenState } from '@/e2e/catalogue';

const { sunil, geeta, anil } = DEMO_FARMER_IDS;

export const SCREEN_STATES: ScreenState[] = [
  { name: 'reminders-due', arrange: (app) => app.navigate('Reminders') },
  {
    name: 'reminders-empty',
    ledger: 'empty',
    phone: { permission: 'denied' },
    arrange: (app) => app.navigate('Reminders'),
  },
  {
    name: 'reminders-permission',
    phone: { permission: 'undetermined' },
    arrange: (app) => app.navigate('NotificationPermission'),
  },
  { name: 'reminder-form-new', arrange: (app) => app.navigate('ReminderForm', { farmerId: sunil }) },
  {
    name: 'reminder-form-promised',
    phone: { permission: 'denied' },
    arrange: (app) => app.navigate('ReminderForm', { farmerId: geeta }),
  },
  { name: 'reminder-form-settled', arrange: (app) => app.navigate('ReminderForm', { farmerId: anil }) },
  { name: 'collection-list', arrange: (app) => app.navigate('CollectionList') },
  { name: 'collection-empty', ledger: 'empty', arrange: (app) => app.navigate('CollectionList') },
];
