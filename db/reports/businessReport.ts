import type { Ledger } from '@/db/ledger';
import {
  type ImplementRevenue,
  loadProfitByTractor,
  loadRevenueByImplement,
  type TractorProfit,
} from '@/db/reports/breakdowns';
import { type AgingBucketDues, loadAgingBuckets } from '@/db/reports/dues';
import { loadMonthlyReport, loadTotals, type MonthlyTotals } from '@/db/reports/totals';
import type { DateRange } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

export interface BusinessReport {
  range: DateRange;
  totals: MoneyTotals;
  months: MonthlyTotals[];
  /** Today's dues, whatever the range. */
  agingBuckets: AgingBucketDues[];
  tractorProfits: TractorProfit[];
  implementRevenues: ImplementRevenue[];
}

export function loadBusinessReport(ledger: Ledger, range: DateRange): BusinessReport {
  return {
    range,
    totals: loadTotals(ledger, range),
    months: loadMonthlyReport(ledger, range),
    agingBuckets: loadAgingBuckets(ledger),
    tractorProfits: loadProfitByTractor(ledger, range),
    implementRevenues: loadRevenueByImplement(ledger, range),
  };
}
