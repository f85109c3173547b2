import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IconName } from '@/components/common/Icon';
import type { StatusTone } from '@/components/common/theme';
import { useAppSelector } from '@/store';
import { type BackupState, getBackupState } from '@/sync/backupState';
import { countUnsyncedRecords, type UnsyncedCounts } from '@/sync/status';

export interface BackupSummary {
  icon: IconName;
  tone: StatusTone;
  title: string;
  message: string;
}

const APPEARANCES: Record<BackupState, Pick<BackupSummary, 'icon' | 'tone'>> = {
  neverBackedUp: { icon: 'cloud-off-outline', tone: 'warning' },
  signInNeeded: { icon: 'cloud-lock-outline', tone: 'warning' },
  needsChoice: { icon: 'cloud-question', tone: 'warning' },
  rejected: { icon: 'cloud-alert', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert', tone: 'danger' },
  diskFull: { icon: 'cloud-alert', tone: 'danger' },
  updateRequired: { icon: 'cellphone-arrow-down', tone: 'warning' },
  waiting: { icon: 'cloud-upload-outline', tone: 'neutral' },
  downloading: { icon: 'cloud-download-outline', tone: 'neutral' },
  backedUp: { icon: 'cloud-check', tone: 'success' },
};

const ZERO_COUNTS: UnsyncedCounts = { pendingCount: 0, conflictCount: 0, rejectedCount: 0, totalCount: 0 };

/** Describes the backup for Home, Settings and the status screen. It is `null` while the counts load. */
export function useBackupSummary(): BackupSummary | null {
  const { t, format } = useLocalizer();
  const signInStatus = useAppSelector((state) => state.signIn.status);
  const syncStatus = useAppSelector((state) => state.syncStatus);
  // Without an account the whole ledger is pending, and the summary does not depend on its size.
  const isSignedOut = signInStatus === 'signedOut';
  const { data: counts } = useLedgerQuery(['backupCounts', isSignedOut], (ledger) =>
    isSignedOut ? ZERO_COUNTS : countUnsyncedRecords(ledger),
  );
  if (!counts) return null;

  const state = getBackupState(signInStatus, syncStatus, counts);
  const pendingTotal = format.number(counts.pendingCount);
  const isWaitingOffline = state === 'offline' && counts.pendingCount > 0;
  return {
    ...APPEARANCES[state],
    title: t(isWaitingOffline ? 'account.states.offline.waitingTitle' : `account.states.${state}.title`, {
      pendingTotal,
    }),
    message: t(state === 'diskFull' ? 'common.diskFull' : `account.states.${state}.message`, {
      downloadedTotal: format.number(syncStatus.downloadedCount),
    }),
  };
}
