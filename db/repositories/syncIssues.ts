import { count, eq, gt } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { type ConflictingRecord, syncIssues } from '@/db/schema';
import { upsertRows } from '@/db/statements';

/** A conflict has `serverRecord`; a rejection has `error`, the path of the refused field. */
export type SyncIssue = typeof syncIssues.$inferSelect;

export interface SyncIssueCounts {
  conflictCount: number;
  rejectedCount: number;
}

export function saveSyncIssue(ledger: Ledger, issue: SyncIssue): void {
  upsertRows(ledger.database, syncIssues, [issue]);
}

export function saveConflictingRecord(ledger: Ledger, serverRecord: ConflictingRecord): void {
  const { id, entityType } = serverRecord;
  saveSyncIssue(ledger, { recordId: id, entityType, serverRecord, error: null });
}

export function deleteSyncIssue(ledger: Ledger, recordId: string): void {
  ledger.database.delete(syncIssues).where(eq(syncIssues.recordId, recordId)).run();
}

export function findSyncIssue(ledger: Ledger, recordId: string): SyncIssue | null {
  return ledger.database.select().from(syncIssues).where(eq(syncIssues.recordId, recordId)).get() ?? null;
}

export function listSyncIssues(
  ledger: Ledger,
  { afterId, limit }: { afterId: string; limit: number },
): SyncIssue[] {
  return ledger.database
    .select()
    .from(syncIssues)
    .where(gt(syncIssues.recordId, afterId))
    .orderBy(syncIssues.recordId)
    .limit(limit)
    .all();
}

/** Returns the other side of every conflict. */
export function listConflictingRecords(ledger: Ledger): ConflictingRecord[] {
  const issues = ledger.database.select().from(syncIssues).all();
  return issues.flatMap((issue) => issue.serverRecord ?? []);
}

function resetVersion(record: ConflictingRecord): ConflictingRecord {
  return { ...record, version: 0, queuedVersions: record.queuedVersions?.map(resetVersion) };
}

/** Deletes the rejections. Each conflict remains, at version 0, because its other side may now be the only copy. */
export function resetSyncIssues(ledger: Ledger): void {
  const records = listConflictingRecords(ledger).map(resetVersion);
  ledger.database.delete(syncIssues).run();
  records.forEach((record) => saveConflictingRecord(ledger, record));
}

export function countSyncIssues(ledger: Ledger): SyncIssueCounts {
  const counts = ledger.database
    .select({ conflictCount: count(syncIssues.serverRecord), rejectedCount: count(syncIssues.error) })
    .from(syncIssues)
    .get();
  return counts ?? { conflictCount: 0, rejectedCount: 0 };
}
