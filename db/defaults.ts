import type { Database } from '@/db/database';
import { farmImplements, profiles } from '@/db/schema';
import { runTransaction } from '@/db/transaction';
import { BUILT_IN_IMPLEMENT_KINDS, type RecordMetadata, type Unit } from '@/domain/entities';
import { deriveImplementId, PROFILE_ID } from '@/domain/ids';

const DEFAULT_UNITS: Record<(typeof BUILT_IN_IMPLEMENT_KINDS)[number], Unit> = {
  rotavator: 'acre',
  cultivator: 'acre',
  trolley: 'trip',
  thresher: 'hour',
  plough: 'acre',
  laser_leveler: 'hour',
  harvester: 'acre',
  baler: 'bale',
};

/** A default record keeps this `createdAt` for ever, and this `updatedAt` until its first edit. */
export const DEFAULT_TIMESTAMP = new Date(0).toISOString();

/** `synced` at version 0: a default is never pushed, and a pull replaces it with the account's edited copy. */
const DEFAULT_METADATA: Omit<RecordMetadata, 'id'> = {
  createdAt: DEFAULT_TIMESTAMP,
  updatedAt: DEFAULT_TIMESTAMP,
  deleted: false,
  syncState: 'synced',
  version: 0,
};

export function isUntouchedDefault({ syncState, version }: RecordMetadata): boolean {
  return syncState === 'synced' && version === 0;
}

/** Inserts the profile and the built-in implements where they are missing. */
export function insertDefaultRecords(database: Database): void {
  const builtInImplements = BUILT_IN_IMPLEMENT_KINDS.map((kind) => ({
    ...DEFAULT_METADATA,
    id: deriveImplementId(kind),
    kind,
    defaultUnit: DEFAULT_UNITS[kind],
    archived: false,
  }));
  runTransaction(database, () => {
    database
      .insert(profiles)
      .values({ ...DEFAULT_METADATA, id: PROFILE_ID, currency: 'INR' })
      .onConflictDoNothing()
      .run();
    database.insert(farmImplements).values(builtInImplements).onConflictDoNothing().run();
  });
}
