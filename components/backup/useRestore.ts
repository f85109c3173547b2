import { type JobStatus, useBatchJob } from '@/components/backup/useBatchJob';
import { type FileSelection, type ReadResult, useFileSelection } from '@/components/backup/useFileSelection';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import type { ProgressListener } from '@/domain/batches';
import type { PickedFile } from '@/services/files/Files';
import { InvalidBackupError, MAX_BACKUP_MEGABYTES, parseBackup } from '@/sync/backup/parseBackup';
import { planRestore, restoreBackup, type RestorePlan } from '@/sync/backup/restoreBackup';

interface Restore extends FileSelection<RestorePlan> {
  status: JobStatus | null;
  chooseFile: () => void;
  applyPlan: (plan: RestorePlan) => void;
}

export function useRestore(onRestored: () => void): Restore {
  const { t } = useLocalizer();
  const { files } = useServices();
  const { showSuccess } = useFeedback();
  const ledger = useLedger();
  const requestConfirmation = useConfirmation();
  const { status, runJob } = useBatchJob();
  const { selection, selectFile } = useFileSelection(MAX_BACKUP_MEGABYTES, readFile);

  async function readFile(file: PickedFile, onProgress: ProgressListener): Promise<ReadResult<RestorePlan>> {
    try {
      const backup = await parseBackup(await files.readText(file.uri), onProgress);
      return { plan: await planRestore(ledger, backup, onProgress) };
    } catch (error) {
      if (error instanceof InvalidBackupError)
        return { rejectionMessage: t(`backup.restore.errors.${error.reason}`) };
      throw error;
    }
  }

  function confirmOtherOwner({ businessName }: RestorePlan): Promise<boolean> {
    return requestConfirmation({
      icon: 'account-alert-outline',
      title: t('backup.restore.otherOwnerTitle', {
        business: businessName ?? t('backup.restore.unnamedBusiness'),
      }),
      message: t('backup.restore.otherOwnerMessage'),
      confirmLabel: t('backup.restore.confirm'),
      isDestructive: true,
    });
  }

  return {
    ...selection,
    status,
    chooseFile: () => runJob(selectFile),
    applyPlan: (plan) =>
      runJob(async (startPhase) => {
        if (plan.isOtherOwner && !(await confirmOtherOwner(plan))) return;
        await startPhase('saving');
        restoreBackup(ledger, plan);
        showSuccess(t('backup.restore.done'));
        onRestored();
      }),
  };
}
