import { getBackupState } from '@/sync/backupState';
import { INITIAL_SYNC_STATUS } from '@/sync/status';

const SYNCED_STATUS = { ...INITIAL_SYNC_STATUS, lastSyncedAt: '2026-11-18T04:30:00.000Z' };
const ZERO_COUNTS = { pendingCount: 0, conflictCount: 0, rejectedCount: 0, totalCount: 0 };

describe('getBackupState', () => {
  it('is backedUp when a run has finished and nothing is left', () => {
    expect(getBackupState('signedIn', SYNCED_STATUS, ZERO_COUNTS)).toBe('backedUp');
  });

  it('is waiting while a record is pending', () => {
    expect(getBackupState('signedIn', SYNCED_STATUS, { ...ZERO_COUNTS, pendingCount: 1 })).toBe('waiting');
  });

  it('is downloading until the first run has finished', () => {
    expect(getBackupState('signedIn', INITIAL_SYNC_STATUS, ZERO_COUNTS)).toBe('downloading');
  });

  it('ranks a conflict above being offline, because it can be resolved offline', () => {
    const offlineStatus = { ...SYNCED_STATUS, failure: 'offline' as const };

    expect(getBackupState('signedIn', offlineStatus, { ...ZERO_COUNTS, conflictCount: 1 })).toBe(
      'needsChoice',
    );
  });

  it('ranks an expired sign-in above a conflict', () => {
    expect(getBackupState('expired', SYNCED_STATUS, { ...ZERO_COUNTS, conflictCount: 1 })).toBe(
      'signInNeeded',
    );
  });
});
