import { describeProfit } from '@/components/reports/describeProfit';
import type { BusinessReport } from '@/db/reports/businessReport';
import { calculateCashFlowPaise } from '@/domain/cashFlow';
import type { Localizer } from '@/i18n/localizer';

/** The report's totals as a message for a partner or an accountant. */
export function buildReportText(
  { range, totals, cashFlowTerms }: BusinessReport,
  localizer: Localizer,
): string {
  const { t, format } = localizer;
  const profit = describeProfit(totals.netProfitPaise, localizer);
  return [
    format.dateRange(range),
    `${t('reports.revenue')}: ${format.rupees(totals.revenuePaise)}`,
    `${t('terms.adjustmentKinds.write_off')}: ${format.rupees(totals.writeOffsPaise)}`,
    `${t('reports.costs')}: ${format.rupees(totals.costsPaise)}`,
    `${profit.label}: ${profit.value}`,
    `${t('reports.received')}: ${format.rupees(totals.receivedPaise)}`,
    `${t('reports.cashFlow')}: ${format.rupees(calculateCashFlowPaise(cashFlowTerms))}`,
  ].join('\n');
}
