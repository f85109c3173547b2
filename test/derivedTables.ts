import { getTableName, sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '@/db/entityTables';
import type { Ledger } from '@/db/ledger';
import { runWrite, upsertRecords } from '@/db/records';
import * as schema from '@/db/schema';
import { ENTITY_TYPES } from '@/domain/entities';
import { createTestLedger } from '@/test/createTestLedger';

const DERIVED_TABLES = [
  schema.accountEntries,
  schema.costEntries,
  schema.dailyTotals,
  schema.driverAccountEntries,
  schema.driverBalances,
  schema.entryLinks,
  schema.farmerBalances,
  schema.contractStatuses,
  schema.farmerNameKeys,
  schema.farmerSearchKeys,
  schema.fuelFillPositions,
  schema.fuelIntervals,
  schema.openingDuePortions,
  schema.sessionSearchKeys,
  schema.staleAggregates,
  schema.villageTotals,
];

/** Returns the rows of every derived table, without what depends on write order: row ids, and sums that are all 0. */
export function readDerivedTables({ database }: Ledger) {
  return DERIVED_TABLES.map((table) => ({
    tableName: getTableName(table),
    rows: database
      .all<Record<string, unknown>>(sql`select * from ${table}`)
      .filter((row) => row.farmer_count !== 0)
      .map(({ row_id, ...columns }) => Object.values(columns))
      .filter(([, ...values]) => values.some((value) => value !== 0))
      .map((values) => JSON.stringify(values))
      .sort(),
  }));
}

/** Stores the records of `source` in an empty ledger, which computes every derived table from scratch. */
export function recomputeDerivedTables(source: Ledger) {
  const target = createTestLedger();
  runWrite(target, () => {
    for (const entityType of ENTITY_TYPES) {
      upsertRecords(target, entityType, source.database.select().from(ENTITY_TABLES[entityType]).all());
    }
  });
  const derivedTables = readDerivedTables(target);
  target.close();
  return derivedTables;
}
