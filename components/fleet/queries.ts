import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { listImplements } from '@/db/repositories/implements';
import { listTractors } from '@/db/repositories/tractors';
import type { Implement, Tractor } from '@/domain/entities';

/** Includes archived tractors. */
export function useTractors(): UseQueryResult<Tractor[]> {
  return useLedgerQuery(['tractors'], listTractors);
}

/** Includes archived implements. */
export function useImplements(): UseQueryResult<Implement[]> {
  return useLedgerQuery(['implements'], listImplements);
}
