import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StatTile } from '@/components/common/StatTile';
import { describeProfit } from '@/components/reports/describeProfit';
import type { DateRange } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

export function MonthFigures({ range, totals }: { range: DateRange; totals: MoneyTotals }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader
        title={format.monthHeading(range.from)}
        action={{ label: t('reports.title'), onPress: () => navigate('Reports') }}
      />
      <Columns>
        <StatTile
          label={t('reports.revenue')}
          value={format.rupees(totals.revenuePaise)}
          onPress={() => navigate('AccountEntries', { figure: 'revenue', range })}
        />
        <StatTile
          label={t('reports.received')}
          value={format.rupees(totals.receivedPaise)}
          tone="success"
          onPress={() => navigate('AccountEntries', { figure: 'received', range })}
        />
      </Columns>
      <Columns>
        <StatTile
          label={t('reports.fuelSpend')}
          value={format.rupees(totals.costsByCategory.diesel)}
          onPress={() => navigate('CostEntries', { range, category: 'diesel' })}
        />
        <StatTile
          {...describeProfit(totals.netProfitPaise, localizer)}
          onPress={() => navigate('NetProfit', { range })}
        />
      </Columns>
    </>
  );
}
