import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DIESEL_SUPPLIERS, STORED_CONTRACT_STATUSES, UNITS, type Milestone } from '@/domain/entities';

import { IS_PENDING, metadataColumns } from './metadata';

export const contracts = sqliteTable(
  'contracts',
  {
    ...metadataColumns,
    farmerId: text('farmer_id').notNull(),
    title: text('title').notNull(),
    scope: text('scope'),
    landDescription: text('land_description'),
    date: text('date').notNull(),
    area: text('area').notNull(),
    unit: text('unit', { enum: UNITS }).notNull(),
    totalValuePaise: integer('total_value_paise').notNull(),
    tokenAdvancePaise: integer('token_advance_paise').notNull(),
    dieselSupplier: text('diesel_supplier', { enum: DIESEL_SUPPLIERS }).notNull(),
    status: text('status', { enum: STORED_CONTRACT_STATUSES }).notNull(),
    milestones: text('milestones', { mode: 'json' }).$type<Milestone[]>().notNull(),
    closureDate: text('closure_date'),
    closingChargePaise: integer('closing_charge_paise'),
  },
  (table) => [
    index('contracts_pending').on(table.updatedAt, table.id).where(IS_PENDING),
    index('contracts_order').on(table.date, table.createdAt, table.id),
    index('contracts_farmer').on(table.farmerId),
  ],
);
