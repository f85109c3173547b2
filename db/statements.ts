import { getTableColumns, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

/** Returns a getter that calls `create` once per database and `key`, to prepare a hot statement once. */
export function memoizePerDatabase<Value, Key = void>(
  create: (database: Database, key: Key) => Value,
): (database: Database, key: Key) => Value {
  const caches = new WeakMap<Database, Map<Key, Value>>();
  return (database, key) => {
    const cachedValue = caches.get(database)?.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = create(database, key);
    caches.set(database, (caches.get(database) ?? new Map<Key, Value>()).set(key, value));
    return value;
  };
}

/** `column IN (...)` over one JSON array parameter, so one prepared statement serves any number of values. */
export function isInJsonArray(column: SQLWrapper, jsonArray: Placeholder | string): SQL {
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}

/** Sums `expression` over the rows that satisfy `condition`. The result is 0, not NULL, over no rows. */
export function sumIntegers(expression: SQLWrapper, condition?: SQL): SQL<number> {
  const filter = condition && sql` filter (where ${condition})`;
  return sql<number>`coalesce(sum(${expression})${filter}, 0)`;
}

const getUpsertStatement = memoizePerDatabase((database, table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table));
  const values = sql.raw(columns.map((_, index) => `value ->> '$[${index}]'`).join(', '));
  const assignments = columns
    .filter(([, column]) => !column.primary)
    .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`] as const);

  // Without MATERIALIZED and JSONB, SQLite serialises and parses the whole row for each column that reads it.
  const rows = sql`with batch as materialized (select jsonb(value) as value from json_each(${sql.placeholder('rows')}))`;

  // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
  return database
    .insert(table)
    .select(sql`${rows} select ${values} from batch where true`)
    .onConflictDoUpdate({
      target: columns.map(([, column]) => column).filter((column) => column.primary),
      set: Object.fromEntries(assignments),
    })
    .prepare();
});

/** Upserts whole `rows` by primary key. They are bound as one JSON parameter, so a batch is one native call. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(table));
  const valueLists = rows.map((row: Record<string, unknown>) => keys.map((key) => row[key]));
  getUpsertStatement(database, table).run({ rows: JSON.stringify(valueLists) });
}

const getUpdateStatement = memoizePerDatabase((database, column: SQLiteColumn) => {
  const assignments = Object.entries(getTableColumns(column.table))
    .filter(([, candidate]) => candidate === column)
    .map(([key]) => [key, sql`pair.value ->> 1`] as const);
  return database
    .update(column.table)
    .set(Object.fromEntries(assignments))
    .from(sql`json_each(${sql.placeholder('pairs')}) as pair`)
    .where(sql`${column.table}.id = pair.value ->> 0`)
    .prepare();
});

/** Sets `column` to a different value in each of many rows, in one statement. The table's key must be `id`. */
export function updateColumnValues(
  database: Database,
  column: SQLiteColumn,
  pairs: readonly [id: string, value: number][],
): void {
  if (pairs.length > 0) getUpdateStatement(database, column).run({ pairs: JSON.stringify(pairs) });
}
