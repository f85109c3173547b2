import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BalanceCard } from '@/components/common/BalanceCard';
import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import type { ScreenProps } from '@/components/common/navigation';
import { RowValue } from '@/components/common/RowValue';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { CashFlowCard } from '@/components/reports/CashFlowCard';
import { describeProfit } from '@/components/reports/describeProfit';
import { useCashFlowTerms, useTotals } from '@/components/reports/queries';
import type { MoneyTotals } from '@/domain/totals';

/** Net profit as a sum; each term opens its entries. */
export function NetProfitScreen({ route, navigation }: ScreenProps<'NetProfit'>): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { range } = route.params;
  const { data: cashFlowTerms } = useCashFlowTerms(range);

  function renderTotals(totals: MoneyTotals): ReactElement {
    const { label, value, tone } = describeProfit(totals.netProfitPaise, localizer);
    return (
      <ScrollBody>
        <BalanceCard label={label} amount={value} tone={tone} caption={format.dateRange(range)} />
        <View>
          <ListRow
            hasChevron
            title={t('reports.revenue')}
            trailing={<RowValue value={format.signedRupees(totals.revenuePaise)} />}
            onPress={() => navigation.navigate('AccountEntries', { figure: 'revenue', range })}
          />
          <ListRow
            hasChevron
            title={t('terms.adjustmentKinds.write_off')}
            trailing={<RowValue value={format.signedRupees(-totals.writeOffsPaise)} />}
            onPress={() => navigation.navigate('AccountEntries', { figure: 'writeOffs', range })}
          />
          <ListRow
            hasChevron
            title={t('reports.costs')}
            trailing={<RowValue value={format.signedRupees(-totals.costsPaise)} />}
            onPress={() => navigation.navigate('CostEntries', { range })}
          />
        </View>
        <Banner message={t('reports.profitNote')} />
        {cashFlowTerms && <CashFlowCard terms={cashFlowTerms} />}
      </ScrollBody>
    );
  }

  return (
    <Screen title={t('reports.netProfit')}>
      <QueryView query={useTotals(range)}>{renderTotals}</QueryView>
    </Screen>
  );
}
