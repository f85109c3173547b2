import { sql } from 'drizzle-orm';
import { integer, text } from 'drizzle-orm/sqlite-core';

import { SYNC_STATES } from '@/domain/entities';

/** The `RecordMetadata` columns of every synced table. No table has foreign keys: sync can deliver a child first. */
export const metadataColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  syncState: text('sync_state', { enum: SYNC_STATES }).notNull(),
  version: integer('version').notNull(),
};

/** The condition of each table's partial index, which is its push queue. */
export const IS_PENDING = sql`sync_state = 'pending'`;

/** The condition of the partial index through which "Recently deleted" reads each large table. */
export const IS_DELETED = sql`deleted = 1`;
