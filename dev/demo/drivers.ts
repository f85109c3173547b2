import { saveRecord } from '@/db/records';
import { saveSettlement } from '@/db/repositories/settlements';
import { postWages } from '@/db/repositories/wages';
import { listSessions } from '@/db/repositories/sessions';
import { UNLIMITED } from '@/db/page';
import type { DemoContext } from '@/dev/demo/context';
import { REGULAR_FARMER_IDS } from '@/dev/demo/farmers';
import { DEMO_DRIVER_IDS, DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import { groupItems, removeDuplicates } from '@/domain/collections';
import { addDays, getMonthRange } from '@/domain/dates';
import type { WorkSession } from '@/domain/entities';

const DRIVERS = [
  { id: DEMO_DRIVER_IDS.santosh, name: 'Santosh More', phone: '+919822001101', dailyWagePaise: 50_000 },
  { id: DEMO_DRIVER_IDS.balu, name: 'बाळू शिंदे', phone: '+919822001102', dailyWagePaise: 45_000 },
];

/** The days before today whose wages are posted by the recent shifts instead. */
const RECENT_DAY_COUNT = 3;

/** Posts a wage for each day with a session, and pays each month's wages in full. */
function addPaidWages(
  { ledger, today }: DemoContext,
  driver: (typeof DRIVERS)[number],
  sessions: WorkSession[],
): void {
  const lastDate = addDays(today, -RECENT_DAY_COUNT - 1);
  const workDates = sessions
    .filter(({ driverId, date }) => driverId === driver.id && date <= lastDate)
    .map(({ date }) => date);
  for (const [monthEnd, dates] of groupItems(removeDuplicates(workDates), (date) => getMonthRange(date).to)) {
    postWages(ledger, { driverId: driver.id, dates, amountPaise: driver.dailyWagePaise });
    saveRecord(ledger, 'driverEntry', {
      driverId: driver.id,
      kind: 'payout',
      date: monthEnd < lastDate ? monthEnd : lastDate,
      amountPaise: dates.length * driver.dailyWagePaise,
    });
  }
}

/** Leaves the owner owing Santosh ₹300, and Balu owing an advance of ₹1,000. */
function addRecentShifts({ ledger, today }: DemoContext, farmerId: string): void {
  const shift = { driverId: DEMO_DRIVER_IDS.santosh, tractorId: DEMO_TRACTOR_IDS.swaraj };
  saveSettlement(
    ledger,
    {
      ...shift,
      date: addDays(today, -RECENT_DAY_COUNT),
      cashCollectedPaise: 200_000,
      collections: [{ id: ledger.createId(), farmerId, amountPaise: 150_000 }],
      expenses: [{ id: ledger.createId(), category: 'service', label: 'Puncture', amountPaise: 30_000 }],
      cashHandedOverPaise: 120_000,
      wagePaise: 50_000,
    },
    deriveDemoId('settlement'),
  );
  saveSettlement(ledger, {
    ...shift,
    date: addDays(today, -1),
    cashCollectedPaise: 50_000,
    collections: [],
    expenses: [{ id: ledger.createId(), category: 'spares', label: 'Fan belt', amountPaise: 80_000 }],
    cashHandedOverPaise: 0,
    wagePaise: null,
  });
  saveRecord(ledger, 'driverEntry', {
    driverId: DEMO_DRIVER_IDS.balu,
    kind: 'payout',
    date: addDays(today, -2),
    amountPaise: 100_000,
    note: 'उचल',
  });
}

export function addDemoDrivers(context: DemoContext): void {
  const { ledger, random } = context;
  const sessions = listSessions(ledger, { limit: UNLIMITED }).items;
  for (const driver of DRIVERS) {
    saveRecord(ledger, 'driver', { ...driver, archived: false }, driver.id);
    addPaidWages(context, driver, sessions);
  }
  saveRecord(ledger, 'driver', { name: 'Imran Shaikh', archived: true }, deriveDemoId('formerDriver'));

  const unpaidSessions = sessions.filter(
    ({ farmerId, unpaidPaise }) => unpaidPaise >= 150_000 && REGULAR_FARMER_IDS.includes(farmerId),
  );
  addRecentShifts(context, random.pickItem(unpaidSessions).farmerId);
}
