import type { SignInState } from '@/sync/account/AccountManager';
import type { SyncFailure, SyncStatus, UnsyncedCounts } from '@/sync/status';

export type BackupState =
  | 'neverBackedUp'
  | 'signInNeeded'
  | 'needsChoice'
  | 'rejected'
  | SyncFailure
  | 'waiting'
  | 'downloading'
  | 'backedUp';

/** Reduces everything known about the backup to the one state that most needs the user's attention. */
export function getBackupState(
  signInStatus: SignInState['status'],
  syncStatus: SyncStatus,
  counts: UnsyncedCounts,
): BackupState {
  if (signInStatus === 'signedOut') return 'neverBackedUp';
  if (signInStatus === 'expired') return 'signInNeeded';
  if (counts.conflictCount > 0) return 'needsChoice';
  if (counts.rejectedCount > 0) return 'rejected';
  if (syncStatus.failure !== null) return syncStatus.failure;
  if (counts.pendingCount > 0) return 'waiting';
  const isLongDownload = syncStatus.isRunning && syncStatus.downloadedCount > 0;
  return isLongDownload || syncStatus.lastSyncedAt === null ? 'downloading' : 'backedUp';
}
