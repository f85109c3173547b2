import { and, between, countDistinct, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { sumFarmerDues } from '@/db/repositories/farmerTotals';
import { accountEntries, dailyTotals, farmerBalances, farmers } from '@/db/schema';
import { memoizePerDatabase, sumIntegers } from '@/db/statements';
import { AGING_BUCKETS, ALL_TIME, getAgingRange, type AgingBucket } from '@/domain/aging';
import { toBusinessDate, type DateRange } from '@/domain/dates';

export interface Dues {
  outstandingPaise: number;
  farmerCount: number;
}

export interface AgingBucketDues extends Dues {
  bucket: AgingBucket;
}

const getStatements = memoizePerDatabase((database) => {
  const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
  return {
    sumUnpaid: database
      .select({ paise: sumIntegers(dailyTotals.unpaidPaise) })
      .from(dailyTotals)
      .where(between(dailyTotals.date, from, to))
      .prepare(),
    // The literal 0 lets SQLite use the partial index of unpaid charges, and the unary plus excludes the date's.
    countOwingInRange: database
      .select({ count: countDistinct(accountEntries.farmerId) })
      .from(accountEntries)
      .where(and(sql`${accountEntries.unpaidPaise} > 0`, between(sql`+${accountEntries.date}`, from, to)))
      .prepare(),
  };
});

/** Sums the unpaid remainders of the charges dated in `range`. */
export function sumUnpaidPaise(ledger: Ledger, range: DateRange): number {
  return getStatements(ledger.database).sumUnpaid.get({ ...range })?.paise ?? 0;
}

/** Equals the sum of positive balances: an advance hides no other farmer's debt. Archived farmers count. */
export function loadOutstandingDues(ledger: Ledger): Dues {
  return {
    outstandingPaise: sumUnpaidPaise(ledger, ALL_TIME),
    farmerCount: sumFarmerDues(ledger, { archived: null }).farmerCount,
  };
}

/** Splits today's outstanding dues by the age of each charge. A farmer can count in several buckets. */
export function loadAgingBuckets(ledger: Ledger): AgingBucketDues[] {
  const today = toBusinessDate(ledger.getNow());
  return AGING_BUCKETS.map((bucket) => {
    const range = getAgingRange(bucket, today);
    return {
      bucket,
      outstandingPaise: sumUnpaidPaise(ledger, range),
      farmerCount: getStatements(ledger.database).countOwingInRange.get({ ...range })?.count ?? 0,
    };
  });
}

/** Sums the positive balances of farmers who cannot be called or messaged. */
export function sumDuesWithoutPhone({ database }: Ledger): number {
  const row = database
    .select({ paise: sumIntegers(farmerBalances.balancePaise) })
    .from(farmerBalances)
    .innerJoin(farmers, eq(farmers.id, farmerBalances.farmerId))
    .where(and(gt(farmerBalances.balancePaise, 0), isNull(farmers.phone)))
    .get();
  return row?.paise ?? 0;
}
