import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type BackupEmailStatus, getBackupEmail } from '@/api/backupEmail';
import { getCapabilities } from '@/api/capabilities';
import { createRecordDescriber, type RecordDescription } from '@/components/account/records/describeRecord';
import { useApiClient } from '@/components/account/useAccountManager';
import { useIsOnline } from '@/components/common/hooks/useIsOnline';
import { useLedger } from '@/components/common/hooks/useLedger';
import { type PagedQuery, useLedgerPages, useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { Cursor } from '@/db/page';
import { listDeletedRecords } from '@/db/repositories/deletedRecords';
import { countWrittenRecords } from '@/db/scanRecords';
import type { SyncRecord } from '@/db/syncRecords';
import { useAppSelector } from '@/store';
import { findLastBackupFileTime, isBackupOverdue } from '@/sync/backup/backupAge';

export const BACKUP_EMAIL_QUERY_KEY = ['backupEmail'] as const;

export interface DeletedItem {
  record: SyncRecord;
  description: RecordDescription;
}

export function useDeletedItems(): PagedQuery<DeletedItem> {
  const localizer = useLocalizer();
  return useLedgerPages<DeletedItem, Cursor>(['deletedRecords', localizer.language], (ledger, cursor) => {
    const { items: records, nextCursor } = listDeletedRecords(ledger, { cursor });
    const describeRecord = createRecordDescriber(ledger, records, localizer);
    return { items: records.map((record) => ({ record, description: describeRecord(record) })), nextCursor };
  });
}

export function useRecordCount(): UseQueryResult<number> {
  return useLedgerQuery(['recordCount'], countWrittenRecords);
}

export function useLastBackupFileTime(): UseQueryResult<string | null> {
  return useLedgerQuery(['lastBackupFileTime'], findLastBackupFileTime);
}

/** A new entry cannot be a week old, so the check runs once per day and per backup, not after every write. */
export function useIsBackupOverdue(): boolean {
  const ledger = useLedger();
  const lastFileTime = useLastBackupFileTime().data;
  const lastSyncedAt = useAppSelector((state) => state.syncStatus.lastSyncedAt);
  const { data: isOverdue = false } = useQuery({
    queryKey: ['isBackupOverdue', useToday(), lastFileTime, lastSyncedAt],
    queryFn: () => isBackupOverdue(ledger),
    enabled: lastFileTime !== undefined,
  });
  return isOverdue;
}

export function useIsBackupEmailOffered(): boolean {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector((state) => state.signIn.status === 'signedIn');
  const { data: capabilities } = useQuery({
    queryKey: ['capabilities'],
    queryFn: ({ signal }) => getCapabilities(client, signal),
    enabled: isSignedIn && isOnline,
    subscribed: useIsFocused(),
  });
  return isSignedIn && capabilities?.backupEmail === true;
}

export function useBackupEmail(): UseQueryResult<BackupEmailStatus> {
  const client = useApiClient();
  return useQuery({ queryKey: BACKUP_EMAIL_QUERY_KEY, queryFn: () => getBackupEmail(client), gcTime: 0 });
}
