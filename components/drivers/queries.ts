import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { listDrivers, type DriverBalance } from '@/db/repositories/drivers';

/** Includes archived drivers, last. */
export function useDrivers(): UseQueryResult<DriverBalance[]> {
  return useLedgerQuery(['drivers'], (ledger) => listDrivers(ledger, { includeArchived: true }));
}
