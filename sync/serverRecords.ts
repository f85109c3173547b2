import type { ApiSchemas } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { VersionedSyncRecord } from '@/db/syncRecords';
import { groupItems } from '@/domain/collections';
import { ENTITY_TYPES, type EntityType } from '@/domain/entities';

/** Narrows `entityType`. An unknown type comes from a newer release, and skipping it would lose the record. */
export function parseServerRecord(record: ApiSchemas['ServerRecord']): VersionedSyncRecord {
  const entityType = ENTITY_TYPES.find((knownType) => knownType === record.entityType);
  if (!entityType) {
    throw new ApiError('upgrade_required');
  }
  return { ...record, entityType };
}

export function groupByEntityType<Item extends { entityType: EntityType }>(
  items: readonly Item[],
): Map<EntityType, Item[]> {
  return groupItems(items, (item) => item.entityType);
}
