import { DEFAULT_TIMESTAMP, isUntouchedDefault } from '@/db/defaults';
import type { Ledger } from '@/db/ledger';
import { convertToSyncRecord } from '@/db/syncRecords';
import type { EntityType, LedgerRecord } from '@/domain/entities';
import type { BackupEntry } from '@/sync/backup/parseBackup';
import { fillBlankFields, getSupersedingTimestamp, hasSameContent } from '@/sync/recordContent';

type AnyRecord = LedgerRecord<EntityType>;

/** How a backup relates to the open ledger. */
export interface MergePolicy {
  isOtherOwner: boolean;
  /** The ledger was started without the backup's history, so its profile is only what onboarding asked for. */
  isFreshLedger: boolean;
}

function chooseRecord(
  ledger: Ledger,
  { entityType, record }: BackupEntry,
  stored: AnyRecord,
  policy: MergePolicy,
): AnyRecord {
  if (stored.syncState === 'conflict' || stored.syncState === 'rejected') return stored;
  if (isUntouchedDefault(stored)) return record;
  if (entityType === 'profile' && policy.isFreshLedger) {
    return {
      ...fillBlankFields(record, stored),
      updatedAt: getSupersedingTimestamp(ledger, [stored, record]),
    };
  }
  // The profile and the built-in implements have the same ids in every ledger. Another owner's must not replace ours.
  if (policy.isOtherOwner && stored.createdAt === DEFAULT_TIMESTAMP) return stored;
  return record.updatedAt > stored.updatedAt ? record : stored;
}

/** Returns the pending edit that replaces `stored`, or `null` if `stored` remains as it is. */
export function mergeEntry(
  ledger: Ledger,
  entry: BackupEntry,
  stored: AnyRecord,
  policy: MergePolicy,
): AnyRecord | null {
  const { entityType } = entry;
  const chosen = chooseRecord(ledger, entry, stored, policy);
  const isUnchanged =
    chosen === stored ||
    hasSameContent(convertToSyncRecord(entityType, chosen), convertToSyncRecord(entityType, stored));
  return isUnchanged ? null : { ...chosen, syncState: 'pending', version: stored.version };
}
