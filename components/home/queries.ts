import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { type HomeSummary, loadHomeSummary } from '@/db/reports/home';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useLedgerQuery(['homeSummary'], loadHomeSummary);
}
