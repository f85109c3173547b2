import { useState } from 'react';

import { exceedsSize, pickAnyFile } from '@/components/backup/pickFile';
import type { RejectedFile } from '@/components/backup/RejectedFileState';
import { type JobStatus, type StartPhase, useBatchJob } from '@/components/backup/useBatchJob';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import { importFarmers, planFarmerImport, type PlannedFarmer } from '@/db/repositories/farmerImport';
import { parseFarmerTable } from '@/documents/farmerCsv';
import { decodeCsvBytes, MAX_CSV_MEGABYTES } from '@/documents/farmerTable/decodeCsvBytes';
import type { FarmerCsvError } from '@/documents/farmerTable/parseRow';
import { type FarmerTable, readFarmerTable } from '@/documents/farmerTable/readFarmerTable';
import type { ProgressListener } from '@/domain/batches';
import type { PickedFile } from '@/services/files/Files';

export interface ImportPlan {
  fileName: string;
  table: FarmerTable;
  /** Empty while there are `errors`. */
  farmers: PlannedFarmer[];
  errors: FarmerCsvError[];
}

/** Empty until a file is chosen. */
interface Selection {
  plan?: ImportPlan;
  rejectedFile?: RejectedFile;
}

interface FarmerImport extends Selection {
  status: JobStatus | null;
  chooseFile: () => void;
  changeTable: (fileName: string, table: FarmerTable) => void;
  applyPlan: (plan: ImportPlan) => void;
}

export function useFarmerImport(onImported: () => void): FarmerImport {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const { files } = useServices();
  const { showSuccess } = useFeedback();
  const { status, runJob } = useBatchJob();
  const [selection, setSelection] = useState<Selection>({});

  async function buildPlan(
    fileName: string,
    table: FarmerTable,
    onProgress: ProgressListener,
  ): Promise<ImportPlan> {
    const { farmers, errors } = await parseFarmerTable(table, { language, maximumDate: today }, onProgress);
    const plannedFarmers = errors.length > 0 ? [] : await planFarmerImport(ledger, farmers, onProgress);
    return { fileName, table, errors, farmers: plannedFarmers };
  }

  async function readFile(file: PickedFile, startPhase: StartPhase): Promise<Selection> {
    const fileName = file.name;
    if (exceedsSize(file, MAX_CSV_MEGABYTES)) {
      return { rejectedFile: { fileName, message: t('backup.fileTooLarge', { limit: MAX_CSV_MEGABYTES }) } };
    }
    const onProgress = await startPhase('reading');
    const decoded = decodeCsvBytes(await files.readBytes(file.uri));
    if ('rejection' in decoded) {
      return { rejectedFile: { fileName, message: t(`farmerImport.fileErrors.${decoded.rejection}`) } };
    }
    const table = readFarmerTable(decoded.text);
    if (table.rows.length === 0)
      return { rejectedFile: { fileName, message: t('farmerImport.errors.noFarmers') } };
    return { plan: await buildPlan(fileName, table, onProgress) };
  }

  return {
    ...selection,
    status,
    changeTable: (fileName, table) =>
      runJob(async (startPhase) =>
        setSelection({ plan: await buildPlan(fileName, table, await startPhase('reading')) }),
      ),
    chooseFile: () =>
      runJob(async (startPhase) => {
        const file = await pickAnyFile(files);
        if (file) setSelection(await readFile(file, startPhase));
      }),
    applyPlan: ({ farmers }) =>
      runJob(async (startPhase) => {
        await startPhase('saving');
        const addedCount = importFarmers(ledger, farmers);
        showSuccess(t('farmerImport.notebook.addedCount', { number: format.number(addedCount) }));
        onImported();
      }),
  };
}
