// Content tables of the FTS5 indexes. Drizzle cannot declare those, so a custom migration creates them.
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

const searchKeyColumns = {
  rowId: integer('row_id').primaryKey(),
  recordId: text('record_id').notNull(),
  /** Every search key of the record, one per line. */
  keys: text('keys').notNull(),
};

export const farmerSearchKeys = sqliteTable('farmer_search_keys', searchKeyColumns, (table) => [
  uniqueIndex('farmer_search_keys_record').on(table.recordId),
]);

export const sessionSearchKeys = sqliteTable('session_search_keys', searchKeyColumns, (table) => [
  uniqueIndex('session_search_keys_record').on(table.recordId),
]);

/** One row per spelling of a farmer's name, for prefix matches and duplicate detection. */
export const farmerNameKeys = sqliteTable(
  'farmer_name_keys',
  {
    rowId: integer('row_id').primaryKey(),
    recordId: text('record_id').notNull(),
    key: text('key').notNull(),
  },
  (table) => [
    index('farmer_name_keys_record').on(table.recordId, table.key),
    index('farmer_name_keys_key').on(table.key, table.recordId),
  ],
);
