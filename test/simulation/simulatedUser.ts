import type { Ledger } from '@/db/ledger';
import { deleteRecord, restoreRecord, updateRecord } from '@/db/records';
import type { Random } from '@/dev/demo/random';
import { ENTITY_TYPES } from '@/domain/entities';
import { findConflict, resolveConflict } from '@/sync/conflicts';
import { addRecordOfType, ENTITY_OPERATIONS } from '@/test/simulation/entityOperations';
import { buildContentKey, listAllRecords } from '@/test/simulation/ledgerContent';

/** Edits favour this many records, so that devices often change the same one. */
const CONTENDED_RECORD_COUNT = 5;

/** Makes random changes on any device, and remembers each version that it saved and each that it replaced. */
export function createSimulatedUser(random: Random) {
  const savedVersions = new Set<string>();
  const replacedVersions = new Set<string>();
  const paymentIds = new Set<string>();
  let serial = 0;
  let resolvedConflictCount = 0;

  function trackChange(ledger: Ledger, applyChange: () => void) {
    const keysBefore = new Set(listAllRecords(ledger).map(buildContentKey));
    applyChange();
    for (const record of listAllRecords(ledger)) {
      const key = buildContentKey(record);
      const isUnchanged = keysBefore.delete(key);
      if (isUnchanged) continue;
      savedVersions.add(key);
      if (record.entityType === 'payment') paymentIds.add(record.id);
    }
    keysBefore.forEach((key) => replacedVersions.add(key));
  }

  function pickRecord(ledger: Ledger) {
    const records = listAllRecords(ledger).filter((record) => record.syncState !== 'rejected');
    const contendedRecords = [...records]
      .sort((left, right) => left.id.localeCompare(right.id))
      .slice(0, CONTENDED_RECORD_COUNT);
    const pendingRecords = records.filter((record) => record.syncState === 'pending');
    return random.pickItem(
      random.pickItem([records, contendedRecords, [...contendedRecords, ...pendingRecords]]),
    );
  }

  return {
    paymentIds,
    getResolvedConflictCount: () => resolvedConflictCount,
    addRecord: (ledger: Ledger, entityType = random.pickItem(ENTITY_TYPES)) =>
      trackChange(ledger, () => addRecordOfType(ledger, entityType, (serial += 1))),
    editRecord: (ledger: Ledger) => {
      const { entityType, id } = pickRecord(ledger);
      const change = ENTITY_OPERATIONS[entityType].buildChange((serial += 1));
      trackChange(ledger, () => updateRecord(ledger, entityType, id, change));
    },
    toggleDeletion: (ledger: Ledger) => {
      const { entityType, id, deleted } = pickRecord(ledger);
      if (entityType === 'profile') return;
      trackChange(ledger, () => (deleted ? restoreRecord : deleteRecord)(ledger, entityType, id));
    },
    resolveConflicts: (ledger: Ledger) => {
      for (const { id, syncState } of listAllRecords(ledger)) {
        const conflict = syncState === 'conflict' && findConflict(ledger, id);
        if (!conflict) continue;
        const keepsLocal = random.pickBoolean(0.5);
        replacedVersions.add(buildContentKey(keepsLocal ? conflict.server : conflict.local));
        resolveConflict(ledger, conflict, keepsLocal ? 'local' : 'server');
        resolvedConflictCount += 1;
      }
    },
    /** Returns the saved versions that are not in `ledger` although no user saw and replaced them. */
    listLostVersions: (ledger: Ledger) => {
      const currentVersions = new Set(listAllRecords(ledger).map(buildContentKey));
      return [...savedVersions].filter((key) => !currentVersions.has(key) && !replacedVersions.has(key));
    },
  };
}
