import { useState } from 'react';

import type { RejectedFile } from '@/components/backup/RejectedFileState';
import type { StartPhase } from '@/components/backup/useBatchJob';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import type { ProgressListener } from '@/domain/batches';
import type { PickedFile } from '@/services/files/Files';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Empty until a file is chosen. */
export interface FileSelection<Plan> {
  plan?: Plan;
  rejectedFile?: RejectedFile;
}

export type ReadResult<Plan> = { plan: Plan } | { rejectionMessage: string };

interface FileSelectionState<Plan> {
  selection: FileSelection<Plan>;
  /** A job for `runJob`. Cancelling the picker keeps `selection`. */
  selectFile: (startPhase: StartPhase) => Promise<void>;
  setPlan: (plan: Plan) => void;
}

/** Picks a file of at most `maxMegabytes` and holds the result of `readFile`. */
export function useFileSelection<Plan>(
  maxMegabytes: number,
  readFile: (file: PickedFile, onProgress: ProgressListener) => Promise<ReadResult<Plan>>,
): FileSelectionState<Plan> {
  const { t } = useLocalizer();
  const { files } = useServices();
  const [selection, setSelection] = useState<FileSelection<Plan>>({});

  async function selectFile(startPhase: StartPhase): Promise<void> {
    // Messaging and mail apps save CSV and JSON under arbitrary MIME types, so the picker offers every file.
    const file = await files.pickDocument(['*/*']);
    if (!file) return;
    const result: ReadResult<Plan> =
      file.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE
        ? { rejectionMessage: t('backup.fileTooLarge', { limit: maxMegabytes }) }
        : await readFile(file, await startPhase('reading'));
    setSelection(
      'plan' in result ? result : { rejectedFile: { fileName: file.name, message: result.rejectionMessage } },
    );
  }

  return { selection, selectFile, setPlan: (plan) => setSelection({ plan }) };
}
