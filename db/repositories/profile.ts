import { RecordNotFoundError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { findStoredRecord, updateRecord } from '@/db/records';
import type { Payload, Profile } from '@/domain/entities';
import { PROFILE_ID } from '@/domain/ids';

/** `openLedger` inserts the profile, so every ledger has one. */
export function getProfile(ledger: Ledger): Profile {
  const profile = findStoredRecord(ledger, 'profile', PROFILE_ID);
  if (!profile) throw new RecordNotFoundError('profile', PROFILE_ID);
  return profile;
}

export function updateProfile(ledger: Ledger, changes: Partial<Payload<'profile'>>): Profile {
  return updateRecord(ledger, 'profile', PROFILE_ID, changes);
}
