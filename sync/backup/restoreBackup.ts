import type { Ledger } from '@/db/ledger';
import { getLocalValue, OWNER_ID } from '@/db/localValues';
import { parsePayload } from '@/db/payloads';
import { findStoredRecords, runWrite, upsertRecords } from '@/db/records';
import { getProfile } from '@/db/repositories/profile';
import { findFirstCreationTime } from '@/db/scanRecords';
import { mapInBatches, type ProgressListener } from '@/domain/batches';
import { recordBackupFile } from '@/sync/backup/backupAge';
import { mergeEntry, type MergePolicy } from '@/sync/backup/mergeEntry';
import type { Backup, BackupEntry } from '@/sync/backup/parseBackup';
import { groupByEntityType } from '@/sync/serverRecords';

interface Change extends BackupEntry {
  isNew: boolean;
}

/** What restoring a backup would do. */
export interface RestorePlan extends MergePolicy {
  businessName: string | null;
  exportedAt: string;
  changes: Change[];
  farmerCount: number;
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

function findBusinessName({ entries }: Backup): string | null {
  const profileEntry = entries.find(({ entityType }) => entityType === 'profile');
  return profileEntry ? parsePayload('profile', profileEntry.record).businessName : null;
}

/** Unless both sides have an account, the business name is the only evidence of ownership. */
function belongsToOtherOwner(ledger: Ledger, backup: Backup): boolean {
  const ownerId = getLocalValue(ledger, OWNER_ID);
  if (ownerId !== null && backup.ownerId !== null) return ownerId !== backup.ownerId;
  const ownName = getProfile(ledger).businessName;
  const backupName = findBusinessName(backup);
  return ownName !== null && backupName !== null && ownName.toLowerCase() !== backupName.toLowerCase();
}

function buildMergePolicy(ledger: Ledger, backup: Backup): MergePolicy {
  const isOtherOwner = belongsToOtherOwner(ledger, backup);
  const firstCreationTime = findFirstCreationTime(ledger);
  const isFreshLedger =
    firstCreationTime === null || (!isOtherOwner && firstCreationTime > backup.exportedAt);
  return { isOtherOwner, isFreshLedger };
}

function listChanges(ledger: Ledger, entries: readonly BackupEntry[], policy: MergePolicy): Change[] {
  return [...groupByEntityType(entries)].flatMap(([entityType, group]) => {
    const ids = group.map(({ record }) => record.id);
    const storedById = new Map(
      findStoredRecords(ledger, entityType, ids).map((record) => [record.id, record]),
    );
    return group.flatMap((entry) => {
      const stored = storedById.get(entry.record.id);
      const record = stored ? mergeEntry(ledger, entry, stored, policy) : entry.record;
      return record ? [{ entityType, record, isNew: !stored }] : [];
    });
  });
}

/** Compares `backup` with the ledger and writes nothing. */
export async function planRestore(
  ledger: Ledger,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const { entries, exportedAt } = backup;
  const policy = buildMergePolicy(ledger, backup);
  const changes = await mapInBatches(entries, (batch) => listChanges(ledger, batch, policy), onProgress);
  const addedCount = changes.filter((change) => change.isNew).length;
  return {
    ...policy,
    businessName: findBusinessName(backup),
    exportedAt,
    changes,
    farmerCount: entries.filter(({ entityType, record }) => entityType === 'farmer' && !record.deleted)
      .length,
    addedCount,
    updatedCount: changes.length - addedCount,
    unchangedCount: entries.length - changes.length,
  };
}

/** Applies `plan` in one transaction. Each change is compared again, because a pull can follow the plan. */
export function restoreBackup(ledger: Ledger, plan: RestorePlan): void {
  runWrite(ledger, () => {
    for (const [entityType, changes] of groupByEntityType(listChanges(ledger, plan.changes, plan))) {
      const records = changes.map((change) => change.record);
      upsertRecords(ledger, entityType, records);
    }
    if (plan.isFreshLedger) recordBackupFile(ledger, plan.exportedAt);
  });
}
