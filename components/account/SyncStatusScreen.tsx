import type { ReactElement } from 'react';

import { BackupBenefits } from '@/components/account/BackupBenefits';
import { BackupStatusCard } from '@/components/account/BackupStatusCard';
import { useSyncIssues } from '@/components/account/queries';
import { SyncIssueRow } from '@/components/account/SyncIssueRow';
import { useAccountManager } from '@/components/account/useAccountManager';
import { useBackupSummary } from '@/components/account/useBackupSummary';
import { Button } from '@/components/common/Button';
import { useIsOnline } from '@/components/common/hooks/useIsOnline';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useAppSelector } from '@/store';
import { selectIsSignedIn } from '@/store/signInSlice';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>): ReactElement {
  const { t } = useLocalizer();
  const accountManager = useAccountManager();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isRunning = useAppSelector((state) => state.syncStatus.isRunning);
  const summary = useBackupSummary();
  const issuesQuery = useSyncIssues();

  const footer = isSignedIn ? (
    <Button
      icon="sync"
      label={t('account.status.backUpNow')}
      isDisabled={!isOnline}
      isLoading={isRunning}
      onPress={() => accountManager.syncNow()}
    />
  ) : (
    <Button
      variant="accent"
      label={t('account.signIn.title')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  return (
    <Screen title={t('account.status.title')} footer={footer}>
      <PagedList
        query={issuesQuery}
        skeleton="detail"
        header={summary ? <BackupStatusCard summary={summary} /> : undefined}
        getKey={(issue) => issue.record.id}
        renderRow={(issue) => <SyncIssueRow issue={issue} />}
        empty={<BackupBenefits />}
      />
    </Screen>
  );
}
