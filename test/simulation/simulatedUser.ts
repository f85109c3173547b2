import type { Ledger } from '@/db/ledger';
import { pinBaseVersions } from '@/db/pinnedVersions';
import { deleteRecord, findStoredRecords, restoreRecord, updateRecord } from '@/db/records';
import { convertToSyncRecord, type SyncRecord } from '@/db/syncRecords';
import type { Random } from '@/dev/demo/random';
import { ENTITY_TYPES, type EntityType } from '@/domain/entities';
import { PROFILE_ID } from '@/domain/ids';
import { findConflictVersions, keepVersion } from '@/sync/conflictVersions';
import { buildContentKey, listRecordReferences } from '@/test/ledgerContent';
import { addRecordOfType, ENTITY_OPERATIONS } from '@/test/simulation/entityOperations';

/** Edits favour this many records, so that devices often change the same one. */
const CONTENDED_RECORD_COUNT = 5;

function loadRecord(ledger: Ledger, { entityType, id }: { entityType: EntityType; id: string }) {
  const [record] = findStoredRecords(ledger, entityType, [id]);
  if (!record) throw new Error(`No ${entityType} record has id ${id}`);
  return convertToSyncRecord(entityType, record);
}

/** Makes random changes on any device, and remembers each version that it saved and each that it replaced. */
export function createSimulatedUser(random: Random) {
  const savedVersions = new Set<string>();
  const replacedVersions = new Set<string>();
  const paymentIds = new Set<string>();
  let serial = 0;
  let resolvedConflictCount = 0;
  let openFormRecordId: string | null = null;

  function pickRecord(ledger: Ledger) {
    const records = listRecordReferences(ledger).filter(
      ({ id, syncState }) => syncState !== 'rejected' && id !== openFormRecordId,
    );
    const contendedRecords = records.slice(0, CONTENDED_RECORD_COUNT);
    const pendingRecords = records.filter((record) => record.syncState === 'pending');
    const candidates = random.pickItem([records, contendedRecords, [...contendedRecords, ...pendingRecords]]);
    return loadRecord(ledger, random.pickItem(candidates));
  }

  function trackReplacement(ledger: Ledger, shownRecord: SyncRecord) {
    replacedVersions.add(buildContentKey(shownRecord));
    savedVersions.add(buildContentKey(loadRecord(ledger, shownRecord)));
  }

  /** Saves every field of `shownRecord`, as a form does, with one of them changed. */
  function editRecord(ledger: Ledger, shownRecord = pickRecord(ledger)) {
    const { entityType, id, payload } = shownRecord;
    const change = ENTITY_OPERATIONS[entityType].buildChange((serial += 1));
    updateRecord(ledger, entityType, id, { ...payload, ...change });
    trackReplacement(ledger, shownRecord);
  }

  async function editInForm(ledger: Ledger, runWhileOpen: () => Promise<void>) {
    const shownRecord = pickRecord(ledger);
    const unpinVersions = pinBaseVersions(ledger);
    openFormRecordId = shownRecord.id;
    await runWhileOpen();
    editRecord(ledger, shownRecord);
    openFormRecordId = null;
    unpinVersions();
  }

  function addRecord(ledger: Ledger, entityType = random.pickItem(ENTITY_TYPES)) {
    if (entityType === 'profile') {
      editRecord(ledger, loadRecord(ledger, { entityType, id: PROFILE_ID }));
      return;
    }
    const existingIds = new Set(listRecordReferences(ledger).map(({ id }) => id));
    addRecordOfType(ledger, entityType, (serial += 1));
    for (const reference of listRecordReferences(ledger).filter(({ id }) => !existingIds.has(id))) {
      savedVersions.add(buildContentKey(loadRecord(ledger, reference)));
      if (reference.entityType === 'payment') paymentIds.add(reference.id);
    }
  }

  function toggleDeletion(ledger: Ledger) {
    const record = pickRecord(ledger);
    if (record.entityType === 'profile') return;
    (record.deleted ? restoreRecord : deleteRecord)(ledger, record.entityType, record.id);
    trackReplacement(ledger, record);
  }

  function resolveConflicts(ledger: Ledger) {
    for (const { id, syncState } of listRecordReferences(ledger)) {
      const conflict = syncState === 'conflict' && findConflictVersions(ledger, id);
      if (!conflict) continue;
      const chosenVersion = random.pickItem(conflict.versions);
      for (const version of conflict.versions) {
        if (version !== chosenVersion) replacedVersions.add(buildContentKey(version));
      }
      keepVersion(ledger, conflict, chosenVersion);
      resolvedConflictCount += 1;
    }
  }

  /** Returns the saved versions that are not in `ledger` although no user saw and replaced them. */
  function listLostVersions(ledger: Ledger) {
    const records = listRecordReferences(ledger).map((reference) => loadRecord(ledger, reference));
    const currentVersions = new Set(records.map(buildContentKey));
    return [...savedVersions].filter((key) => !currentVersions.has(key) && !replacedVersions.has(key));
  }

  return {
    paymentIds,
    getResolvedConflictCount: () => resolvedConflictCount,
    addRecord,
    editRecord,
    editInForm,
    toggleDeletion,
    resolveConflicts,
    listLostVersions,
  };
}
