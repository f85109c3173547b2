import { and, asc, between, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteSelect } from 'drizzle-orm/sqlite-core';

import { type ColumnSelection, type DecodedRow, decodeRows } from '@/db/decodeRows';
import type { DateRange } from '@/domain/dates';

export const DEFAULT_PAGE_SIZE = 50;
/** A `limit` that returns every row as one page. */
export const UNLIMITED = 1_000_000_000;

/** The sort key of the last row of a page. */
export type Cursor = readonly (string | number)[];

export interface PageRequest {
  /** The previous page's `nextCursor`; absent or `null` for the first page. */
  cursor?: Cursor | null;
  limit?: number;
}

export interface Page<Item, PageCursor = Cursor> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: PageCursor | null;
}

type EntryKeyField = 'date' | 'createdAt' | 'id';

interface Keyset {
  /** Selects the rows after the cursor. */
  condition: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page size; the extra row shows that another page exists. */
  rowLimit: number;
}

/** Builds the clauses of a keyset-paged query. `columns` together must be unique and not NULL. */
export function buildKeyset(
  columns: SQLWrapper[],
  direction: 'asc' | 'desc',
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
): Keyset {
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return {
    condition: cursor ? sql`${columns} ${operator} ${cursor}` : undefined,
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    rowLimit: limit + 1,
  };
}

export function buildPage<Item>(rows: Item[], keyset: Keyset, getCursor: (item: Item) => Cursor): Page<Item> {
  const items = rows.slice(0, keyset.rowLimit - 1);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > items.length ? getCursor(lastItem) : null };
}

/** Entries order by date, then `createdAt`, then id. Given a table it returns the columns; given a row, its cursor. */
export function getEntryKey<Entry extends Record<EntryKeyField, unknown>>(
  entry: Entry,
): Entry[EntryKeyField][] {
  return [entry.date, entry.createdAt, entry.id];
}

/** Reads one page of `query`, newest entry first. `selection` must be that of `query`. */
export function readEntryPage<Selection extends ColumnSelection & Record<EntryKeyField, SQLiteColumn>>(
  query: SQLiteSelect<string, 'sync'>,
  selection: Selection,
  condition: SQL | undefined,
  request: PageRequest,
): Page<DecodedRow<Selection>> {
  const keyset = buildKeyset(getEntryKey(selection), 'desc', request);
  const valueLists = query
    .where(and(condition, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit)
    .values();
  return buildPage(decodeRows(selection, valueLists), keyset, (row) => getEntryKey(row) as Cursor);
}

/** An optional filter: an absent or `null` value adds no condition. */
export function filterByValue(
  column: SQLiteColumn,
  value: string | boolean | null | undefined,
): SQL | undefined {
  return value === null || value === undefined ? undefined : eq(column, value);
}

export function filterByRange(column: SQLiteColumn, range: DateRange | null | undefined): SQL | undefined {
  return range ? between(column, range.from, range.to) : undefined;
}
