import { isUntouchedDefault } from '@/db/defaults';
import type { Ledger } from '@/db/ledger';
import { findStoredRecords, runWrite, upsertRecords } from '@/db/records';
import { localValues } from '@/db/schema';
import { convertToLedgerRecord, convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import type { EntityType } from '@/domain/entities';
import { storeConflict } from '@/sync/conflicts';
import { readPendingBatches } from '@/sync/pendingBatches';
import { groupByEntityType } from '@/sync/serverRecords';

function copyRecords(target: Ledger, entityType: EntityType, records: readonly SyncRecord[]): void {
  const replacedRecords = findStoredRecords(
    target,
    entityType,
    records.map((record) => record.id),
  );
  upsertRecords(
    target,
    entityType,
    records.map((record) => convertToLedgerRecord({ ...record, version: 0 }, 'pending')),
  );
  // Only a derived id, such as the profile's, can exist in both files. The user picks between those versions.
  for (const record of replacedRecords.filter((replaced) => !isUntouchedDefault(replaced))) {
    storeConflict(target, {
      ...convertToSyncRecord(entityType, record),
      version: record.version,
      isUnsent: record.syncState !== 'synced',
    });
  }
}

/** Copies an unowned ledger, whose records are all pending, into `target`. Repeating it adds nothing. */
export function mergeLedgers(unownedLedger: Ledger, target: Ledger): void {
  runWrite(target, () => {
    for (const batch of readPendingBatches(unownedLedger)) {
      for (const [entityType, records] of groupByEntityType(batch)) {
        copyRecords(target, entityType, records);
      }
    }
    // Local values hold work in progress, such as a running timer.
    for (const row of unownedLedger.database.select().from(localValues).all()) {
      target.database.insert(localValues).values(row).onConflictDoNothing().run();
    }
  });
}
