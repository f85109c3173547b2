import type { EntityType, LedgerRecord, RecordMetadata } from '@/domain/entities';

/** The batches of records that one transaction stored, oldest first. */
export type WriteLog = { entityType: EntityType; records: readonly RecordMetadata[] }[];

/** Returns the last stored state of each record of `entityType`. */
export function listWrittenRecords<Type extends EntityType>(
  writeLog: WriteLog,
  entityType: Type,
): LedgerRecord<Type>[] {
  const records = writeLog.flatMap((batch) => (batch.entityType === entityType ? batch.records : []));
  return [...new Map(records.map((record) => [record.id, record])).values()] as LedgerRecord<Type>[];
}
