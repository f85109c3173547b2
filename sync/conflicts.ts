import type { Ledger } from '@/db/ledger';
import { findStoredRecord, runWrite, upsertRecords } from '@/db/records';
import { deleteSyncIssue, findSyncIssue, saveConflictingRecord } from '@/db/repositories/syncIssues';
import type { ConflictingRecord } from '@/db/schema';
import {
  convertToLedgerRecord,
  convertToSyncRecord,
  type SyncRecord,
  type VersionedSyncRecord,
} from '@/db/syncRecords';
import { isFirstProfile } from '@/sync/firstProfile';
import { fillBlankFields, getSupersedingTimestamp, hasSameContent } from '@/sync/recordContent';
import { isRepeatedImport } from '@/sync/repeatedImport';

/** Two versions of one record, edited without knowledge of each other. */
export interface Conflict {
  local: VersionedSyncRecord;
  server: ConflictingRecord;
}

export function findLocalRecord(ledger: Ledger, { entityType, id }: SyncRecord): VersionedSyncRecord | null {
  const record = findStoredRecord(ledger, entityType, id);
  return record && { ...convertToSyncRecord(entityType, record), version: record.version };
}

export function findConflict(ledger: Ledger, recordId: string): Conflict | null {
  const server = findSyncIssue(ledger, recordId)?.serverRecord;
  const local = server && findLocalRecord(ledger, server);
  return local ? { local, server } : null;
}

/**
 * Stores the chosen side as a new edit of the server version in `conflict`, which is the one that the user saw.
 * If the server has changed since, the next push conflicts again instead of overwriting that change.
 */
export function resolveConflict(ledger: Ledger, conflict: Conflict, chosenSide: keyof Conflict): void {
  const { local, server } = conflict;
  const { payload, deleted } = conflict[chosenSide];
  const edit = { ...server, payload, deleted, updatedAt: getSupersedingTimestamp(ledger, [local, server]) };
  runWrite(ledger, () => {
    upsertRecords(ledger, edit.entityType, [convertToLedgerRecord(edit, 'pending')]);
    deleteSyncIssue(ledger, edit.id);
    queueConflicts(ledger, server.queuedVersions ?? []);
  });
}

/** A profile from onboarding never saw the account's, so a field that is blank on one side was not erased. */
function mergeFirstProfile(ledger: Ledger, conflict: Conflict): Conflict {
  const { local, server } = conflict;
  if (!isFirstProfile(ledger, local)) {
    return conflict;
  }
  return {
    local: { ...local, payload: fillBlankFields(local.payload, server.payload) },
    server: { ...server, payload: fillBlankFields(server.payload, local.payload) },
  };
}

/** Keeps `serverRecord` beside the local edit until the user picks one. Equal versions need no choice. */
export function storeConflict(ledger: Ledger, serverRecord: ConflictingRecord): void {
  const localRecord = findLocalRecord(ledger, serverRecord);
  if (!localRecord) {
    return;
  }
  const conflict = mergeFirstProfile(ledger, { local: localRecord, server: serverRecord });
  if (hasSameContent(conflict.local, conflict.server)) {
    resolveConflict(ledger, conflict, 'local');
    return;
  }
  if (isRepeatedImport(localRecord, serverRecord)) {
    resolveConflict(ledger, conflict, 'server');
    return;
  }
  upsertRecords(ledger, serverRecord.entityType, [convertToLedgerRecord(conflict.local, 'conflict')]);
  saveConflictingRecord(ledger, conflict.server);
}

/** Makes the local record conflict with each of `versions` in turn. The last one gives the next push its base. */
export function queueConflicts(ledger: Ledger, versions: readonly ConflictingRecord[]): void {
  const [firstVersion, ...queuedVersions] = versions;
  if (firstVersion) {
    storeConflict(ledger, { ...firstVersion, queuedVersions });
  }
}

/** Returns every version that the local record conflicts with, in queue order. */
export function listConflictingVersions(ledger: Ledger, recordId: string): ConflictingRecord[] {
  const serverRecord = findSyncIssue(ledger, recordId)?.serverRecord;
  if (!serverRecord) {
    return [];
  }
  const { queuedVersions = [], ...firstVersion } = serverRecord;
  return [firstVersion, ...queuedVersions];
}

/** Versions on the server start at 1, so version 0 marks a copy from before a restore or an account deletion. */
function isStoredOnServer({ isUnsent, version }: ConflictingRecord): boolean {
  return !isUnsent && version > 0;
}

/** Replaces the other side with a pulled version. An only copy stays; the push after the choice conflicts again. */
export function refreshConflict(ledger: Ledger, serverRecord: VersionedSyncRecord): void {
  const [otherSide, ...queuedVersions] = listConflictingVersions(ledger, serverRecord.id);
  if (!otherSide || isStoredOnServer(otherSide) || hasSameContent(otherSide, serverRecord)) {
    queueConflicts(ledger, [serverRecord, ...queuedVersions]);
  }
}
