import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { deleteBackupEmail } from '@/api/backupEmail';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { useApiClient } from '@/components/account/useAccountManager';
import { BackupEmailFormScreen } from '@/components/backup/BackupEmailFormScreen';
import { describeEmailError } from '@/components/backup/describeEmailError';
import { useBackupEmail } from '@/components/backup/queries';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { ErrorState } from '@/components/common/states/ErrorState';
import { Skeleton } from '@/components/common/states/Skeleton';

interface SubscriptionScreenProps {
  email: string;
  lastSentAt: string | null;
}

function SubscriptionScreen({ email, lastSentAt }: SubscriptionScreenProps): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const client = useApiClient();
  const today = useToday();
  const { showSuccess, showError } = useFeedback();
  const requestConfirmation = useConfirmation();
  const cancellation = useMutation({
    mutationFn: () => deleteBackupEmail(client),
    onError: (error) => showError(describeEmailError(error, localizer)),
    onSuccess: () => showSuccess(t('backup.email.stopped')),
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'email-off-outline',
      title: t('backup.email.stopQuestion'),
      confirmLabel: t('backup.email.stop'),
    });
    if (isConfirmed) cancellation.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  const footer = (
    <>
      <Button label={t('backup.email.change')} onPress={() => navigation.navigate('BackupEmailForm')} />
      <Button
        variant="outline"
        label={t('backup.email.stop')}
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </>
  );

  return (
    <Screen title={t('backup.email.title')} footer={footer}>
      <ScrollBody>
        <ScreenIntro illustration="inbox" title={t('backup.email.isOn')} message={email} />
        <Card>
          <DetailRow
            label={t('backup.email.lastSent')}
            value={
              lastSentAt
                ? format.relativeDateTime(new Date(lastSentAt), today)
                : t('backup.email.firstPending')
            }
          />
        </Card>
        <Banner icon="lock-open-outline" message={t('backup.file.privacy')} />
      </ScrollBody>
    </Screen>
  );
}

export function BackupEmailScreen(): ReactElement {
  const localizer = useLocalizer();
  const { data: status, error, refetch } = useBackupEmail();
  if (status?.email) return <SubscriptionScreen email={status.email} lastSentAt={status.lastSentAt} />;
  if (status) return <BackupEmailFormScreen />;
  return (
    <Screen title={localizer.t('backup.email.title')}>
      {error ? (
        <ErrorState message={describeEmailError(error, localizer)} onRetry={refetch} />
      ) : (
        <Skeleton layout="detail" />
      )}
    </Screen>
  );
}
