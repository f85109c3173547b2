import { parsePayload } from '@/db/payloads';
import type { SyncRecord, VersionedSyncRecord } from '@/db/syncRecords';
import { deriveImportedDueId, deriveImportedFarmerId } from '@/domain/importedFarmer';

function isEdited({ createdAt, updatedAt }: SyncRecord): boolean {
  return Date.parse(updatedAt) > Date.parse(createdAt);
}

/**
 * Tells whether `local` only repeats an import that another device made earlier. The two copies differ when the
 * imports ran on different days, or when the first one was edited since. Two files with different dues do conflict.
 */
export function isRepeatedImport(local: VersionedSyncRecord, server: VersionedSyncRecord): boolean {
  if (local.version > 0 || isEdited(local)) return false;
  if (local.entityType === 'farmer') {
    return local.id === deriveImportedFarmerId(parsePayload('farmer', local.payload));
  }
  if (local.entityType === 'farmerAdjustment') {
    const { farmerId, amountPaise } = parsePayload('farmerAdjustment', local.payload);
    return (
      local.id === deriveImportedDueId(farmerId) &&
      (isEdited(server) || server.payload.amountPaise === amountPaise)
    );
  }
  return false;
}
