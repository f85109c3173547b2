import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue } from '@/db/localValues';
import { countSyncIssues, type SyncIssueCounts } from '@/db/repositories/syncIssues';
import { countPendingRecords } from '@/db/repositories/syncQueue';

/** When the last complete run ended. Absent until the first download has finished. */
export const LAST_SYNCED_AT = defineLocalValue('lastSyncedAt', z.string());

export type SyncFailure = 'offline' | 'failed' | 'diskFull' | 'updateRequired';

export interface SyncStatus {
  isRunning: boolean;
  /** Why the last run did not finish; `null` if it did. */
  failure: SyncFailure | null;
  lastSyncedAt: string | null;
  /** The records that the current run has downloaded so far. It stays 0 for a single page. */
  downloadedCount: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isRunning: false,
  failure: null,
  lastSyncedAt: null,
  downloadedCount: 0,
};

export interface UnsyncedCounts extends SyncIssueCounts {
  pendingCount: number;
  totalCount: number;
}

export function countUnsyncedRecords(ledger: Ledger): UnsyncedCounts {
  const pendingCount = countPendingRecords(ledger);
  const { conflictCount, rejectedCount } = countSyncIssues(ledger);
  return {
    pendingCount,
    conflictCount,
    rejectedCount,
    totalCount: pendingCount + conflictCount + rejectedCount,
  };
}
