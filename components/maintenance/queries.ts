import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import { findTaskStatus, listTaskStatuses, type TaskStatus } from '@/db/repositories/maintenanceTasks';
import {
  listLinkableExpenses,
  listServiceRecords,
  type LinkableExpenseFilter,
  type ServiceDetails,
} from '@/db/repositories/serviceRecords';
import type { Expense, Tractor } from '@/domain/entities';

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

export function useLinkableExpenses(filter: LinkableExpenseFilter): UseQueryResult<Expense[]> {
  return useLedgerQuery(['linkableServiceExpenses', filter], (ledger) =>
    listLinkableExpenses(ledger, filter),
  );
}
