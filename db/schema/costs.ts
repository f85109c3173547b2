import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  DRIVER_ENTRY_KINDS,
  EXPENSE_CATEGORIES,
  type CollectionLine,
  type ExpenseLine,
} from '@/domain/entities';

import { IS_DELETED, IS_PENDING, metadataColumns } from './metadata';

export const drivers = sqliteTable(
  'drivers',
  {
    ...metadataColumns,
    name: text('name').notNull(),
    phone: text('phone'),
    dailyWagePaise: integer('daily_wage_paise'),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('drivers_pending').on(table.updatedAt, table.id).where(IS_PENDING)],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...metadataColumns,
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    amountPaise: integer('amount_paise').notNull(),
    date: text('date').notNull(),
    tractorId: text('tractor_id'),
    driverId: text('driver_id'),
    fuelFillId: text('fuel_fill_id'),
    note: text('note'),
  },
  (table) => [
    index('expenses_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('expenses_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('expenses_date').on(table.date),
    index('expenses_fuel_fill')
      .on(table.fuelFillId)
      .where(sql`fuel_fill_id is not null`),
  ],
);

export const shiftSettlements = sqliteTable(
  'shift_settlements',
  {
    ...metadataColumns,
    driverId: text('driver_id').notNull(),
    tractorId: text('tractor_id'),
    date: text('date').notNull(),
    cashCollectedPaise: integer('cash_collected_paise').notNull(),
    cashHandedOverPaise: integer('cash_handed_over_paise').notNull(),
    expenses: text('expenses', { mode: 'json' }).$type<ExpenseLine[]>().notNull(),
    collections: text('collections', { mode: 'json' }).$type<CollectionLine[]>().notNull(),
  },
  (table) => [
    index('shift_settlements_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('shift_settlements_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('shift_settlements_driver').on(table.driverId, table.date),
  ],
);

export const driverEntries = sqliteTable(
  'driver_entries',
  {
    ...metadataColumns,
    driverId: text('driver_id').notNull(),
    settlementId: text('settlement_id'),
    kind: text('kind', { enum: DRIVER_ENTRY_KINDS }).notNull(),
    amountPaise: integer('amount_paise').notNull(),
    date: text('date').notNull(),
    note: text('note'),
  },
  (table) => [
    index('driver_entries_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('driver_entries_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('driver_entries_driver').on(table.driverId, table.date),
  ],
);
