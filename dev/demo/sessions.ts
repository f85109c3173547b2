import type { Ledger } from '@/db/ledger';
import { saveRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { REGULAR_FARMER_IDS } from '@/dev/demo/farmers';
import { DEMO_PRICES, type DemoImplementKind } from '@/dev/demo/fleet';
import { DEMO_DRIVER_IDS, DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import type { Random } from '@/dev/demo/random';
import { addDays, toLocalDate, type BusinessDate } from '@/domain/dates';
import type { Unit, WorkSession } from '@/domain/entities';
import { deriveImplementId } from '@/domain/ids';
import { calculateSessionAmountPaise } from '@/domain/sessionAmount';

export interface DemoJob {
  id?: string;
  farmerId: string;
  date: BusinessDate;
  kind: DemoImplementKind;
  /** Minutes for an hourly implement. */
  quantity: number;
  note?: string;
}

interface Season {
  maxDailyJobCount: number;
  kinds: DemoImplementKind[];
}

const NOTES = [
  'Canal side field',
  'Sugarcane plot, second pass',
  'नदी के पास वाला खेत',
  'Stony soil',
  'कांद्याचे शेत',
  'Will pay after the soybean sale',
];
const MAHINDRA_KINDS: DemoImplementKind[] = ['cultivator', 'trolley', 'thresher', 'baler'];

function getSeason(date: BusinessDate): Season {
  const month = toLocalDate(date).getMonth() + 1;
  // Rabi harvest, kharif land preparation, monsoon, then kharif harvest with rabi sowing.
  if (month === 3 || month === 4)
    return { maxDailyJobCount: 3, kinds: ['harvester', 'thresher', 'baler', 'trolley'] };
  if (month === 5 || month === 6)
    return { maxDailyJobCount: 3, kinds: ['plough', 'cultivator', 'rotavator', 'laser_leveler'] };
  if (month >= 7 && month <= 9) return { maxDailyJobCount: 1, kinds: ['trolley', 'cultivator'] };
  if (month === 10 || month === 11)
    return { maxDailyJobCount: 4, kinds: ['rotavator', 'rotavator', 'thresher', 'harvester', 'cultivator'] };
  return { maxDailyJobCount: 2, kinds: ['trolley', 'trolley', 'rotavator', 'laser_leveler'] };
}

function pickQuantity(random: Random, unit: Unit): number {
  if (unit === 'hour') return random.pickInteger(6, 20) * 15;
  if (unit === 'bale') return random.pickInteger(8, 24) * 5;
  if (unit === 'trip') return random.pickInteger(2, 8);
  return random.pickInteger(2, 10) / 2;
}

export function saveDemoJob(ledger: Ledger, { id, kind, quantity, ...job }: DemoJob): WorkSession {
  const { unit, ratePaise } = DEMO_PRICES[kind];
  const work = {
    unit,
    ratePaise,
    quantity: unit === 'hour' ? null : String(quantity),
    durationMinutes: unit === 'hour' ? quantity : null,
  };
  const crew = MAHINDRA_KINDS.includes(kind)
    ? { tractorId: DEMO_TRACTOR_IDS.mahindra, driverId: DEMO_DRIVER_IDS.balu }
    : { tractorId: DEMO_TRACTOR_IDS.swaraj, driverId: DEMO_DRIVER_IDS.santosh };
  const amountPaise = calculateSessionAmountPaise(work);
  return saveRecord(
    ledger,
    'workSession',
    { ...job, ...work, ...crew, amountPaise, implementId: deriveImplementId(kind), source: 'manual' },
    id,
  );
}

/** A third of the jobs are paid on the same day. Most others are paid within three months, and a few only in part. */
function addPayment({ ledger, random, today }: DemoContext, session: WorkSession): void {
  const isPaidSameDay = random.pickBoolean(0.35);
  const date = isPaidSameDay ? session.date : addDays(session.date, random.pickInteger(3, 80));
  if (date > today) return;

  const partialAmountPaise = Math.ceil(session.amountPaise / 100_000) * 50_000;
  saveRecord(ledger, 'payment', {
    farmerId: session.farmerId,
    date,
    amountPaise: random.pickBoolean(0.04) ? partialAmountPaise : session.amountPaise,
    mode: random.pickItem(['cash', 'cash', 'cash', 'upi', 'upi', 'bank'] as const),
    sessionId: isPaidSameDay ? session.id : null,
  });
}

export function addDemoSessions(context: DemoContext): void {
  const { ledger, random, firstDate, today } = context;
  for (let date = firstDate; date < today; date = addDays(date, 1)) {
    const season = getSeason(date);
    const jobCount = random.pickInteger(0, season.maxDailyJobCount);
    for (let jobIndex = 0; jobIndex < jobCount; jobIndex += 1) {
      const kind = random.pickItem(season.kinds);
      const session = saveDemoJob(ledger, {
        farmerId: random.pickItem(REGULAR_FARMER_IDS),
        date,
        kind,
        quantity: pickQuantity(random, DEMO_PRICES[kind].unit),
        note: random.pickBoolean(0.12) ? random.pickItem(NOTES) : undefined,
      });
      addPayment(context, session);
    }
  }
}
