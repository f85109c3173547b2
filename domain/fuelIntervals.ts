import Big from 'big.js';

import type { FuelFill } from './entities';
import { sumPaise } from './money';

export type IntervalFill = Pick<
  FuelFill,
  | 'id'
  | 'date'
  | 'createdAt'
  | 'litres'
  | 'totalPaise'
  | 'hourMeter'
  | 'fullTank'
  | 'isAfterMissedFill'
  | 'isNewMeter'
>;

/** Every status other than `measured` is a reason why the interval has no consumption figure. */
export type FuelIntervalStatus = 'measured' | 'missed_fill' | 'broken_meter' | 'out_of_order';

/** The span from one full tank to the next. */
export interface FuelInterval {
  fromFillId: string;
  fromDate: string;
  toFillId: string;
  toDate: string;
  toCreatedAt: string;
  status: FuelIntervalStatus;
  litres: number;
  costPaise: number;
  /** `null` unless `status` is `measured`. */
  litresPerHour: number | null;
}

type Measurement = Pick<FuelInterval, 'status' | 'litresPerHour'>;

function measureConsumption(openingFill: IntervalFill, refills: IntervalFill[], litres: Big): Measurement {
  if (refills.some((fill) => fill.isAfterMissedFill)) {
    return { status: 'missed_fill', litresPerHour: null };
  }
  let hours = new Big(0);
  let previousReading = openingFill.hourMeter;
  for (const fill of refills) {
    if (previousReading === null || fill.hourMeter === null) {
      return { status: 'broken_meter', litresPerHour: null };
    }
    const elapsedHours = new Big(fill.hourMeter).minus(fill.isNewMeter ? 0 : previousReading);
    if (elapsedHours.lte(0)) {
      // A new meter that reads 0 has recorded none of the hours since the previous fill.
      return { status: fill.isNewMeter ? 'broken_meter' : 'out_of_order', litresPerHour: null };
    }
    hours = hours.plus(elapsedHours);
    previousReading = fill.hourMeter;
  }
  return { status: 'measured', litresPerHour: litres.div(hours).toNumber() };
}

function buildInterval(
  openingFill: IntervalFill,
  partialFills: IntervalFill[],
  closingFill: IntervalFill,
): FuelInterval {
  const refills = [...partialFills, closingFill];
  const litres = refills.reduce((sum, fill) => sum.plus(fill.litres), new Big(0));
  return {
    fromFillId: openingFill.id,
    fromDate: openingFill.date,
    toFillId: closingFill.id,
    toDate: closingFill.date,
    toCreatedAt: closingFill.createdAt,
    litres: litres.toNumber(),
    costPaise: sumPaise(refills.map((fill) => fill.totalPaise)),
    ...measureConsumption(openingFill, refills, litres),
  };
}

/** `fills` belong to one tractor and are in entry order. Fills before the first full tank are ignored. */
export function buildFuelIntervals(fills: IntervalFill[]): FuelInterval[] {
  const intervals: FuelInterval[] = [];
  let openingFill: IntervalFill | undefined;
  let partialFills: IntervalFill[] = [];
  for (const fill of fills) {
    if (!fill.fullTank) {
      partialFills.push(fill);
      continue;
    }
    if (openingFill) {
      intervals.push(buildInterval(openingFill, partialFills, fill));
    }
    openingFill = fill;
    partialFills = [];
  }
  return intervals;
}
