import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ChartPoint } from '@/components/charts/ChartFrame';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { TrendChart } from '@/components/charts/TrendChart';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { describeProfit } from '@/components/reports/describeProfit';
import { ReportCard } from '@/components/reports/ReportCard';
import type { BusinessReport } from '@/db/reports/businessReport';

import { type ChartPeriod, listChartPeriods } from './chartPeriods';

export function MonthlyCards({
  report: { range, totals, months },
}: {
  report: BusinessReport;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { navigate } = useNavigation();
  const periods = listChartPeriods(months, localizer);

  function buildPoint({ key, label }: ChartPeriod, paise: number): ChartPoint {
    return {
      key,
      label,
      value: paise,
      // The card's total carries the rupee sign; a column is too narrow for it.
      valueText: format.compactRupees(paise).replace('₹', ''),
      spokenText: format.rupees(paise),
    };
  }

  return (
    <>
      <ReportCard
        label={t('reports.revenue')}
        value={format.rupees(totals.revenuePaise)}
        onPress={() => navigate('AccountEntries', { figure: 'revenue', range })}
      >
        <ColumnChart
          columns={periods.map((period, index) => ({
            ...buildPoint(period, period.revenuePaise),
            color: index === periods.length - 1 ? 'primary' : 'accent',
          }))}
        />
      </ReportCard>
      <ReportCard
        {...describeProfit(totals.netProfitPaise, localizer)}
        onPress={() => navigate('NetProfit', { range })}
      >
        <TrendChart points={periods.map((period) => buildPoint(period, period.netProfitPaise))} />
      </ReportCard>
    </>
  );
}
