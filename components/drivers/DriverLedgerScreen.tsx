import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';

import { DriverActions } from './DriverActions';
import { DriverBalanceCard } from './DriverBalanceCard';
import { DriverLedgerRow } from './DriverLedgerRow';
import { useDriver, useDriverLedger } from './queries';

export function DriverLedgerScreen({ navigation, route }: ScreenProps<'DriverLedger'>): ReactElement {
  const { driverId } = route.params;
  const { t, format } = useLocalizer();
  const driverQuery = useDriver(driverId);
  const entriesQuery = useDriverLedger(driverId);
  const driver = driverQuery.data ?? undefined;

  const footer = (
    <Columns minColumnWidth={100}>
      <Button
        label={t('drivers.pay')}
        className="grow"
        onPress={() => navigation.navigate('DriverEntryForm', { driverId, kind: 'payout' })}
      />
      <Button
        variant="accent"
        label={t('drivers.settlement.add')}
        className="grow"
        onPress={() => navigation.navigate('SettlementForm', { driverId })}
      />
    </Columns>
  );

  return (
    <Screen
      title={driver?.name ?? ''}
      subtitle={driver && t(driver.archived ? 'common.archived' : 'common.driver')}
      headerAction={
        driver && {
          icon: 'pencil-outline',
          label: t('drivers.edit'),
          onPress: () => navigation.navigate('DriverForm', { driverId }),
        }
      }
      footer={driver && footer}
    >
      <QueryView query={driverQuery}>
        {(loadedDriver) => (
          <PagedList
            query={entriesQuery}
            getKey={(entry) => entry.id}
            getSectionTitle={(entry) => format.monthYear(entry.date)}
            renderRow={(entry) => <DriverLedgerRow entry={entry} />}
            header={
              <View className="gap-3 pb-1">
                <DriverBalanceCard driver={loadedDriver} />
                <DriverActions driver={loadedDriver} />
              </View>
            }
            empty={
              <EmptyState
                isCompact
                illustration="ledger"
                title={t('drivers.emptyLedger.title')}
                message={t('drivers.emptyLedger.message')}
              />
            }
            skeleton="detail"
          />
        )}
      </QueryView>
    </Screen>
  );
}
