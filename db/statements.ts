import { getTableColumns, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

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

/** `sum(expression)`, which is 0 instead of NULL over no rows. */
export function sumIntegers(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

const getUpsertStatement = memoizePerDatabase((database, table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table));
  const values = sql.raw(columns.map(([key]) => `value ->> '$.${key}'`).join(', '));
  const assignments = columns
    .filter(([, column]) => !column.primary)
    .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`] as const);

  // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
  return database
    .insert(table)
    .select(sql`select ${values} from json_each(${sql.placeholder('rows')}) where true`)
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
  if (rows.length > 0) getUpsertStatement(database, table).run({ rows: JSON.stringify(rows) });
}
