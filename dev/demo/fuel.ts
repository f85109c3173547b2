import { and, eq, lt } from 'drizzle-orm';

import { saveRecord } from '@/db/records';
import { listActiveTractors } from '@/db/repositories/tractors';
import { workSessions } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import type { DemoContext } from '@/dev/demo/context';
import { DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import { addMonths, type BusinessDate } from '@/domain/dates';
import type { Tractor } from '@/domain/entities';
import { calculateAmountPaise } from '@/domain/money';

const BILLED_PAISE_PER_ENGINE_HOUR = 120_000;
const MIN_HOURS_PER_TANK = 8;
const MAX_HOURS_PER_TANK = 12;
const ALERT_INTERVAL = { hours: 10, litres: 60 };

/** Estimates engine hours from the value of each day's work, and refills once most of a tank is used. */
function planRefills(
  { ledger, random, today }: DemoContext,
  tractorId: string,
): { date: BusinessDate; hours: number; litres: number }[] {
  const workDays = ledger.database
    .select({ date: workSessions.date, billedPaise: sumIntegers(workSessions.amountPaise) })
    .from(workSessions)
    .where(and(eq(workSessions.tractorId, tractorId), lt(workSessions.date, today)))
    .groupBy(workSessions.date)
    .orderBy(workSessions.date)
    .all();

  const refills = [];
  let hours = 0;
  for (const { date, billedPaise } of workDays) {
    hours = Math.min(MAX_HOURS_PER_TANK, hours + Math.ceil(billedPaise / BILLED_PAISE_PER_ENGINE_HOUR));
    if (hours >= MIN_HOURS_PER_TANK) {
      refills.push({ date, hours, litres: Math.round((hours * random.pickInteger(37, 43)) / 10) });
      hours = 0;
    }
  }
  return refills;
}

/** The Swaraj's latest interval opens an alert. */
function addTractorFills(context: DemoContext, tractor: Tractor): void {
  const refills = planRefills(context, tractor.id);
  let hourMeter = Number(tractor.initialHourMeter);
  for (const refill of refills) {
    const isAlert = tractor.id === DEMO_TRACTOR_IDS.swaraj && refill === refills.at(-1);
    const { hours, litres } = isAlert ? ALERT_INTERVAL : refill;
    const pricePerLitrePaise = refill.date < addMonths(context.today, -5) ? 9_050 : 9_200;
    hourMeter += hours;
    saveRecord(context.ledger, 'fuelFill', {
      tractorId: tractor.id,
      date: refill.date,
      litres: String(litres),
      pricePerLitrePaise,
      totalPaise: calculateAmountPaise(String(litres), pricePerLitrePaise),
      hourMeter: String(hourMeter),
      fullTank: true,
      isAfterMissedFill: false,
      isNewMeter: false,
    });
  }
}

export function addDemoFuel(context: DemoContext): void {
  for (const tractor of listActiveTractors(context.ledger)) addTractorFills(context, tractor);
}
