import { saveRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import type { DemoImplementKind } from '@/dev/demo/fleet';
import { DEMO_FARMER_IDS, DEMO_SESSION_ID } from '@/dev/demo/ids';
import { saveDemoJob } from '@/dev/demo/sessions';
import { addDays } from '@/domain/dates';
import type { AdjustmentKind, PaymentMode } from '@/domain/entities';

const { ramesh, sunil, geeta, gurpreet, anil, murugan } = DEMO_FARMER_IDS;

const FARMERS = [
  { id: ramesh, name: 'Ramesh Yadav', village: 'Rampur', phone: '+919876543210' },
  { id: sunil, name: 'Sunil Jadhav', village: 'Wadgaon', phone: '+919876500011' },
  { id: geeta, name: 'गीता देवी', village: 'कोरेगाव' },
  { id: gurpreet, name: 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', village: 'Khanna', phone: '+919876500012' },
  { id: anil, name: 'Anil Kale', village: 'Wadgaon', phone: '+919876500013' },
  { id: murugan, name: 'முருகன்', village: 'Nimgaon', phone: '+919876500014' },
];

/** Adds the farmers of `DEMO_FARMER_IDS`, one for each state of an account. */
export function addDemoNamedAccounts({ ledger, today }: DemoContext): void {
  function addJob(farmerId: string, ageDays: number, kind: DemoImplementKind, quantity: number): void {
    saveDemoJob(ledger, { farmerId, date: addDays(today, -ageDays), kind, quantity });
  }
  function addPayment(farmerId: string, ageDays: number, mode: PaymentMode, amountPaise: number): void {
    saveRecord(ledger, 'payment', { farmerId, date: addDays(today, -ageDays), mode, amountPaise });
  }
  function addAdjustment(farmerId: string, ageDays: number, kind: AdjustmentKind, amountPaise: number): void {
    saveRecord(ledger, 'farmerAdjustment', { farmerId, date: addDays(today, -ageDays), kind, amountPaise });
  }

  for (const { id, ...farmer } of FARMERS) saveRecord(ledger, 'farmer', { ...farmer, archived: false }, id);

  addAdjustment(anil, 400, 'opening_due', 800_000);
  addJob(anil, 210, 'harvester', 4.75);
  addPayment(anil, 180, 'bank', 1_800_000);
  addAdjustment(anil, 180, 'discount', 45_000);

  addJob(sunil, 44, 'harvester', 6);
  addJob(sunil, 30, 'rotavator', 4.5);

  addJob(geeta, 12, 'plough', 6.5);

  addPayment(gurpreet, 5, 'upi', 500_000);

  addJob(ramesh, 16, 'thresher', 160);
  addJob(ramesh, 12, 'trolley', 3);
  addPayment(ramesh, 9, 'upi', 390_000);
  saveDemoJob(ledger, { id: DEMO_SESSION_ID, farmerId: ramesh, date: today, kind: 'rotavator', quantity: 2 });
  addPayment(ramesh, 0, 'cash', 100_000);
}
