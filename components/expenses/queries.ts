import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import {
  listCostEntries,
  loadCostsByCategory,
  type CostEntryDetails,
  type CostFilters,
} from '@/db/reports/entries';
import { listLinkableCosts, type CostLinkRequest } from '@/db/repositories/linkTargets';
import type { DateRange } from '@/domain/dates';
import type { ExpenseCategory } from '@/domain/entities';

export function useExpenseEntries(filters: CostFilters): PagedQuery<CostEntryDetails> {
  return useLedgerPages(['expenseEntries', filters], (ledger, cursor: Cursor | null) =>
    listCostEntries(ledger, { ...filters, cursor, includeAllExpenses: true }),
  );
}

export function useCostsByCategory(
  range: DateRange,
  tractorId: string | null,
): UseQueryResult<Record<ExpenseCategory, number>> {
  return useLedgerQuery(['costsByCategory', range, tractorId], (ledger) =>
    loadCostsByCategory(ledger, range, tractorId),
  );
}

export function useLinkableCosts(request: CostLinkRequest): UseQueryResult<CostEntryDetails[]> {
  return useLedgerQuery(['linkableCosts', request], (ledger) => listLinkableCosts(ledger, request));
}
