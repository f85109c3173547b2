import { and, eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';

import { decodeRows } from '@/db/decodeRows';
import type { Ledger } from '@/db/ledger';
import { buildKeyset, buildPage, type Cursor, type Page, type PageRequest } from '@/db/page';
import { buildFilterCondition, type FarmerFilters, listSearchRanks } from '@/db/repositories/farmerFilters';
import { farmerBalances, farmers } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase } from '@/db/statements';
import type { AccountSummary } from '@/domain/allocation';
import type { BusinessDate } from '@/domain/dates';
import type { Farmer } from '@/domain/entities';

/** `deleted` is true for a farmer who was deleted on one phone and billed on another. */
export interface FarmerBalance
  extends Omit<Farmer, 'createdAt' | 'updatedAt' | 'version' | 'syncState'>, AccountSummary {
  entryCount: number;
  lastEntryDate: BusinessDate | null;
}

export type FarmerSort = 'balance' | 'name' | 'recent' | 'oldestDue' | 'village' | 'latestPromise';

const {
  farmerId,
  sortName,
  lastActivityAt,
  archived,
  villageKey,
  dueSinceDate,
  promisedAt,
  ...summaryColumns
} = getTableColumns(farmerBalances);
const { balancePaise } = summaryColumns;
const { createdAt, updatedAt, version, syncState, ...farmerColumns } = getTableColumns(farmers);
const BALANCE_COLUMNS = { ...farmerColumns, ...summaryColumns };

/** Each order has an index of the same columns. */
const SORT_KEYS: Record<FarmerSort, { columns: SQLWrapper[]; direction: 'asc' | 'desc' }> = {
  balance: { columns: [balancePaise, lastActivityAt, farmerId], direction: 'desc' },
  name: { columns: [sortName, farmerId], direction: 'asc' },
  recent: { columns: [lastActivityAt, farmerId], direction: 'desc' },
  oldestDue: { columns: [dueSinceDate, farmerId], direction: 'asc' },
  village: { columns: [villageKey, dueSinceDate, farmerId], direction: 'asc' },
  latestPromise: { columns: [promisedAt, balancePaise, farmerId], direction: 'desc' },
};

export interface FarmerListRequest extends FarmerFilters, PageRequest {
  search?: string;
  sort?: FarmerSort;
}

/** The cursor is a search rank followed by the sort key. A page that exhausts one rank continues with the next. */
export function listFarmerBalances(ledger: Ledger, request: FarmerListRequest = {}): Page<FarmerBalance> {
  const { sort = 'balance', search, cursor, limit } = request;
  const { columns, direction } = SORT_KEYS[sort];
  const firstRank = Number(cursor?.[0] ?? 0);
  const keyset = buildKeyset(columns, direction, { cursor: cursor?.slice(1), limit });
  const filterCondition = buildFilterCondition(ledger, request);

  let valueLists: unknown[][] = [];
  for (const [rank, hasRank] of listSearchRanks(ledger, search).entries()) {
    if (rank < firstRank || valueLists.length === keyset.rowLimit) continue;
    const isAfterCursor = rank === firstRank ? keyset.condition : undefined;
    // CROSS JOIN keeps `farmerBalances` as the outer table, so that its index supplies the order.
    const query = ledger.database
      .select({ ...BALANCE_COLUMNS, cursorJson: sql`json_array${[rank, ...columns]}` })
      .from(farmerBalances)
      .crossJoin(farmers)
      .where(and(eq(farmers.id, farmerId), filterCondition, hasRank, isAfterCursor))
      .orderBy(...keyset.orderBy)
      .limit(keyset.rowLimit - valueLists.length);
    valueLists = valueLists.concat(query.values());
  }
  const page = buildPage(valueLists, keyset, (values) => JSON.parse(String(values.at(-1))) as Cursor);
  return { ...page, items: decodeRows(BALANCE_COLUMNS, page.items) };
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
  const valueLists = getSelectStatement(ledger.database).values({ ids: JSON.stringify(farmerIds) });
  const rowsById = new Map(decodeRows(BALANCE_COLUMNS, valueLists).map((row) => [row.id, row]));
  return farmerIds.flatMap((id) => rowsById.get(id) ?? []);
}

export function findFarmerBalance(ledger: Ledger, id: string): FarmerBalance | null {
  return findFarmerBalances(ledger, [id])[0] ?? null;
}

export function listRecentFarmers(ledger: Ledger, limit: number): FarmerBalance[] {
  return listFarmerBalances(ledger, { sort: 'recent', limit }).items;
}
