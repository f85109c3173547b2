import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { type HubSummary, loadHubSummary } from '@/db/reports/hub';

export function useHubSummary(): UseQueryResult<HubSummary> {
  return useLedgerQuery(['hubSummary'], loadHubSummary);
}
