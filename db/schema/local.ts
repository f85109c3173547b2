import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { VersionedSyncRecord } from '@/db/syncRecords';
import type { EntityType } from '@/domain/entities';

/** JSON values that belong to this file and never sync. See `db/localValues.ts`. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});

/** The other side of a conflict. */
export interface ConflictingRecord extends VersionedSyncRecord {
  /** A merge of two files displaced this edit before it was pushed, so this is its only copy. */
  isUnsent?: boolean;
  /** Further versions of the record. The last one gives the next push its `baseVersion`. */
  queuedVersions?: ConflictingRecord[];
}

/** One row per record in state `conflict` (with `serverRecord`) or `rejected` (with `error`). */
export const syncIssues = sqliteTable('sync_issues', {
  recordId: text('record_id').primaryKey(),
  entityType: text('entity_type').$type<EntityType>().notNull(),
  serverRecord: text('server_record', { mode: 'json' }).$type<ConflictingRecord>(),
  error: text('error'),
});

/** The aggregates that a download or a migration has yet to refresh; `key` is an id or a date. See `db/caches/aggregates.ts`. */
export const staleAggregates = sqliteTable(
  'stale_aggregates',
  {
    kind: text('kind', {
      enum: ['farmer', 'driver', 'fuelFill', 'tractor', 'date', 'farmerSearch', 'sessionSearch'],
    }).notNull(),
    key: text('key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.key] })],
);

/** The photos that need no further background transfer. See `sync/photos/photoSync.ts`. */
export const syncedPhotos = sqliteTable('synced_photos', {
  photoId: text('photo_id').primaryKey(),
});
