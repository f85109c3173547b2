import type { ApiSchemas } from '@/api/client';
import { FORMAT_VERSION } from '@/api/sync';
import type { Ledger } from '@/db/ledger';
import { getLocalValue, OWNER_ID } from '@/db/localValues';
import { countWrittenRecords, scanRecords } from '@/db/scanRecords';
import { convertToSyncRecord } from '@/db/syncRecords';
import type { ProgressListener } from '@/domain/batches';
import { ENTITY_TYPES } from '@/domain/entities';

export const BACKUP_FORMAT = 'halbahi-backup';

/** Returns the JSON text of a `BackupFile`, one record per line, in chunks: joining them would block the thread. */
export async function createBackup(ledger: Ledger, onProgress?: ProgressListener): Promise<string[]> {
  const header: Omit<ApiSchemas['BackupFile'], 'records'> = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt: ledger.getNow().toISOString(),
    ownerId: getLocalValue(ledger, OWNER_ID),
  };
  const totalCount = countWrittenRecords(ledger);
  const chunks = [`{${JSON.stringify(header).slice(1, -1)},"records":[`];
  let completedCount = 0;
  for (const entityType of ENTITY_TYPES) {
    await scanRecords(ledger, entityType, (records) => {
      const lines = records.map((record) => JSON.stringify(convertToSyncRecord(entityType, record)));
      chunks.push(`${completedCount > 0 ? ',' : ''}\n${lines.join(',\n')}`);
      completedCount += records.length;
      onProgress?.({ completedCount, totalCount });
    });
  }
  return [...chunks, '\n]}\n'];
}
