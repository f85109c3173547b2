import type { Ledger } from '@/db/ledger';
import {
  type ImplementRevenue,
  loadProfitByTractor,
  loadRevenueByImplement,
  type TractorProfit,
} from '@/db/reports/breakdowns';
import { loadCashFlowTerms } from '@/db/reports/cashFlow';
import { type AgingBucketDues, loadAgingBuckets } from '@/db/reports/dues';
import { loadMonthlyReport, loadTotals, type MonthlyTotals } from '@/db/reports/totals';
import type { CashFlowTerms } from '@/domain/cashFlow';
import type { DateRange } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

export interface BusinessReport {
  range: DateRange;
  totals: MoneyTotals;
  cashFlowTerms: CashFlowTerms;
  months: MonthlyTotals[];
  /** Today's dues, whatever the range. */
  agingBuckets: AgingBucketDues[];
  tractorProfits: TractorProfit[];
  implementRevenues: ImplementRevenue[];
}

export function loadBusinessReport(ledger: Ledger, range: DateRange): BusinessReport {
  const totals = loadTotals(ledger, range);
  return {
    range,
    totals,
    cashFlowTerms: loadCashFlowTerms(ledger, range, totals),
    months: loadMonthlyReport(ledger, range),
    agingBuckets: loadAgingBuckets(ledger),
    tractorProfits: loadProfitByTractor(ledger, range, totals),
    implementRevenues: loadRevenueByImplement(ledger, range, totals),
  };
}
