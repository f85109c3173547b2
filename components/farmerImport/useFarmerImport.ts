import { type JobStatus, useBatchJob } from '@/components/backup/useBatchJob';
import { type FileSelection, type ReadResult, useFileSelection } from '@/components/backup/useFileSelection';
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

interface FarmerImport extends FileSelection<ImportPlan> {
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
  const { selection, selectFile, setPlan } = useFileSelection(MAX_CSV_MEGABYTES, readFile);

  async function buildPlan(
    fileName: string,
    table: FarmerTable,
    onProgress: ProgressListener,
  ): Promise<ImportPlan> {
    const { farmers, errors } = await parseFarmerTable(table, { language, maximumDate: today }, onProgress);
    const plannedFarmers = errors.length > 0 ? [] : await planFarmerImport(ledger, farmers, onProgress);
    return { fileName, table, errors, farmers: plannedFarmers };
  }

  async function readFile(file: PickedFile, onProgress: ProgressListener): Promise<ReadResult<ImportPlan>> {
    const decoded = decodeCsvBytes(await files.readBytes(file.uri));
    if ('rejection' in decoded)
      return { rejectionMessage: t(`farmerImport.fileErrors.${decoded.rejection}`) };
    const table = readFarmerTable(decoded.text);
    if (table.rows.length === 0) return { rejectionMessage: t('farmerImport.errors.noFarmers') };
    return { plan: await buildPlan(file.name, table, onProgress) };
  }

  return {
    ...selection,
    status,
    changeTable: (fileName, table) =>
      runJob(async (startPhase) => setPlan(await buildPlan(fileName, table, await startPhase('reading')))),
    chooseFile: () => runJob(selectFile),
    applyPlan: ({ farmers }) =>
      runJob(async (startPhase) => {
        await startPhase('saving');
        const addedCount = importFarmers(ledger, farmers);
        showSuccess(t('farmerImport.notebook.addedCount', { number: format.number(addedCount) }));
        onImported();
      }),
  };
}
