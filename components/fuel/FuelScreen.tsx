import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/common/action';
import { Fab } from '@/components/common/Fab';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { PerTractorScreen } from '@/components/fleet/PerTractorScreen';
import type { TractorOverview } from '@/db/reports/fleet';

import { ConsumptionChart } from './ConsumptionChart';
import { FuelAlertList } from './FuelAlertList';
import { FuelFillRow } from './FuelFillRow';
import { useChartIntervals, useFuelFills } from './queries';

function FuelLog({ tractor }: { tractor: TractorOverview }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { data: intervals } = useChartIntervals(tractor.id);
  const fillsQuery = useFuelFills(tractor.id);
  const hasFills = Boolean(fillsQuery.data?.length);
  const addAction: Action = {
    label: t('fuel.addFill'),
    icon: 'plus',
    onPress: () => navigation.navigate('FuelFillForm', { tractorId: tractor.id }),
  };
  const header = (
    <View className="gap-3 py-1">
      <FuelAlertList tractor={tractor} />
      {intervals && <ConsumptionChart intervals={intervals} />}
    </View>
  );
  return (
    <>
      <PagedList
        query={fillsQuery}
        getKey={(fill) => fill.id}
        getSectionTitle={(fill) => format.monthYear(fill.date)}
        renderRow={(fill) => <FuelFillRow fill={fill} />}
        header={hasFills ? header : undefined}
        empty={
          <EmptyState
            illustration="fuel"
            title={t('fuel.empty.title')}
            message={t('fuel.howItWorks')}
            action={addAction}
          />
        }
        skeleton="detail"
        hasFab={hasFills}
      />
      {hasFills && <Fab {...addAction} />}
    </>
  );
}

export function FuelScreen({ navigation, route }: ScreenProps<'Fuel'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <PerTractorScreen
      title={t('fuel.title')}
      tractorId={route.params?.tractorId}
      onSelectTractor={(tractorId) => navigation.setParams({ tractorId })}
      hasWarning={(tractor) => tractor.openAlertCount > 0}
    >
      {(tractor) => <FuelLog tractor={tractor} />}
    </PerTractorScreen>
  );
}
