import type { EntityType } from '@/domain/entities';

/** A set of record ids, grouped by entity type. */
export type RecordIds = Map<EntityType, Set<string>>;

export function addRecordId(recordIds: RecordIds, entityType: EntityType, id: string): void {
  recordIds.set(entityType, (recordIds.get(entityType) ?? new Set<string>()).add(id));
}

export function listRecordIds(recordIds: RecordIds, ...entityTypes: EntityType[]): string[] {
  return entityTypes.flatMap((entityType) => [...(recordIds.get(entityType) ?? [])]);
}
