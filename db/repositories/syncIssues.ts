import { count, eq, gt } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { syncIssues } from '@/db/schema';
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

export function countSyncIssues(ledger: Ledger): SyncIssueCounts {
  const counts = ledger.database
    .select({ conflictCount: count(syncIssues.serverRecord), rejectedCount: count(syncIssues.error) })
    .from(syncIssues)
    .get();
  return counts ?? { conflictCount: 0, rejectedCount: 0 };
}
