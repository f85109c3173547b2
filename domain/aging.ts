import { addDays, type BusinessDate, type DateRange } from './dates';

export const AGING_BUCKETS = ['0-30', '31-60', '61-90', '90+'] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];

/** Contains every valid business date. */
export const ALL_TIME: DateRange = { from: '0000-01-01', to: '9999-12-31' };

/** Returns the charge dates that are in `bucket` on `today`. A future charge is in the first bucket. */
export function getAgingRange(bucket: AgingBucket, today: BusinessDate): DateRange {
  switch (bucket) {
    case '0-30':
      return { from: addDays(today, -30), to: ALL_TIME.to };
    case '31-60':
      return { from: addDays(today, -60), to: addDays(today, -31) };
    case '61-90':
      return { from: addDays(today, -90), to: addDays(today, -61) };
    case '90+':
      return { from: ALL_TIME.from, to: addDays(today, -91) };
  }
}

/** `31–60`, with an en dash. */
export function formatAgingBucket(bucket: AgingBucket): string {
  return bucket.replace('-', '–');
}
