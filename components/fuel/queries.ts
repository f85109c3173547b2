import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import { listOpenFuelAlerts, type FuelAlert } from '@/db/repositories/fuelAlerts';
import { listFuelFills, type FuelFillDetails } from '@/db/repositories/fuelFills';
import { listMeasuredIntervals } from '@/db/repositories/fuelIntervals';
import { findPreviousReading, type ReadingPosition } from '@/db/repositories/meterReadings';
import type { AssessedFuelInterval } from '@/domain/fuelAlerts';

/** The latest interval and the five that form its baseline. */
const CHART_INTERVAL_COUNT = 6;

export function useFuelFills(tractorId: string): PagedQuery<FuelFillDetails> {
  return useLedgerPages(['fuelFills', tractorId], (ledger, cursor: Cursor | null) =>
    listFuelFills(ledger, tractorId, { cursor }),
  );
}

export function useChartIntervals(tractorId: string): UseQueryResult<AssessedFuelInterval[]> {
  return useLedgerQuery(['fuelChartIntervals', tractorId], (ledger) =>
    listMeasuredIntervals(ledger, tractorId, CHART_INTERVAL_COUNT),
  );
}

export function useOpenFuelAlerts(tractorId: string, limit: number): UseQueryResult<FuelAlert[]> {
  return useLedgerQuery(['openFuelAlerts', tractorId, limit], (ledger) =>
    listOpenFuelAlerts(ledger, { tractorId, limit }),
  );
}

export function usePreviousReading(position: ReadingPosition | null): UseQueryResult<string | null> {
  return useLedgerQuery(
    ['previousReading', position],
    (ledger) => position && findPreviousReading(ledger, position),
  );
}
