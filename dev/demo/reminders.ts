import { updateRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { DEMO_FARMER_IDS } from '@/dev/demo/ids';
import { addDays, toLocalDate } from '@/domain/dates';
import { REMINDER_HOUR } from '@/domain/reminders';

export function addDemoReminders({ ledger, today }: DemoContext): void {
  const reminderAt = toLocalDate(addDays(today, 7), REMINDER_HOUR).toISOString();
  updateRecord(ledger, 'farmer', DEMO_FARMER_IDS.geeta, { reminderAt });
}
