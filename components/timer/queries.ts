import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { suggestPrice, type PriceSuggestion } from '@/db/repositories/sessionDefaults';
import { findWorkTimer } from '@/db/repositories/workTimer';
import type { TimedJob, WorkTimer } from '@/domain/workTimer';

export function useWorkTimer(): UseQueryResult<WorkTimer | null> {
  return useLedgerQuery(['workTimer'], findWorkTimer);
}

export function useHourlyPrice({ farmerId, implementId }: TimedJob): UseQueryResult<PriceSuggestion | null> {
  return useLedgerQuery(['hourlyPrice', farmerId, implementId], (ledger) =>
    suggestPrice(ledger, { farmerId, implementId, unit: 'hour' }),
  );
}
