import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { AgingCard } from '@/components/reports/AgingCard';
import { CashFlowCard } from '@/components/reports/CashFlowCard';
import { CostsCard } from '@/components/reports/CostsCard';
import { ImplementRevenueCard } from '@/components/reports/ImplementRevenueCard';
import { MonthlyCards } from '@/components/reports/MonthlyCards';
import { NoEntriesState } from '@/components/reports/NoEntriesState';
import { ProfitByTractorCard } from '@/components/reports/ProfitByTractorCard';
import type { BusinessReport } from '@/db/reports/businessReport';

export function ReportCards({ report }: { report: BusinessReport }): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const { billedPaise, netProfitPaise } = report.totals;

  if ([billedPaise, netProfitPaise, ...Object.values(report.cashFlowTerms)].every((paise) => paise === 0)) {
    return (
      <>
        <NoEntriesState
          action={{ label: t('reports.empty.action'), icon: 'plus', onPress: () => navigate('SessionForm') }}
        />
        <AgingCard buckets={report.agingBuckets} />
      </>
    );
  }
  return (
    <>
      <MonthlyCards report={report} />
      <AgingCard buckets={report.agingBuckets} />
      <CostsCard report={report} />
      <CashFlowCard terms={report.cashFlowTerms} />
      <ProfitByTractorCard rows={report.tractorProfits} />
      <ImplementRevenueCard rows={report.implementRevenues} />
    </>
  );
}
