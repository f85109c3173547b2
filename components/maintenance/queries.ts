import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import type { CostEntryDetails } from '@/db/reports/entries';
import { findTaskStatus, listTaskStatuses, type TaskStatus } from '@/db/repositories/maintenanceTasks';
import {
  listLinkableServiceCosts,
  listServiceRecords,
  type ServiceCostRequest,
  type ServiceDetails,
} from '@/db/repositories/serviceRecords';
import type { Tractor } from '@/domain/entities';

export function useTractorTasks(tractor: Tractor): UseQueryResult<TaskStatus[]> {
  return useLedgerQuery(['tractorTasks', tractor.id, tractor.updatedAt], (ledger) =>
    listTaskStatuses(ledger, [tractor]),
  );
}

export function useTaskStatus(taskId: string): UseQueryResult<TaskStatus | null> {
  return useLedgerQuery(['taskStatus', taskId], (ledger) => findTaskStatus(ledger, taskId));
}

export function useServiceRecords(taskId: string): PagedQuery<ServiceDetails> {
  return useLedgerPages(['serviceRecords', taskId], (ledger, cursor: Cursor | null) =>
    listServiceRecords(ledger, taskId, { cursor }),
  );
}

export function useLinkableServiceCosts(request: ServiceCostRequest): UseQueryResult<CostEntryDetails[]> {
  return useLedgerQuery(['linkableServiceCosts', request], (ledger) =>
    listLinkableServiceCosts(ledger, request),
  );
}
