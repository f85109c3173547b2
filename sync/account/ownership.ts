import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, OWNER_ID, setLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { runWrite } from '@/db/records';
import { resetSyncedPhotos } from '@/db/repositories/photos';
import { resetSyncIssues } from '@/db/repositories/syncIssues';
import { resetRecordVersions } from '@/db/repositories/syncQueue';
import { markProfileBeforeReset } from '@/sync/firstProfile';
import { LAST_SYNCED_AT } from '@/sync/status';

export interface Owner {
  ownerId: string;
  phone: string;
}

const OWNER_PHONE = defineLocalValue('ownerPhone', z.string());
const SERVER_RESTORED_AT = defineLocalValue('serverRestoredAt', z.string());
const IS_DETACHED = defineLocalValue('isDetached', z.boolean());

export function getOwner(ledger: Ledger): Owner | null {
  const ownerId = getLocalValue(ledger, OWNER_ID);
  return ownerId === null ? null : { ownerId, phone: getLocalValue(ledger, OWNER_PHONE) ?? '' };
}

export function assignOwner(ledger: Ledger, { ownerId, phone }: Owner): void {
  runWrite(ledger, () => {
    setLocalValue(ledger, OWNER_ID, ownerId);
    setLocalValue(ledger, OWNER_PHONE, phone);
    setLocalValue(ledger, IS_DETACHED, null);
  });
}

/** Makes every record and photo new to any server, and the next pull start from the first record. */
function resetSyncProgress(ledger: Ledger): void {
  markProfileBeforeReset(ledger);
  resetRecordVersions(ledger);
  resetSyncIssues(ledger);
  resetSyncedPhotos(ledger);
  setLocalValue(ledger, SYNC_CURSOR, null);
  setLocalValue(ledger, LAST_SYNCED_AT, null);
}

/** A restored server lacks acknowledged records and reuses their versions, so each new `restoredAt` resends all. */
export function applyServerRestore(ledger: Ledger, restoredAt: string): void {
  if (restoredAt === getLocalValue(ledger, SERVER_RESTORED_AT)) {
    return;
  }
  runWrite(ledger, () => {
    resetSyncProgress(ledger);
    setLocalValue(ledger, SERVER_RESTORED_AT, restoredAt);
  });
}

/** Turns the ledger of a deleted account into an unowned one that was never backed up. */
export function detachLedger(ledger: Ledger): void {
  runWrite(ledger, () => {
    resetSyncProgress(ledger);
    setLocalValue(ledger, OWNER_ID, null);
    setLocalValue(ledger, OWNER_PHONE, null);
    setLocalValue(ledger, IS_DETACHED, true);
  });
}

/** A detached ledger joins another account only with the user's consent. */
export function isDetached(ledger: Ledger): boolean {
  return getLocalValue(ledger, IS_DETACHED) ?? false;
}
