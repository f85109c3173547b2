import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { INSTALMENT_FREQUENCIES } from '@/domain/entities';

import { IS_PENDING, metadataColumns } from './metadata';

export const loans = sqliteTable(
  'loans',
  {
    ...metadataColumns,
    lender: text('lender').notNull(),
    instalmentPaise: integer('instalment_paise').notNull(),
    frequency: text('frequency', { enum: INSTALMENT_FREQUENCIES }).notNull(),
    outstandingPaise: integer('outstanding_paise').notNull(),
    isClosed: integer('is_closed', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('loans_pending').on(table.updatedAt, table.id).where(IS_PENDING)],
);

export const creditSnapshots = sqliteTable(
  'credit_snapshots',
  {
    ...metadataColumns,
    date: text('date').notNull(),
    score: integer('score').notNull(),
    turnover12mPaise: integer('turnover_12m_paise').notNull(),
    recoveryRate: real('recovery_rate').notNull(),
    dscr: real('dscr'),
    borrowingPowerPaise: integer('borrowing_power_paise').notNull(),
  },
  (table) => [index('credit_snapshots_pending').on(table.updatedAt, table.id).where(IS_PENDING)],
);
