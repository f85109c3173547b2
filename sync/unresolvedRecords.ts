import type { Ledger } from '@/db/ledger';
import { findStoredRecords } from '@/db/records';
import { listSyncIssues } from '@/db/repositories/syncIssues';
import { convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import { groupByEntityType } from '@/sync/serverRecords';

const PAGE_SIZE = 50;

/** A record that will not sync until the user acts. */
export interface UnresolvedRecord {
  record: SyncRecord;
  /** The path that the server rejected, such as `payload.amountPaise`; `null` for a conflict. */
  rejectedFieldPath: string | null;
}

export function listUnresolvedRecords(
  ledger: Ledger,
  cursor: string | null,
): { items: UnresolvedRecord[]; nextCursor: string | null } {
  const issues = listSyncIssues(ledger, { afterId: cursor ?? '', limit: PAGE_SIZE });
  const errorsById = new Map(issues.map((issue) => [issue.recordId, issue.error]));
  const items = [...groupByEntityType(issues)].flatMap(([entityType, group]) =>
    findStoredRecords(
      ledger,
      entityType,
      group.map((issue) => issue.recordId),
    ).map((record) => ({
      record: convertToSyncRecord(entityType, record),
      rejectedFieldPath: errorsById.get(record.id) ?? null,
    })),
  );
  return { items, nextCursor: issues[PAGE_SIZE - 1]?.recordId ?? null };
}
