import { z } from 'zod';

import { FORMAT_VERSION } from '@/api/sync';
import { convertToLedgerRecord } from '@/db/syncRecords';
import { mapInBatches, type ProgressListener } from '@/domain/batches';
import { ENTITY_TYPES, type EntityType, type LedgerRecord } from '@/domain/entities';
import { idSchema, timestampSchema } from '@/domain/entities/fields';
import { BACKUP_FORMAT } from '@/sync/backup/createBackup';

export const MAX_BACKUP_MEGABYTES = 150;

type BackupRejection = 'notBackup' | 'damaged' | 'newerFormat';

export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';
  readonly reason: BackupRejection;

  constructor(reason: BackupRejection) {
    super(`The backup file was rejected with reason ${reason}`);
    this.reason = reason;
  }
}

export interface BackupEntry {
  entityType: EntityType;
  /** Validated, and pending at version 0. */
  record: LedgerRecord<EntityType>;
}

export interface Backup {
  exportedAt: string;
  ownerId: string | null;
  entries: BackupEntry[];
}

/** SQLite compares ids as text, so an id in upper case would duplicate its record. */
const lowercaseIdSchema = idSchema.lowercase();
const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.int().min(1) });
const contentSchema = z.object({
  exportedAt: timestampSchema,
  ownerId: lowercaseIdSchema.nullable(),
  records: z.custom<unknown[]>(Array.isArray),
});
const recordSchema = z.object({
  id: lowercaseIdSchema,
  entityType: z.enum(ENTITY_TYPES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  payload: z.looseObject({}),
});

function parseJson(text: string): unknown {
  try {
    // `trimStart` also removes the byte order mark that a text editor adds.
    return JSON.parse(text.trimStart());
  } catch {
    throw new InvalidBackupError(text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup');
  }
}

function parseEntry(input: unknown): BackupEntry {
  try {
    const record = recordSchema.parse(input);
    return {
      entityType: record.entityType,
      record: convertToLedgerRecord({ ...record, version: 0 }, 'pending'),
    };
  } catch {
    throw new InvalidBackupError('damaged');
  }
}

/** Validates the whole file. Rejects with `InvalidBackupError` if any part of it is unusable. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const json = parseJson(text);
  const format = formatSchema.safeParse(json).data;
  if (!format) throw new InvalidBackupError('notBackup');
  if (format.formatVersion > FORMAT_VERSION) throw new InvalidBackupError('newerFormat');
  const content = contentSchema.safeParse(json).data;
  if (!content) throw new InvalidBackupError('damaged');

  const seenIds = new Set<string>();
  function parseUniqueEntry(input: unknown): BackupEntry {
    const entry = parseEntry(input);
    if (seenIds.has(entry.record.id)) throw new InvalidBackupError('damaged');
    seenIds.add(entry.record.id);
    return entry;
  }

  return {
    exportedAt: new Date(content.exportedAt).toISOString(),
    ownerId: content.ownerId,
    entries: await mapInBatches(content.records, (batch) => batch.map(parseUniqueEntry), onProgress),
  };
}
