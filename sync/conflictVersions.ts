import type { Ledger } from '@/db/ledger';
import type { ConflictingRecord } from '@/db/schema';
import type { VersionedSyncRecord } from '@/db/syncRecords';
import { findConflict, listConflictingVersions, resolveConflict } from '@/sync/conflicts';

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
  const conflict = findConflict(ledger, recordId);
  if (!conflict) return null;
  const records: ConflictingRecord[] = [conflict.local, ...listConflictingVersions(ledger, recordId)];
  const versions = records
    .map(({ isUnsent = false, ...record }, queueIndex) => ({
      ...record,
      queueIndex,
      isFromThisDevice: queueIndex === 0 || isUnsent,
    }))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return {
    versions,
    localRecord: conflict.local,
    baseRecord: conflict.server.queuedVersions?.at(-1) ?? conflict.server,
  };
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
