import { and, gte, lt, lte, not, or, sql, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange, filterByValue } from '@/db/page';
import { accountEntries, farmerBalances, farmerSearchKeys } from '@/db/schema';
import {
  countMatches,
  hasNamePrefix,
  matchesRecord,
  parseSearchQuery,
  selectMatchingIds,
  selectNamePrefixIds,
} from '@/db/searchQuery';
import { getAgingRange, type AgingBucket } from '@/domain/aging';
import { addDays, toBusinessDate, toLocalDate } from '@/domain/dates';
import { FIRST_REMINDER_AGE_DAYS } from '@/domain/reminders';

export interface FarmerFilters {
  village?: string | null;
  /** True keeps only farmers with a positive balance. */
  owesOnly?: boolean;
  /** Keeps only farmers with an unpaid charge of this age. */
  agingBucket?: AgingBucket | null;
  /** True keeps only farmers whose promised date or first automatic reminder has arrived. */
  reminderDueOnly?: boolean;
  /** Defaults to false; `null` lists active and archived farmers together. */
  archived?: boolean | null;
}

const COMMON_MATCH_COUNT = 200;

const { farmerId, balancePaise, dueSinceDate, promisedAt } = farmerBalances;

/** The literal 0 lets SQLite use a partial index. */
const OWES = sql`${balancePaise} > 0`;

/** The charges are read only for a farmer whose oldest unpaid one is older than `bucket`. */
function hasUnpaidCharge(ledger: Ledger, bucket: AgingBucket): SQL | undefined {
  const range = getAgingRange(bucket, toBusinessDate(ledger.getNow()));
  const hasLaterCharge = sql`exists (select 1 from ${accountEntries}
    where ${accountEntries.farmerId} = ${farmerId} and unpaid_paise > 0
      and ${filterByRange(accountEntries.date, range)})`;
  return and(lte(dueSinceDate, range.to), or(gte(dueSinceDate, range.from), hasLaterCharge));
}

/** A promise before the oldest unpaid charge belongs to a debt that has since been paid. */
function hasDueReminder(ledger: Ledger): SQL | undefined {
  const today = toBusinessDate(ledger.getNow());
  const endOfToday = toLocalDate(addDays(today, 1)).toISOString();
  return and(
    OWES,
    lt(promisedAt, endOfToday),
    or(lte(dueSinceDate, addDays(today, -FIRST_REMINDER_AGE_DAYS)), gte(promisedAt, dueSinceDate)),
  );
}

/** Builds a condition on `farmerBalances`. */
export function buildFilterCondition(ledger: Ledger, filters: FarmerFilters): SQL | undefined {
  const { village, owesOnly, agingBucket, reminderDueOnly, archived = false } = filters;
  return and(
    filterByValue(farmerBalances.archived, archived),
    filterByValue(farmerBalances.villageKey, village),
    owesOnly ? OWES : undefined,
    reminderDueOnly ? hasDueReminder(ledger) : undefined,
    agingBucket ? hasUnpaidCharge(ledger, agingBucket) : undefined,
  );
}

/** A common query fills a page soonest by testing farmers in list order; a rare one, by looking up its matches. */
function chooseMatchCondition({ database }: Ledger, selectIds: (limit?: number) => SQL, isMatch: SQL): SQL {
  const isCommon = countMatches(database, selectIds(COMMON_MATCH_COUNT)) === COMMON_MATCH_COUNT;
  return isCommon ? isMatch : sql`${farmerId} in (${selectIds()})`;
}

/** Returns one condition per rank: names that start with `search`, then every other match. A blank one has one rank. */
export function listSearchRanks(ledger: Ledger, search: string | undefined): (SQL | undefined)[] {
  const queryKeys = parseSearchQuery(search);
  if (queryKeys.length === 0) return [undefined];
  const startsWithQuery = chooseMatchCondition(
    ledger,
    (limit) => selectNamePrefixIds(queryKeys, limit),
    hasNamePrefix(farmerId, queryKeys),
  );
  const containsQuery = chooseMatchCondition(
    ledger,
    (limit) => selectMatchingIds(farmerSearchKeys, queryKeys, limit),
    matchesRecord(farmerSearchKeys, farmerId, queryKeys),
  );
  return [startsWithQuery, and(containsQuery, not(startsWithQuery))];
}
