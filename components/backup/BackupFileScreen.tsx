import { type ReactElement, useState } from 'react';

import { ScreenIntro } from '@/components/account/ScreenIntro';
import { JobProgress } from '@/components/backup/JobProgress';
import { useRecordCount } from '@/components/backup/queries';
import { ShareConfirmation } from '@/components/backup/ShareConfirmation';
import { type StartPhase, useBatchJob } from '@/components/backup/useBatchJob';
import { useLastBackupFileText } from '@/components/backup/useLastBackupFileText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { toBusinessDate } from '@/domain/dates';
import { recordBackupFile } from '@/sync/backup/backupAge';
import { BACKUP_FORMAT, createBackup } from '@/sync/backup/createBackup';

export function BackupFileScreen({ navigation }: ScreenProps<'BackupFile'>): ReactElement {
  const { t, format } = useLocalizer();
  const { files, sharing } = useServices();
  const ledger = useLedger();
  const recordCountQuery = useRecordCount();
  const lastFileText = useLastBackupFileText();
  const { status, runJob } = useBatchJob();
  const { runAction } = useFeedback();
  const [unconfirmedExportedAt, setUnconfirmedExportedAt] = useState<string | null>(null);

  async function shareBackup(startPhase: StartPhase): Promise<void> {
    const startedAt = ledger.getNow();
    const file = await files.writeCacheFile({
      name: `${BACKUP_FORMAT}-${toBusinessDate(startedAt)}.json`,
      mimeType: 'application/json',
      chunks: await createBackup(ledger, await startPhase('writing')),
    });
    await sharing.shareFile({ file, title: t('backup.file.title') });
    setUnconfirmedExportedAt(startedAt.toISOString());
  }

  async function confirmBackup(exportedAt: string): Promise<void> {
    const isRecorded = await runAction(() => recordBackupFile(ledger, exportedAt));
    if (isRecorded) setUnconfirmedExportedAt(null);
  }

  function renderFooter(): ReactElement {
    if (status) return <JobProgress status={status} />;
    if (unconfirmedExportedAt) {
      return (
        <ShareConfirmation
          onConfirm={() => confirmBackup(unconfirmedExportedAt)}
          onDeny={() => setUnconfirmedExportedAt(null)}
        />
      );
    }
    return (
      <Button
        variant="accent"
        icon="share-variant"
        label={t('backup.file.create')}
        onPress={() => runJob(shareBackup)}
      />
    );
  }

  return (
    <Screen title={t('backup.file.title')} footer={recordCountQuery.data ? renderFooter() : null}>
      <QueryView query={recordCountQuery}>
        {(recordCount) =>
          recordCount === 0 ? (
            <ScrollBody>
              <EmptyState
                illustration="disk"
                title={t('backup.file.emptyTitle')}
                message={t('backup.file.emptyMessage')}
                action={{
                  label: t('backup.restore.title'),
                  icon: 'backup-restore',
                  onPress: () => navigation.navigate('Restore'),
                }}
              />
            </ScrollBody>
          ) : (
            <ScrollBody>
              <ScreenIntro
                illustration="disk"
                title={t('backup.file.heading')}
                message={t('backup.file.message')}
              />
              <Card>
                <DetailRow label={t('backup.file.entryCount')} value={format.number(recordCount)} />
                <DetailRow label={t('backup.file.lastMade')} value={lastFileText} />
              </Card>
              <Banner icon="lock-open-outline" message={t('backup.file.privacy')} />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
