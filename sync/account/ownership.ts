import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, OWNER_ID, setLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { runWrite } from '@/db/records';
import { resetSyncedPhotos } from '@/db/repositories/photos';
import { resetRecordVersions } from '@/db/repositories/syncQueue';
import { LAST_SYNCED_AT } from '@/sync/status';

export interface Owner {
  ownerId: string;
  phone: string;
}

const OWNER_PHONE = defineLocalValue('ownerPhone', z.string());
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

/** Turns the ledger of a deleted account into an unowned one that was never backed up. */
export function detachLedger(ledger: Ledger): void {
  runWrite(ledger, () => {
    resetRecordVersions(ledger);
    resetSyncedPhotos(ledger);
    for (const localValue of [OWNER_ID, OWNER_PHONE, SYNC_CURSOR, LAST_SYNCED_AT]) {
      setLocalValue(ledger, localValue, null);
    }
    setLocalValue(ledger, IS_DETACHED, true);
  });
}

/** A detached ledger joins another account only with the user's consent. */
export function isDetached(ledger: Ledger): boolean {
  return getLocalValue(ledger, IS_DETACHED) ?? false;
}
