import type { FuelInterval } from './fuelIntervals';

export const BASELINE_INTERVAL_COUNT = 5;
const ALERT_FACTOR = 1.25;
/** Absorbs floating-point error, so that consumption exactly at the threshold is never an alert. */
const COMPARISON_TOLERANCE = 1e-9;

export interface AssessedFuelInterval extends FuelInterval {
  /** The median of the earlier measured intervals, or `null` when there is none. */
  baselineLitresPerHour: number | null;
  /** The `fromDate` of the oldest interval in the baseline. */
  baselineFromDate: string | null;
  isAlert: boolean;
}

export interface ExcessConsumption {
  extraPercent: number;
  extraLitres: number;
  extraPaise: number;
}

function calculateMedian(values: number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lowerMiddle = sortedValues[Math.floor((values.length - 1) / 2)];
  const upperMiddle = sortedValues[Math.floor(values.length / 2)];
  return lowerMiddle === undefined || upperMiddle === undefined ? null : (lowerMiddle + upperMiddle) / 2;
}

export function calculateAlertThreshold(baselineLitresPerHour: number): number {
  return baselineLitresPerHour * ALERT_FACTOR;
}

function assessInterval(interval: FuelInterval, baselineIntervals: FuelInterval[]): AssessedFuelInterval {
  const baseline = calculateMedian(baselineIntervals.flatMap(({ litresPerHour }) => litresPerHour ?? []));
  return {
    ...interval,
    baselineLitresPerHour: baseline,
    baselineFromDate: baselineIntervals[0]?.fromDate ?? null,
    isAlert:
      baseline !== null &&
      interval.litresPerHour !== null &&
      interval.litresPerHour > calculateAlertThreshold(baseline) + COMPARISON_TOLERANCE,
  };
}

/**
 * Compares each of `intervals` with its baseline. `earlierIntervals` are the measured intervals that precede
 * them, for a caller that resumes in the middle of a tractor's history. Both lists are oldest first.
 */
export function assessFuelIntervals(
  intervals: FuelInterval[],
  earlierIntervals: FuelInterval[] = [],
): AssessedFuelInterval[] {
  const measuredIntervals = [...earlierIntervals];
  const assessedIntervals: AssessedFuelInterval[] = [];
  for (const interval of intervals) {
    assessedIntervals.push(assessInterval(interval, measuredIntervals.slice(-BASELINE_INTERVAL_COUNT)));
    if (interval.status === 'measured') {
      measuredIntervals.push(interval);
    }
  }
  return assessedIntervals;
}

/** Prices the litres above the baseline at the interval's average price. */
export function calculateExcessConsumption(interval: {
  litres: number;
  costPaise: number;
  litresPerHour: number;
  baselineLitresPerHour: number;
}): ExcessConsumption {
  const extraLitresPerHour = interval.litresPerHour - interval.baselineLitresPerHour;
  return {
    extraPercent: Math.round((100 * extraLitresPerHour) / interval.baselineLitresPerHour),
    extraLitres: (interval.litres * extraLitresPerHour) / interval.litresPerHour,
    extraPaise: Math.round((interval.costPaise * extraLitresPerHour) / interval.litresPerHour),
  };
}
