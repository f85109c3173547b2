import { useState } from 'react';

import { exceedsSize, pickAnyFile } from '@/components/backup/pickFile';
import type { RejectedFile } from '@/components/backup/RejectedFileState';
import { type JobStatus, type StartPhase, useBatchJob } from '@/components/backup/useBatchJob';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import type { PickedFile } from '@/services/files/Files';
import { InvalidBackupError, MAX_BACKUP_MEGABYTES, parseBackup } from '@/sync/backup/parseBackup';
import { planRestore, restoreBackup, type RestorePlan } from '@/sync/backup/restoreBackup';

/** Empty until a file is chosen. */
interface Selection {
  plan?: RestorePlan;
  rejectedFile?: RejectedFile;
}

interface Restore extends Selection {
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
  const [selection, setSelection] = useState<Selection>({});

  async function readFile(file: PickedFile, startPhase: StartPhase): Promise<Selection> {
    const rejectFile = (message: string): Selection => ({ rejectedFile: { fileName: file.name, message } });
    if (exceedsSize(file, MAX_BACKUP_MEGABYTES))
      return rejectFile(t('backup.fileTooLarge', { limit: MAX_BACKUP_MEGABYTES }));
    const onProgress = await startPhase('reading');
    try {
      const backup = await parseBackup(await files.readText(file.uri), onProgress);
      return { plan: await planRestore(ledger, backup, onProgress) };
    } catch (error) {
      if (error instanceof InvalidBackupError) return rejectFile(t(`backup.restore.errors.${error.reason}`));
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
    chooseFile: () =>
      runJob(async (startPhase) => {
        const file = await pickAnyFile(files);
        if (file) setSelection(await readFile(file, startPhase));
      }),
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
