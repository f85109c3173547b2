import { saveRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import { addDays } from '@/domain/dates';

const PURCHASES = [
  { category: 'spares', note: 'Rotavator blades', amountPaise: 420_000 },
  { category: 'spares', note: 'Cultivator shovels', amountPaise: 180_000 },
  { category: 'spares', note: 'Hydraulic hose', amountPaise: 95_000 },
  { category: 'spares', note: 'बेअरिंग', amountPaise: 135_000 },
  { category: 'service', note: 'Trolley welding', amountPaise: 120_000 },
  { category: 'service', note: 'Clutch setting', amountPaise: 60_000 },
  { category: 'other', note: 'Shed rent', amountPaise: 150_000 },
  { category: 'other', note: 'Meals in the field', amountPaise: 45_000 },
] as const;

export function addDemoExpenses({ ledger, random, firstDate, today }: DemoContext): void {
  for (let date = firstDate; date < today; date = addDays(date, random.pickInteger(3, 10))) {
    const purchase = random.pickItem(PURCHASES);
    const tractorId = purchase.category === 'other' ? null : random.pickItem(Object.values(DEMO_TRACTOR_IDS));
    saveRecord(ledger, 'expense', { ...purchase, date, tractorId });
  }
  const todaysExpense = { ...PURCHASES[0], date: today, tractorId: DEMO_TRACTOR_IDS.swaraj };
  saveRecord(ledger, 'expense', todaysExpense, deriveDemoId('expense'));
}
