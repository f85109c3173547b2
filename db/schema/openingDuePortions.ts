import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A derived table: every opening due, split by the date on which each part was paid. */
export const openingDuePortions = sqliteTable(
  'opening_due_portions',
  {
    id: text('id').primaryKey(),
    farmerId: text('farmer_id').notNull(),
    paidDate: text('paid_date'),
    amountPaise: integer('amount_paise').notNull(),
  },
  (table) => [
    index('opening_due_portions_farmer').on(table.farmerId),
    index('opening_due_portions_paid_date').on(table.paidDate, table.amountPaise),
  ],
);
