import { DEFAULT_TIMESTAMP, isUntouchedDefault } from '@/db/defaults';
import type { Ledger } from '@/db/ledger';
import { parsePayload } from '@/db/payloads';
import { getTimestampAfter } from '@/db/records';
import type { EntityType, LedgerRecord } from '@/domain/entities';
import type { BackupEntry } from '@/sync/backup/parseBackup';

type AnyRecord = LedgerRecord<EntityType>;

/** How a backup relates to the open ledger. */
export interface MergePolicy {
  isOtherOwner: boolean;
  /** The ledger was started without the backup's history, so its profile is only what onboarding asked for. */
  isFreshLedger: boolean;
}

function serializeContent(entityType: EntityType, record: AnyRecord): string {
  return JSON.stringify([record.deleted, parsePayload(entityType, record)]);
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
    const filledFields = Object.entries(record).filter(([, value]) => value !== null);
    const updatedAt = getTimestampAfter(
      ledger,
      Math.max(Date.parse(stored.updatedAt), Date.parse(record.updatedAt)),
    );
    return { ...stored, ...Object.fromEntries(filledFields), updatedAt };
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
  if (chosen === stored || serializeContent(entityType, chosen) === serializeContent(entityType, stored))
    return null;
  return { ...chosen, syncState: 'pending', version: stored.version };
}
