import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { localValues } from '@/db/schema';
import { memoizePerDatabase, upsertRows } from '@/db/statements';
import { runTransaction } from '@/db/transaction';

/** A typed key of the local key-value table. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export function defineLocalValue<Value>(key: string, schema: z.ZodType<Value>): LocalValue<Value> {
  return { key, schema };
}

/** The account that owns this file; absent until the first sign-in. */
export const OWNER_ID = defineLocalValue('ownerId', z.string());
export const SYNC_CURSOR = defineLocalValue('syncCursor', z.string());

const getSelectStatement = memoizePerDatabase((database) =>
  database
    .select()
    .from(localValues)
    .where(eq(localValues.key, sql.placeholder('key')))
    .prepare(),
);

/** Returns `null` if the key is absent, or if an earlier release stored a value that `schema` rejects. */
export function getLocalValue<Value>(ledger: Ledger, { key, schema }: LocalValue<Value>): Value | null {
  const row = getSelectStatement(ledger.database).get({ key });
  return row ? (schema.safeParse(JSON.parse(row.json)).data ?? null) : null;
}

/** Stores `value`, or removes the key for `null`. Joins an enclosing `runWrite`; alone, it notifies no listener. */
export function setLocalValue<Value>(
  ledger: Ledger,
  { key }: LocalValue<Value>,
  value: NoInfer<Value> | null,
): void {
  const { database } = ledger;
  runTransaction(database, () => {
    if (value === null) database.delete(localValues).where(eq(localValues.key, key)).run();
    else upsertRows(database, localValues, [{ key, json: JSON.stringify(value) }]);
  });
}
