import { isUntouchedDefault } from '@/db/defaults';
import type { Ledger } from '@/db/ledger';
import { findStoredRecords, runWrite, upsertRecords } from '@/db/records';
import { listConflictingRecords } from '@/db/repositories/syncIssues';
import { convertToLedgerRecord, convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import type { EntityType } from '@/domain/entities';
import { mergeLocalValues } from '@/sync/account/mergeLocalValues';
import { findConflict, listConflictingVersions, queueConflicts } from '@/sync/conflicts';
import { readPendingBatches } from '@/sync/pendingBatches';
import { hasSameContent } from '@/sync/recordContent';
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
  // A derived id, such as the profile's, can exist in both files. The user picks between those versions.
  for (const record of replacedRecords.filter((replaced) => !isUntouchedDefault(replaced))) {
    const replacedVersion = {
      ...convertToSyncRecord(entityType, record),
      version: record.version,
      isUnsent: record.syncState !== 'synced',
    };
    queueConflicts(target, [replacedVersion, ...listConflictingVersions(target, record.id)]);
  }
}

/** Copies each record that is in conflict, with those of its other versions that `target` does not hold yet. */
function copyConflicts(source: Ledger, target: Ledger): void {
  const conflicts = listConflictingRecords(source).flatMap(({ id }) => findConflict(source, id) ?? []);
  for (const { local } of conflicts) {
    copyRecords(target, local.entityType, [local]);
    const targetVersions = listConflictingVersions(target, local.id);
    const missingVersions = listConflictingVersions(source, local.id).filter(
      (version) => !targetVersions.some((targetVersion) => hasSameContent(version, targetVersion)),
    );
    queueConflicts(target, [...missingVersions, ...targetVersions]);
  }
}

/** Copies an unowned ledger, whose records are pending or in conflict, into `target`. Repeating it adds nothing. */
export function mergeLedgers(unownedLedger: Ledger, target: Ledger): void {
  runWrite(target, () => {
    for (const batch of readPendingBatches(unownedLedger)) {
      for (const [entityType, records] of groupByEntityType(batch)) {
        copyRecords(target, entityType, records);
      }
    }
    copyConflicts(unownedLedger, target);
    mergeLocalValues(unownedLedger, target);
  });
}
