// Derived tables. They never sync, and only `db/caches/` writes them.
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccountEntryKind } from '@/domain/allocation';
import type { DriverAccountKind } from '@/domain/driverAccount';
import { EXPENSE_CATEGORIES, PAYMENT_MODES, type EntityType } from '@/domain/entities';

const entryColumns = {
  /** `sourceId`, with a suffix if the entry is one line of that record. */
  id: text('id').primaryKey(),
  sourceType: text('source_type').$type<EntityType>().notNull(),
  sourceId: text('source_id').notNull(),
  date: text('date').notNull(),
  createdAt: text('created_at').notNull(),
  amountPaise: integer('amount_paise').notNull(),
};

/**
 * Every charge and credit of every farmer. A contract session is a charge of 0.
 * Its indexes also serve the queries on sessions and payments, which would otherwise repeat them.
 */
export const accountEntries = sqliteTable(
  'account_entries',
  {
    ...entryColumns,
    farmerId: text('farmer_id').notNull(),
    kind: text('kind').$type<AccountEntryKind>().notNull(),
    unpaidPaise: integer('unpaid_paise').notNull(),
    mode: text('mode', { enum: PAYMENT_MODES }),
    sessionId: text('session_id'),
    milestoneId: text('milestone_id'),
    contractId: text('contract_id'),
    tractorId: text('tractor_id'),
    implementId: text('implement_id'),
    driverId: text('driver_id'),
    /** A session's or adjustment's note, a payment's reference, or a milestone's title. */
    note: text('note'),
  },
  (table) => [
    index('account_entries_farmer').on(table.farmerId, table.date),
    index('account_entries_order').on(table.date, table.createdAt),
    index('account_entries_unpaid')
      .on(table.farmerId, table.date, table.unpaidPaise)
      .where(sql`unpaid_paise > 0`),
    index('account_entries_write_off')
      .on(table.kind, table.date, table.createdAt)
      .where(sql`kind = 'write_off'`),
    index('account_entries_tractor')
      .on(table.tractorId, table.date, table.amountPaise)
      .where(sql`tractor_id is not null`),
    index('account_entries_implement')
      .on(table.implementId, table.date, table.amountPaise)
      .where(sql`implement_id is not null`),
    index('account_entries_contract')
      .on(table.contractId)
      .where(sql`contract_id is not null`),
  ],
);

/** Every fill, expense, settlement expense line and posted wage. */
export const costEntries = sqliteTable(
  'cost_entries',
  {
    ...entryColumns,
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    /** The part of `amountPaise` that no other entry counts. Totals sum this column. */
    costPaise: integer('cost_paise').notNull(),
    tractorId: text('tractor_id'),
    driverId: text('driver_id'),
    note: text('note'),
  },
  (table) => [
    index('cost_entries_order').on(table.date, table.createdAt),
    index('cost_entries_tractor').on(table.tractorId, table.date, table.createdAt, table.costPaise),
  ],
);

export const driverAccountEntries = sqliteTable(
  'driver_account_entries',
  {
    ...entryColumns,
    driverId: text('driver_id').notNull(),
    kind: text('kind').$type<DriverAccountKind>().notNull(),
    changePaise: integer('change_paise').notNull(),
    note: text('note'),
  },
  (table) => [
    index('driver_account_entries_driver').on(table.driverId, table.date, table.createdAt, table.changePaise),
  ],
);

/** Entries whose money another record counts: a line or an expense, and its fill, expense or payment. */
export const entryLinks = sqliteTable(
  'entry_links',
  {
    id: text('id').primaryKey(),
    sourceType: text('source_type').$type<EntityType>().notNull(),
    sourceId: text('source_id').notNull(),
    targetId: text('target_id').notNull(),
  },
  (table) => [
    index('entry_links_source').on(table.sourceId),
    index('entry_links_target').on(table.targetId, table.id),
  ],
);

/** Sorts after every village name. */
export const NO_VILLAGE_KEY = '\u{10FFFF}';

/**
 * One row per listed farmer: one that is not deleted, or is deleted but still has entries. It repeats the
 * farmer's fields that lists filter and sort by, without NULLs, so that one index serves each order.
 */
export const farmerBalances = sqliteTable(
  'farmer_balances',
  {
    farmerId: text('farmer_id').primaryKey(),
    sortName: text('sort_name').notNull(),
    balancePaise: integer('balance_paise').notNull(),
    chargedPaise: integer('charged_paise').notNull(),
    receivedPaise: integer('received_paise').notNull(),
    oldestUnpaidDate: text('oldest_unpaid_date'),
    entryCount: integer('entry_count').notNull(),
    lastEntryDate: text('last_entry_date'),
    /** The greatest `createdAt` of the farmer and their entries. */
    lastActivityAt: text('last_activity_at').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    /** The village, or `NO_VILLAGE_KEY`. */
    villageKey: text('village_key').notNull(),
    /** `oldestUnpaidDate`, or the greatest date. */
    dueSinceDate: text('due_since_date').notNull(),
    /** `reminderAt` in UTC, or an empty string. */
    promisedAt: text('promised_at').notNull(),
  },
  (table) => [
    index('farmer_balances_name').on(table.sortName, table.farmerId),
    index('farmer_balances_balance').on(table.balancePaise, table.lastActivityAt, table.farmerId),
    index('farmer_balances_activity').on(table.lastActivityAt, table.farmerId),
    index('farmer_balances_due').on(table.dueSinceDate, table.farmerId),
    index('farmer_balances_village_name').on(table.villageKey, table.sortName, table.farmerId),
    index('farmer_balances_village_activity').on(table.villageKey, table.lastActivityAt, table.farmerId),
    index('farmer_balances_village_due').on(table.villageKey, table.dueSinceDate, table.farmerId),
    index('farmer_balances_village_balance').on(
      table.villageKey,
      table.balancePaise,
      table.lastActivityAt,
      table.farmerId,
    ),
    index('farmer_balances_promise')
      .on(table.promisedAt, table.balancePaise, table.farmerId, table.dueSinceDate)
      .where(sql`balance_paise > 0`),
    index('farmer_balances_archived')
      .on(table.archived)
      .where(sql`archived = 1`),
  ],
);

/** The sums of `farmerBalances` by village and archive state. A row remains when its last farmer leaves. */
export const villageTotals = sqliteTable(
  'village_totals',
  {
    villageKey: text('village_key').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    farmerCount: integer('farmer_count').notNull(),
    /** The number of farmers with a positive balance. */
    debtorCount: integer('debtor_count').notNull(),
    outstandingPaise: integer('outstanding_paise').notNull(),
  },
  (table) => [primaryKey({ columns: [table.villageKey, table.archived] })],
);

/** One row per contract, deleted ones included. */
export const contractStatuses = sqliteTable('contract_statuses', {
  contractId: text('contract_id').primaryKey(),
  isActive: integer('is_active', { mode: 'boolean' }).notNull(),
});

export const driverBalances = sqliteTable('driver_balances', {
  driverId: text('driver_id').primaryKey(),
  balancePaise: integer('balance_paise').notNull(),
});

/** The sums of each date's entries, so that a report reads one row per day however large the ledger is. */
export const dailyTotals = sqliteTable('daily_totals', {
  date: text('date').primaryKey(),
  sessionCount: integer('session_count').notNull(),
  billedPaise: integer('billed_paise').notNull(),
  discountsPaise: integer('discounts_paise').notNull(),
  writeOffsPaise: integer('write_offs_paise').notNull(),
  openingDuesPaise: integer('opening_dues_paise').notNull(),
  refundsPaise: integer('refunds_paise').notNull(),
  unpaidPaise: integer('unpaid_paise').notNull(),
  cashPaise: integer('cash_paise').notNull(),
  upiPaise: integer('upi_paise').notNull(),
  bankPaise: integer('bank_paise').notNull(),
  inKindPaise: integer('in_kind_paise').notNull(),
  dieselPaise: integer('diesel_paise').notNull(),
  sparesPaise: integer('spares_paise').notNull(),
  servicePaise: integer('service_paise').notNull(),
  wagesPaise: integer('wages_paise').notNull(),
  otherPaise: integer('other_paise').notNull(),
});

export type AccountEntry = typeof accountEntries.$inferSelect;
export type CostEntry = typeof costEntries.$inferSelect;
