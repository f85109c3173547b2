import type { ApiSchemas } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { VersionedSyncRecord } from '@/db/syncRecords';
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
  const groups = new Map<EntityType, Item[]>();
  for (const item of items) {
    const group = groups.get(item.entityType) ?? [];
    group.push(item);
    groups.set(item.entityType, group);
  }
  return groups;
}
