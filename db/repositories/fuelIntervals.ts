import { and, count, eq, gte, isNotNull } from 'drizzle-orm';

import { NEWEST_INTERVAL_FIRST } from '@/db/caches/fuelIntervals';
import type { Ledger } from '@/db/ledger';
import { fuelIntervals } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import type { AssessedFuelInterval } from '@/domain/fuelAlerts';

/** Returns the tractor's latest `limit` measured intervals, oldest first. */
export function listMeasuredIntervals(
  ledger: Ledger,
  tractorId: string,
  limit: number,
): AssessedFuelInterval[] {
  return ledger.database
    .select()
    .from(fuelIntervals)
    .where(and(eq(fuelIntervals.tractorId, tractorId), isNotNull(fuelIntervals.litresPerHour)))
    .orderBy(...NEWEST_INTERVAL_FIRST)
    .limit(limit)
    .all()
    .reverse();
}

/** Counts the measured intervals that ended on or after `fromDate`. A dismissed alert still counts. */
export function countFuelIntervals(
  ledger: Ledger,
  fromDate: string,
): { fuelIntervalCount: number; alertIntervalCount: number } {
  const counts = ledger.database
    .select({ fuelIntervalCount: count(), alertIntervalCount: sumIntegers(fuelIntervals.isAlert) })
    .from(fuelIntervals)
    .where(and(eq(fuelIntervals.status, 'measured'), gte(fuelIntervals.toDate, fromDate)))
    .get();
  return counts ?? { fuelIntervalCount: 0, alertIntervalCount: 0 };
}
