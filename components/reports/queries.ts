import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useLedgerPages, useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import { type BusinessReport, loadBusinessReport } from '@/db/reports/businessReport';
import { loadCashFlowTerms } from '@/db/reports/cashFlow';
import {
  type CostEntryDetails,
  type CostFilters,
  listCostEntries,
  listReceiptEntries,
  listRevenueEntries,
} from '@/db/reports/entries';
import { listWriteOffEntries } from '@/db/reports/entries';
import { loadFleetScore } from '@/db/reports/fleetScore';
import { loadTotals } from '@/db/reports/totals';
import type { AccountEntryDetails } from '@/db/repositories/accountEntries';
import type { CashFlowTerms } from '@/domain/cashFlow';
import type { DateRange } from '@/domain/dates';
import type { FleetScore } from '@/domain/fleetScore';
import type { MoneyTotals } from '@/domain/totals';

export interface AccountEntryFilter {
  /** The figure that the entries sum to. */
  figure: 'revenue' | 'received' | 'writeOffs';
  range: DateRange;
}

const ENTRY_LOADERS = {
  revenue: listRevenueEntries,
  received: listReceiptEntries,
  writeOffs: listWriteOffEntries,
};

export function useBusinessReport(range: DateRange): UseQueryResult<BusinessReport> {
  return useLedgerQuery(['businessReport', range], (ledger) => loadBusinessReport(ledger, range));
}

export function useTotals(range: DateRange): UseQueryResult<MoneyTotals> {
  return useLedgerQuery(['totals', range], (ledger) => loadTotals(ledger, range));
}

export function useCashFlowTerms(range: DateRange): UseQueryResult<CashFlowTerms> {
  return useLedgerQuery(['cashFlowTerms', range], (ledger) => loadCashFlowTerms(ledger, range));
}

export function useAccountEntries({ figure, range }: AccountEntryFilter): PagedQuery<AccountEntryDetails> {
  return useLedgerPages(['accountEntries', figure, range], (ledger, cursor: Cursor | null) =>
    ENTRY_LOADERS[figure](ledger, { range, cursor }),
  );
}

export function useCostEntries(filters: CostFilters): PagedQuery<CostEntryDetails> {
  return useLedgerPages(['costEntries', filters], (ledger, cursor: Cursor | null) =>
    listCostEntries(ledger, { ...filters, cursor }),
  );
}

export function useFleetScore(): UseQueryResult<{ fleetScore: FleetScore | null }> {
  return useLedgerQuery(['fleetScore'], (ledger) => ({ fleetScore: loadFleetScore(ledger) }));
}
