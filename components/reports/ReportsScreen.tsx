import { type ReactElement, useState } from 'react';

import type { IconAction } from '@/components/common/action';
import { DateRangeBox } from '@/components/common/form/DateRangeBox';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { TopTabs } from '@/components/common/TopTabs';
import { buildReportText } from '@/components/reports/buildReportText';
import { useBusinessReport } from '@/components/reports/queries';
import { ReportCards } from '@/components/reports/ReportCards';
import { type DateRange, getFinancialYearRange, getMonthRange, getTrailingMonthsRange } from '@/domain/dates';

type ReportPeriod = 'sixMonths' | 'year' | 'custom';

export function ReportsScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const { sharing } = useServices();
  const { runAction } = useFeedback();
  const [period, setPeriod] = useState<ReportPeriod>('sixMonths');
  const [customRange, setCustomRange] = useState(() => ({ ...getTrailingMonthsRange(today, 3), to: today }));
  const ranges: Record<ReportPeriod, DateRange> = {
    sixMonths: getTrailingMonthsRange(today, 6),
    year: { from: getFinancialYearRange(today).from, to: getMonthRange(today).to },
    custom: customRange,
  };
  const reportQuery = useBusinessReport(ranges[period]);
  const { data: report } = reportQuery;

  const shareAction: IconAction | undefined = report && {
    icon: 'export-variant',
    label: t('common.share'),
    onPress: () => runAction(() => sharing.shareText(buildReportText(report, localizer))),
  };

  return (
    <Screen title={t('reports.title')} headerAction={shareAction}>
      <TopTabs<ReportPeriod>
        value={period}
        onChange={setPeriod}
        options={[
          { value: 'sixMonths', label: t('reports.periods.sixMonths') },
          { value: 'year', label: t('reports.periods.year') },
          { value: 'custom', label: t('dates.custom') },
        ]}
      />
      <ScrollBody>
        {period === 'custom' && (
          <DateRangeBox value={customRange} onChange={setCustomRange} maximumDate={today} />
        )}
        <QueryView query={reportQuery} skeleton="cards">
          {(data) => <ReportCards report={data} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
