import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { getProfile } from '@/db/repositories/profile';
import type { Profile } from '@/domain/entities';

export function useProfile(): UseQueryResult<Profile> {
  return useLedgerQuery(['profile'], getProfile);
}
