import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import {
  loadTractorReport,
  listTractorOverviews,
  type TractorOverview,
  type TractorReport,
} from '@/db/reports/fleet';
import { listImplements } from '@/db/repositories/implements';
import { listTractors } from '@/db/repositories/tractors';
import type { Implement, Tractor } from '@/domain/entities';

/** Includes archived tractors. */
export function useTractors(): UseQueryResult<Tractor[]> {
  return useLedgerQuery(['tractors'], listTractors);
}

export function useTractorOverviews(): UseQueryResult<TractorOverview[]> {
  return useLedgerQuery(['tractorOverviews'], listTractorOverviews);
}

export function useTractorReport(tractorId: string): UseQueryResult<TractorReport | null> {
  return useLedgerQuery(['tractorReport', tractorId], (ledger, today) =>
    loadTractorReport(ledger, tractorId, today),
  );
}

/** Includes archived implements. */
export function useImplements(): UseQueryResult<Implement[]> {
  return useLedgerQuery(['implements'], listImplements);
}
