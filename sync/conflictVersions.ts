import type { Ledger } from '@/db/ledger';
import type { ConflictingRecord } from '@/db/schema';
import type { VersionedSyncRecord } from '@/db/syncRecords';
import { findLocalRecord, listConflictingVersions, resolveConflict } from '@/sync/conflicts';

export interface ConflictVersion extends VersionedSyncRecord {
  /** 0 for the local record, then the stored order. Unlike the display order, it does not depend on `updatedAt`. */
  queueIndex: number;
  isFromThisDevice: boolean;
}

export interface ConflictVersions {
  /** The local record and every version that it conflicts with, newest first. */
  versions: ConflictVersion[];
  localRecord: VersionedSyncRecord;
  /** The last version in the queue. Its `version` is the next push's `baseVersion`. */
  baseRecord: VersionedSyncRecord;
}

export function findConflictVersions(ledger: Ledger, recordId: string): ConflictVersions | null {
  const otherVersions = listConflictingVersions(ledger, recordId);
  const baseRecord = otherVersions.at(-1);
  const localRecord = baseRecord && findLocalRecord(ledger, baseRecord);
  if (!localRecord) return null;
  const records: ConflictingRecord[] = [localRecord, ...otherVersions];
  const versions = records
    .map(({ isUnsent = false, ...record }, queueIndex) => ({
      ...record,
      queueIndex,
      isFromThisDevice: queueIndex === 0 || isUnsent,
    }))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return { versions, localRecord, baseRecord };
}

/** Resolves the whole queue: stores `chosenVersion` as an edit of `baseRecord`, dated after all of `versions`. */
export function keepVersion(
  ledger: Ledger,
  { versions, baseRecord }: ConflictVersions,
  chosenVersion: ConflictVersion,
): void {
  const [newestVersion = chosenVersion] = versions;
  const local = { ...chosenVersion, updatedAt: newestVersion.updatedAt };
  resolveConflict(ledger, { local, server: baseRecord }, 'local');
}
