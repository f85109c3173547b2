import { and, count, getTableColumns, gt, min, sql } from 'drizzle-orm';

import { DEFAULT_TIMESTAMP } from '@/db/defaults';
import { ENTITY_TABLES } from '@/db/entityTables';
import { decodeRecords } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { BATCH_SIZE } from '@/domain/batches';
import type { EntityType, LedgerRecord } from '@/domain/entities';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';

/** Visits every record that a user wrote, deleted ones included, and yields to the event loop after each batch. */
export async function scanRecords<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  visitBatch: (records: LedgerRecord<Type>[]) => void,
): Promise<void> {
  const table = ENTITY_TABLES[entityType as EntityType];
  // Insertion order is nearly date order, so a restore of these records appends to most indexes.
  const rowId = sql`rowid`;
  let afterRowId = 0;
  for (;;) {
    const valueLists = ledger.database
      .select({ ...getTableColumns(table), rowId })
      .from(table)
      .where(and(gt(rowId, afterRowId), gt(table.updatedAt, DEFAULT_TIMESTAMP)))
      .orderBy(rowId)
      .limit(BATCH_SIZE)
      .values();
    const lastValues = valueLists.at(-1);
    if (!lastValues) return;
    visitBatch(decodeRecords(entityType, valueLists));
    afterRowId = Number(lastValues.at(-1));
    await yieldToEventLoop();
  }
}

/** Counts the records that `scanRecords` visits, over all entity types. */
export function countWrittenRecords({ database }: Ledger): number {
  return Object.values(ENTITY_TABLES)
    .map((table) =>
      database.select({ rowCount: count() }).from(table).where(gt(table.updatedAt, DEFAULT_TIMESTAMP)).get(),
    )
    .reduce((total, row) => total + (row?.rowCount ?? 0), 0);
}

/** Returns the earliest `createdAt`, or `null` if the ledger has only the profile and the built-in implements. */
export function findFirstCreationTime({ database }: Ledger): string | null {
  const timestamps = Object.values(ENTITY_TABLES)
    .map((table) =>
      database
        .select({ createdAt: min(table.createdAt) })
        .from(table)
        .where(gt(table.createdAt, DEFAULT_TIMESTAMP))
        .get(),
    )
    .flatMap((row) => row?.createdAt ?? []);
  return timestamps.sort()[0] ?? null;
}
