import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ADJUSTMENT_KINDS, PAYMENT_MODES, SESSION_SOURCES, UNITS } from '@/domain/entities';

import { IS_DELETED, IS_PENDING, metadataColumns } from './metadata';

export const farmers = sqliteTable(
  'farmers',
  {
    ...metadataColumns,
    name: text('name').notNull(),
    fatherName: text('father_name'),
    village: text('village'),
    phone: text('phone'),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    reminderAt: text('reminder_at'),
  },
  (table) => [
    index('farmers_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('farmers_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('farmers_phone').on(table.phone),
  ],
);

export const workSessions = sqliteTable(
  'work_sessions',
  {
    ...metadataColumns,
    farmerId: text('farmer_id').notNull(),
    tractorId: text('tractor_id'),
    implementId: text('implement_id'),
    driverId: text('driver_id'),
    contractId: text('contract_id'),
    date: text('date').notNull(),
    unit: text('unit', { enum: UNITS }).notNull(),
    quantity: text('quantity'),
    durationMinutes: integer('duration_minutes'),
    ratePaise: integer('rate_paise').notNull(),
    amountPaise: integer('amount_paise').notNull(),
    source: text('source', { enum: SESSION_SOURCES }).notNull(),
    note: text('note'),
  },
  (table) => [
    index('work_sessions_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('work_sessions_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('work_sessions_price').on(table.implementId, table.date, table.unit),
    index('work_sessions_contract')
      .on(table.contractId)
      .where(sql`contract_id is not null`),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    ...metadataColumns,
    farmerId: text('farmer_id').notNull(),
    amountPaise: integer('amount_paise').notNull(),
    mode: text('mode', { enum: PAYMENT_MODES }).notNull(),
    date: text('date').notNull(),
    reference: text('reference'),
    sessionId: text('session_id'),
    contractId: text('contract_id'),
    milestoneId: text('milestone_id'),
  },
  (table) => [
    index('payments_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('payments_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
    index('payments_session')
      .on(table.sessionId)
      .where(sql`session_id is not null`),
  ],
);

export const farmerAdjustments = sqliteTable(
  'farmer_adjustments',
  {
    ...metadataColumns,
    farmerId: text('farmer_id').notNull(),
    kind: text('kind', { enum: ADJUSTMENT_KINDS }).notNull(),
    amountPaise: integer('amount_paise').notNull(),
    date: text('date').notNull(),
    note: text('note'),
  },
  (table) => [
    index('farmer_adjustments_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('farmer_adjustments_deleted').on(table.updatedAt, table.id).where(IS_DELETED),
  ],
);
