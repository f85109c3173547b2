import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { getProfile } from '@/db/repositories/profile';
import type { VersionedSyncRecord } from '@/db/syncRecords';

/** The `updatedAt` of a profile that had been synced when its version was reset to 0. */
const RESET_PROFILE_UPDATED_AT = defineLocalValue('resetProfileUpdatedAt', z.string());

/** Call it before a reset of versions, after which a synced profile would look like one from onboarding. */
export function markProfileBeforeReset(ledger: Ledger): void {
  const { version, updatedAt } = getProfile(ledger);
  if (version > 0) setLocalValue(ledger, RESET_PROFILE_UPDATED_AT, updatedAt);
}

/** Tells whether `record` is a profile from onboarding, written without knowledge of the account's. */
export function isFirstProfile(ledger: Ledger, record: VersionedSyncRecord): boolean {
  return (
    record.entityType === 'profile' &&
    record.version === 0 &&
    record.updatedAt !== getLocalValue(ledger, RESET_PROFILE_UPDATED_AT)
  );
}
