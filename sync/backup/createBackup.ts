import type { ApiSchemas } from '@/api/client';
import { FORMAT_VERSION } from '@/api/sync';
import type { Ledger } from '@/db/ledger';
import { getLocalValue, OWNER_ID } from '@/db/localValues';
import { countWrittenRecords, scanRecords } from '@/db/scanRecords';
import { convertToSyncRecord } from '@/db/syncRecords';
import type { ProgressListener } from '@/domain/batches';
import { ENTITY_TYPES } from '@/domain/entities';

export const BACKUP_FORMAT = 'halbahi-backup';

/** Returns the JSON text of a `BackupFile`. Records are serialized batch by batch, one per line. */
export async function createBackup(ledger: Ledger, onProgress?: ProgressListener): Promise<string> {
  const header: Omit<ApiSchemas['BackupFile'], 'records'> = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt: ledger.getNow().toISOString(),
    ownerId: getLocalValue(ledger, OWNER_ID),
  };
  const totalCount = countWrittenRecords(ledger);
  const recordLines: string[] = [];
  for (const entityType of ENTITY_TYPES) {
    await scanRecords(ledger, entityType, (records) => {
      recordLines.push(...records.map((record) => JSON.stringify(convertToSyncRecord(entityType, record))));
      onProgress?.({ completedCount: recordLines.length, totalCount });
    });
  }
  const headerMembers = JSON.stringify(header).slice(1, -1);
  return `{${headerMembers},"records":[\n${recordLines.join(',\n')}\n]}\n`;
}
