import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FuelIntervalStatus } from '@/domain/fuelIntervals';

/** The condition of the partial index on each tractor's alerts. */
export const IS_ALERT = sql`is_alert = 1`;

/** A local cache with one `AssessedFuelInterval` per row. See `db/caches/fuelIntervals.ts`. */
export const fuelIntervals = sqliteTable(
  'fuel_intervals',
  {
    toFillId: text('to_fill_id').primaryKey(),
    tractorId: text('tractor_id').notNull(),
    fromFillId: text('from_fill_id').notNull(),
    fromDate: text('from_date').notNull(),
    toDate: text('to_date').notNull(),
    toCreatedAt: text('to_created_at').notNull(),
    status: text('status').$type<FuelIntervalStatus>().notNull(),
    litres: real('litres').notNull(),
    costPaise: integer('cost_paise').notNull(),
    litresPerHour: real('litres_per_hour'),
    baselineLitresPerHour: real('baseline_litres_per_hour'),
    baselineFromDate: text('baseline_from_date'),
    isAlert: integer('is_alert', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('fuel_intervals_tractor').on(table.tractorId, table.toDate, table.toCreatedAt, table.toFillId),
    index('fuel_intervals_alert').on(table.isAlert, table.toDate, table.toCreatedAt, table.toFillId),
    index('fuel_intervals_tractor_alert')
      .on(table.tractorId, table.toFillId, table.fromFillId)
      .where(IS_ALERT),
    index('fuel_intervals_status').on(table.status, table.toDate, table.isAlert),
  ],
);

/** Each fill's tractor and date at the last refresh, so that an edit also rebuilds the intervals it left. */
export const fuelFillPositions = sqliteTable('fuel_fill_positions', {
  fillId: text('fill_id').primaryKey(),
  tractorId: text('tractor_id').notNull(),
  date: text('date').notNull(),
});
