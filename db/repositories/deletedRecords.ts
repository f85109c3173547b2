import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { ENTITY_TABLES } from '@/db/entityTables';
import type { Ledger } from '@/db/ledger';
import { buildKeyset, buildPage, type Page, type PageRequest } from '@/db/page';
import { findStoredRecord, restoreRecord, runWrite } from '@/db/records';
import { restoreFuelFill } from '@/db/repositories/fuelFills';
import { restoreService } from '@/db/repositories/serviceRecords';
import { restoreSettlement } from '@/db/repositories/settlements';
import { driverEntries, expenses, fuelFills, payments, serviceRecords, shiftSettlements } from '@/db/schema';
import { IS_DELETED } from '@/db/schema/metadata';
import { convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import { ENTITY_TYPES, type EntityType, type LedgerRecord, type RecordMetadata } from '@/domain/entities';

/** A deleted dismissal is a reopened alert, not a lost entry. */
const LISTED_TYPES = ENTITY_TYPES.filter((entityType) => entityType !== 'fuelAlertDismissal');

/** The references that a restored record needs in order to be visible. */
const PARENT_TYPES_BY_FIELD: Record<string, EntityType> = {
  farmerId: 'farmer',
  driverId: 'driver',
  tractorId: 'tractor',
  contractId: 'contract',
  taskId: 'maintenanceTask',
};

function hasNoDeletedOwner(column: SQLiteColumn, ownerColumn: SQLiteColumn): SQL {
  return sql`(${column} in (select ${ownerColumn} from ${ownerColumn.table} where ${IS_DELETED})) is not true`;
}

/** A record that was deleted with its fill, service or settlement is listed and restored through that owner. */
const STANDALONE_CONDITIONS: Partial<Record<EntityType, SQL>> = {
  payment: hasNoDeletedOwner(payments.id, fuelFills.paymentId),
  expense: hasNoDeletedOwner(expenses.id, serviceRecords.expenseId),
  driverEntry: hasNoDeletedOwner(driverEntries.settlementId, shiftSettlements.id),
};

const getDeletionKey = ({ updatedAt, id }: SyncRecord): string[] => [updatedAt, id];

/** Lists the deleted records of every type, the most recently deleted first. */
export function listDeletedRecords(ledger: Ledger, request: PageRequest = {}): Page<SyncRecord> {
  const keyset = buildKeyset([sql`updated_at`, sql`id`], 'desc', request);
  const records = LISTED_TYPES.flatMap((entityType) => {
    const rows: RecordMetadata[] = ledger.database
      .select()
      .from(ENTITY_TABLES[entityType])
      .where(and(IS_DELETED, STANDALONE_CONDITIONS[entityType], keyset.condition))
      .orderBy(...keyset.orderBy)
      .limit(keyset.rowLimit)
      .all();
    return rows.map((row) => convertToSyncRecord<EntityType>(entityType, row as LedgerRecord<EntityType>));
  });
  records.sort((left, right) => (getDeletionKey(left).join() < getDeletionKey(right).join() ? 1 : -1));
  return buildPage(records, keyset, getDeletionKey);
}

function findDeletedId(ledger: Ledger, entityType: EntityType, id: unknown): string | null {
  return typeof id === 'string' && findStoredRecord(ledger, entityType, id)?.deleted ? id : null;
}

function restoreWithLinkedRecords(ledger: Ledger, { entityType, id, payload }: SyncRecord): void {
  switch (entityType) {
    case 'fuelFill':
      return restoreFuelFill(ledger, id);
    case 'shiftSettlement':
      return restoreSettlement(ledger, id);
    case 'serviceRecord':
      return restoreService(ledger, {
        serviceId: id,
        expenseId: findDeletedId(ledger, 'expense', payload.expenseId),
      });
    default:
      return restoreRecord(ledger, entityType, id);
  }
}

/** Restores `record`, the records that were deleted with it, and its deleted parents, in one transaction. */
export function restoreDeletedRecord(ledger: Ledger, record: SyncRecord): void {
  runWrite(ledger, () => {
    for (const [field, parentType] of Object.entries(PARENT_TYPES_BY_FIELD)) {
      const parentId = findDeletedId(ledger, parentType, record.payload[field]);
      if (parentId !== null) restoreRecord(ledger, parentType, parentId);
    }
    restoreWithLinkedRecords(ledger, record);
  });
}
