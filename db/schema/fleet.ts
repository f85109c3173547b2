import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { IMPLEMENT_KINDS, MAINTENANCE_TYPES, UNITS } from '@/domain/entities';

import { IS_DELETED, IS_PENDING, metadataColumns } from './metadata';

export const tractors = sqliteTable(
  'tractors',
  {
    ...metadataColumns,
    name: text('name').notNull(),
    hp: integer('hp').notNull(),
    regNo: text('reg_no'),
    initialHourMeter: text('initial_hour_meter').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('tractors_pending').on(table.updatedAt, table.id).where(IS_PENDING)],
);

/** `implements` is a reserved word. */
export const farmImplements = sqliteTable(
  'farm_implements',
  {
    ...metadataColumns,
    name: text('name'),
    kind: text('kind', { enum: IMPLEMENT_KINDS }).notNull(),
    size: text('size'),
    defaultUnit: text('default_unit', { enum: UNITS }).notNull(),
    defaultRatePaise: integer('default_rate_paise'),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('farm_implements_pending').on(table.updatedAt, table.id).where(IS_PENDING)],
);

export const fuelFills = sqliteTable(
  'fuel_fills',
  {
    ...metadataColumns,
    tractorId: text('tractor_id').notNull(),
    date: text('date').notNull(),
    litres: text('litres').notNull(),
    pricePerLitrePaise: integer('price_per_litre_paise').notNull(),
    totalPaise: integer('total_paise').notNull(),
    hourMeter: text('hour_meter'),
    fullTank: integer('full_tank', { mode: 'boolean' }).notNull(),
    isAfterMissedFill: integer('is_after_missed_fill', { mode: 'boolean' }).notNull(),
    isNewMeter: integer('is_new_meter', { mode: 'boolean' }).notNull(),
    photoId: text('photo_id'),
    paymentId: text('payment_id'),
  },
  (table) => [
    index('fuel_fills_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('fuel_fills_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('fuel_fills_order').on(table.date, table.createdAt, table.id),
    index('fuel_fills_tractor').on(table.tractorId, table.date, table.createdAt, table.id),
    index('fuel_fills_photo')
      .on(table.date, table.photoId)
      .where(sql`photo_id is not null`),
    index('fuel_fills_payment').on(table.paymentId),
    index('fuel_fills_new_meter').on(table.isNewMeter),
  ],
);

export const fuelAlertDismissals = sqliteTable(
  'fuel_alert_dismissals',
  {
    ...metadataColumns,
    tractorId: text('tractor_id').notNull(),
    fromFillId: text('from_fill_id').notNull(),
    toFillId: text('to_fill_id').notNull(),
  },
  (table) => [
    index('fuel_alert_dismissals_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('fuel_alert_dismissals_fill').on(table.toFillId),
  ],
);

export const maintenanceTasks = sqliteTable(
  'maintenance_tasks',
  {
    ...metadataColumns,
    tractorId: text('tractor_id').notNull(),
    type: text('type', { enum: MAINTENANCE_TYPES }).notNull(),
    label: text('label'),
    intervalHours: integer('interval_hours'),
    intervalDays: integer('interval_days'),
    lastDoneAt: text('last_done_at').notNull(),
    lastDoneHours: text('last_done_hours').notNull(),
  },
  (table) => [
    index('maintenance_tasks_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('maintenance_tasks_tractor').on(table.tractorId),
  ],
);

export const serviceRecords = sqliteTable(
  'service_records',
  {
    ...metadataColumns,
    taskId: text('task_id').notNull(),
    date: text('date').notNull(),
    hourMeter: text('hour_meter'),
    expenseId: text('expense_id'),
  },
  (table) => [
    index('service_records_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('service_records_task').on(table.taskId, table.date, table.createdAt, table.id),
  ],
);
