import { AGING_BUCKETS, getAgingRange } from './aging';
import { addDays } from './dates';

const TODAY = '2026-06-15';

it.each([
  [-1, '0-30'],
  [0, '0-30'],
  [30, '0-30'],
  [31, '31-60'],
  [60, '31-60'],
  [61, '61-90'],
  [90, '61-90'],
  [91, '90+'],
])('puts a charge of age %i days in bucket %s only', (ageDays, expected) => {
  const chargeDate = addDays(TODAY, -ageDays);

  const buckets = AGING_BUCKETS.filter((bucket) => {
    const { from, to } = getAgingRange(bucket, TODAY);
    return chargeDate >= from && chargeDate <= to;
  });

  expect(buckets).toEqual([expected]);
});
