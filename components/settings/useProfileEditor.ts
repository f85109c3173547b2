import { useState } from 'react';

import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { getProfile, updateProfile } from '@/db/repositories/profile';
import type { Payload, Profile } from '@/domain/entities';

interface ProfileEditor {
  /** The profile as it was when the form opened. */
  profile: Profile;
  saveProfile: (changes: Partial<Payload<'profile'>>) => SaveResult;
}

export function useProfileEditor(): ProfileEditor {
  const ledger = useLedger();
  const [profile] = useState(() => getProfile(ledger));
  return {
    profile,
    saveProfile(changes) {
      updateProfile(ledger, changes);
      return {};
    },
  };
}
