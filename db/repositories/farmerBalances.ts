import { and, count, eq, getTableColumns, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import {
  buildKeyset,
  buildPage,
  filterByRange,
  filterByValue,
  type Cursor,
  type Page,
  type PageRequest,
} from '@/db/page';
import { accountEntries, farmerBalances, farmers, farmerSearchKeys } from '@/db/schema';
import { parseSearchQuery, selectMatchingIds, selectNamePrefixIds } from '@/db/searchQuery';
import { isInJsonArray, memoizePerDatabase, sumIntegers } from '@/db/statements';
import { ALL_TIME, getAgingRange, type AgingBucket } from '@/domain/aging';
import type { AccountSummary } from '@/domain/allocation';
import { addDays, toBusinessDate, toLocalDate, type BusinessDate } from '@/domain/dates';
import type { Farmer } from '@/domain/entities';
import { FIRST_REMINDER_AGE_DAYS } from '@/domain/reminders';

/** `deleted` is true for a farmer who was deleted on one phone and billed on another. */
export interface FarmerBalance extends Farmer, AccountSummary {
  entryCount: number;
  lastEntryDate: BusinessDate | null;
}

export const FARMER_SORTS = ['balance', 'name', 'recent', 'oldestDue', 'village', 'latestPromise'] as const;
export type FarmerSort = (typeof FARMER_SORTS)[number];

export interface FarmerFilters {
  search?: string;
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

export interface FarmerCounts {
  farmerCount: number;
  owingCount: number;
  outstandingPaise: number;
}

const { farmerId, sortName, lastActivityAt, ...summaryColumns } = getTableColumns(farmerBalances);
const { balancePaise, oldestUnpaidDate } = summaryColumns;
const BALANCE_COLUMNS = { ...getTableColumns(farmers), ...summaryColumns };

const dueSinceDate = sql`coalesce(${oldestUnpaidDate}, ${ALL_TIME.to})`;

const SORT_KEYS: Record<FarmerSort, { columns: SQLWrapper[]; direction: 'asc' | 'desc' }> = {
  balance: { columns: [balancePaise, lastActivityAt, farmerId], direction: 'desc' },
  name: { columns: [sortName, farmerId], direction: 'asc' },
  recent: { columns: [lastActivityAt, farmerId], direction: 'desc' },
  oldestDue: { columns: [dueSinceDate, farmerId], direction: 'asc' },
  village: {
    columns: [
      sql`(${farmers.village} is null)`,
      sql`coalesce(${farmers.village}, '')`,
      dueSinceDate,
      farmerId,
    ],
    direction: 'asc',
  },
  latestPromise: {
    columns: [sql`coalesce(${farmers.reminderAt}, '')`, balancePaise, farmerId],
    direction: 'desc',
  },
};

function hasUnpaidCharge(ledger: Ledger, bucket: AgingBucket): SQL {
  const range = getAgingRange(bucket, toBusinessDate(ledger.getNow()));
  return sql`${farmerId} in (select farmer_id from ${accountEntries}
    where unpaid_paise > 0 and ${filterByRange(accountEntries.date, range)})`;
}

/** A `reminderAt` before the oldest unpaid charge belongs to a debt that has since been paid. */
function hasDueReminder(ledger: Ledger): SQL {
  const today = toBusinessDate(ledger.getNow());
  const endOfToday = toLocalDate(addDays(today, 1)).toISOString();
  const promisedTime = sql`coalesce(julianday(${farmers.reminderAt}), 0)`;
  return sql`${balancePaise} > 0 and ${promisedTime} < julianday(${endOfToday})
    and (${oldestUnpaidDate} <= ${addDays(today, -FIRST_REMINDER_AGE_DAYS)}
      or ${promisedTime} >= julianday(${oldestUnpaidDate}))`;
}

function buildFilterCondition(ledger: Ledger, filters: FarmerFilters): SQL | undefined {
  const { search, village, owesOnly, agingBucket, reminderDueOnly, archived = false } = filters;
  const queryKeys = parseSearchQuery(search);
  return and(
    filterByValue(farmers.archived, archived),
    filterByValue(farmers.village, village),
    owesOnly ? gt(balancePaise, 0) : undefined,
    reminderDueOnly ? hasDueReminder(ledger) : undefined,
    agingBucket ? hasUnpaidCharge(ledger, agingBucket) : undefined,
    queryKeys.length > 0
      ? sql`${farmerId} in (${selectMatchingIds(farmerSearchKeys, queryKeys)})`
      : undefined,
  );
}

/** In a search, names that start with the query sort before every other match. */
function listSortColumns(sort: FarmerSort, search: string | undefined): SQLWrapper[] {
  const { columns, direction } = SORT_KEYS[sort];
  const queryKeys = parseSearchQuery(search);
  if (queryKeys.length === 0) return columns;
  const operator = direction === 'desc' ? sql`in` : sql`not in`;
  return [sql`(${farmerId} ${operator} (${selectNamePrefixIds(queryKeys)}))`, ...columns];
}

export function listFarmerBalances(
  ledger: Ledger,
  request: FarmerFilters & PageRequest & { sort?: FarmerSort } = {},
): Page<FarmerBalance> {
  const { sort = 'balance', search } = request;
  const sortColumns = listSortColumns(sort, search);
  const keyset = buildKeyset(sortColumns, SORT_KEYS[sort].direction, request);
  // CROSS JOIN keeps `farmerBalances` as the outer table, so that its index supplies the order.
  const rows = ledger.database
    .select({ ...BALANCE_COLUMNS, cursorJson: sql<string>`json_array${sortColumns}` })
    .from(farmerBalances)
    .crossJoin(farmers)
    .where(and(eq(farmers.id, farmerId), buildFilterCondition(ledger, request), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit)
    .all();
  return buildPage(rows, keyset, (row) => JSON.parse(row.cursorJson) as Cursor);
}

export function countFarmers(ledger: Ledger, filters: FarmerFilters = {}): FarmerCounts {
  const owes = gt(balancePaise, 0);
  const counts = ledger.database
    .select({
      farmerCount: count(),
      owingCount: sumIntegers(owes),
      outstandingPaise: sumIntegers(balancePaise, owes),
    })
    .from(farmerBalances)
    .innerJoin(farmers, eq(farmers.id, farmerId))
    .where(buildFilterCondition(ledger, filters))
    .get();
  return counts ?? { farmerCount: 0, owingCount: 0, outstandingPaise: 0 };
}

const getSelectStatement = memoizePerDatabase((database) =>
  database
    .select(BALANCE_COLUMNS)
    .from(farmerBalances)
    .innerJoin(farmers, eq(farmers.id, farmerId))
    .where(isInJsonArray(farmerId, sql.placeholder('ids')))
    .prepare(),
);

/** Returns the listed farmers among `farmerIds`, in that order. */
export function findFarmerBalances(ledger: Ledger, farmerIds: readonly string[]): FarmerBalance[] {
  const rows = getSelectStatement(ledger.database).all({ ids: JSON.stringify(farmerIds) });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return farmerIds.flatMap((id) => rowsById.get(id) ?? []);
}

export function findFarmerBalance(ledger: Ledger, id: string): FarmerBalance | null {
  return findFarmerBalances(ledger, [id])[0] ?? null;
}

export function listRecentFarmers(ledger: Ledger, limit: number): FarmerBalance[] {
  return listFarmerBalances(ledger, { sort: 'recent', limit }).items;
}
