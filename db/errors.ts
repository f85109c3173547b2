import type { EntityType } from '@/domain/entities';

export class DiskFullError extends Error {
  override name = 'DiskFullError';

  constructor(cause: unknown) {
    super('SQLite reported SQLITE_FULL; the transaction was rolled back', { cause });
  }
}

export class MigrationError extends Error {
  override name = 'MigrationError';

  constructor(fileVersion: number, targetVersion: number, cause: unknown) {
    super(`Migration from schema version ${fileVersion} to ${targetVersion} failed and was rolled back`, {
      cause,
    });
  }
}

/** The file was written by a newer release of the app. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(fileVersion: number, supportedVersion: number) {
    super(`Schema version ${fileVersion} is newer than the supported version ${supportedVersion}`);
  }
}

/** The message names field paths only, because values are ledger text and errors reach crash reports. */
export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
  readonly fieldPaths: string[];

  constructor(entityType: EntityType, fieldPaths: string[]) {
    super(`Invalid ${entityType} payload in fields: ${fieldPaths.join(', ')}`);
    this.fieldPaths = fieldPaths;
  }
}

export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(entityType: EntityType, id: string) {
    super(`No ${entityType} record has id ${id}`);
  }
}

/** expo-sqlite exposes no result code, so SQLite's own message is the one signal that all drivers share. */
function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.message.includes('database or disk is full') || isDiskFull(error.cause);
}

/** Returns a `DiskFullError` if SQLITE_FULL caused `error`, and otherwise `error` itself. */
export function translateWriteError(error: unknown): unknown {
  return !(error instanceof DiskFullError) && isDiskFull(error) ? new DiskFullError(error) : error;
}
