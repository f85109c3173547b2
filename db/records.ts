import { eq } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { ENTITY_TABLES } from '@/db/entityTables';
import { RecordNotFoundError } from '@/db/errors';
import { findStoredRecord } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { parsePayload, type PayloadInput } from '@/db/payloads';
import { getBaseVersion } from '@/db/pinnedVersions';
import { syncIssues } from '@/db/schema';
import { upsertRows } from '@/db/statements';
import { appendToWriteLog, runWrite } from '@/db/write';
import type { EntityType, LedgerRecord, RecordMetadata } from '@/domain/entities';

export { findRecord, findStoredRecord, findStoredRecords } from '@/db/findRecords';
export type { PayloadInput } from '@/db/payloads';
export { runWrite } from '@/db/write';

/** The greatest `createdAt` in the file, in epoch milliseconds. */
const LATEST_CREATION_TIME = defineLocalValue('latestCreationTime', z.number());

/**
 * Stores whole, already validated `records` exactly as given, metadata included, in one statement.
 * Pull, import and restore call it directly; every other write reaches it through the functions below.
 */
export function upsertRecords<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  records: readonly LedgerRecord<Type>[],
): void {
  if (records.length === 0) return;
  runWrite(ledger, () => {
    upsertRows<SQLiteTable>(ledger.database, ENTITY_TABLES[entityType], records);
    appendToWriteLog(ledger, { entityType, records });

    const creationTime = records.reduce(
      (latest, { createdAt }) => Math.max(latest, Date.parse(createdAt)),
      0,
    );
    if (creationTime > (getLocalValue(ledger, LATEST_CREATION_TIME) ?? 0)) {
      setLocalValue(ledger, LATEST_CREATION_TIME, creationTime);
    }
  });
}

/** Returns max(now, `previousTime` + 1 ms), so that timestamps increase even if the clock was set back. */
export function getTimestampAfter(ledger: Ledger, previousTime: number): string {
  return new Date(Math.max(ledger.getNow().getTime(), previousTime + 1)).toISOString();
}

function getStoredRecord<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  id: string,
): LedgerRecord<Type> {
  const record = findStoredRecord(ledger, entityType, id);
  if (!record) throw new RecordNotFoundError(entityType, id);
  return record;
}

/** Stores a local edit. It clears a rejection, but a conflict remains until the user picks a version. */
function storeEdit<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  edited: LedgerRecord<Type>,
): LedgerRecord<Type> {
  const record: LedgerRecord<Type> = {
    ...edited,
    updatedAt: getTimestampAfter(ledger, Date.parse(edited.updatedAt)),
    syncState: edited.syncState === 'conflict' ? 'conflict' : 'pending',
    version: getBaseVersion(ledger, edited),
  };
  runWrite(ledger, () => {
    if (edited.syncState === 'rejected') {
      ledger.database.delete(syncIssues).where(eq(syncIssues.recordId, edited.id)).run();
    }
    upsertRecords(ledger, entityType, [record]);
  });
  return record;
}

/** Creates the record with this `id`, or replaces its whole payload and restores it if it was deleted. */
export function saveRecord<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  input: PayloadInput<Type>,
  id: string = ledger.createId(),
): LedgerRecord<Type> {
  const payload = parsePayload(entityType, input);
  const stored = findStoredRecord(ledger, entityType, id);
  if (stored) return storeEdit(ledger, entityType, { ...stored, ...payload, deleted: false });

  const metadata: RecordMetadata = {
    id,
    // Entries of one date order by `createdAt`, and a new one must sort last.
    createdAt: getTimestampAfter(ledger, getLocalValue(ledger, LATEST_CREATION_TIME) ?? 0),
    updatedAt: ledger.getNow().toISOString(),
    deleted: false,
    syncState: 'pending',
    version: 0,
  };
  const record = { ...metadata, ...payload };
  upsertRecords(ledger, entityType, [record]);
  return record;
}

/** Creates a pending record. Throws if a record that is not deleted already has this `id`. */
export function createRecord<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  input: PayloadInput<Type>,
  id?: string,
): LedgerRecord<Type> {
  if (id !== undefined && findStoredRecord(ledger, entityType, id)?.deleted === false) {
    throw new Error(`A ${entityType} record with id ${id} already exists`);
  }
  return saveRecord(ledger, entityType, input, id);
}

/** Merges `changes` into the payload. A record that another phone deleted meanwhile is restored with the edit. */
export function updateRecord<Type extends EntityType>(
  ledger: Ledger,
  entityType: Type,
  id: string,
  changes: Partial<PayloadInput<Type>>,
): LedgerRecord<Type> {
  const stored = getStoredRecord(ledger, entityType, id);
  const payload = parsePayload(entityType, { ...stored, ...changes });
  return storeEdit(ledger, entityType, { ...stored, ...payload, deleted: false });
}

/** Marks the record deleted. The row remains as a tombstone for sync and for `restoreRecord`. */
export function deleteRecord(ledger: Ledger, entityType: EntityType, id: string): void {
  storeEdit(ledger, entityType, { ...getStoredRecord(ledger, entityType, id), deleted: true });
}

export function restoreRecord(ledger: Ledger, entityType: EntityType, id: string): void {
  storeEdit(ledger, entityType, { ...getStoredRecord(ledger, entityType, id), deleted: false });
}
