import type { ReactElement } from 'react';

import type { Action } from '@/components/common/action';
import { ArchivableList } from '@/components/common/ArchivableList';
import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { StatTile } from '@/components/common/StatTile';
import type { DriverBalance } from '@/db/repositories/drivers';
import { sumDriverBalances } from '@/domain/driverAccount';

import { DriverCard } from './DriverCard';
import { useDrivers } from './queries';

function DriverList({ drivers }: { drivers: DriverBalance[] }): ReactElement {
  const { t, format } = useLocalizer();
  const { ownerOwesPaise, driversOwePaise } = sumDriverBalances(drivers);
  return (
    <ScrollBody hasFab>
      <Columns>
        <StatTile label={t('drivers.totals.ownerOwes')} value={format.rupees(ownerOwesPaise)} />
        <StatTile label={t('drivers.totals.driverOwes')} value={format.rupees(driversOwePaise)} />
      </Columns>
      <ArchivableList
        items={drivers}
        renderItem={(driver) => <DriverCard key={driver.id} driver={driver} />}
      />
    </ScrollBody>
  );
}

export function DriversScreen({ navigation }: ScreenProps<'Drivers'>): ReactElement {
  const { t } = useLocalizer();
  const driversQuery = useDrivers();
  const addAction: Action = {
    icon: 'plus',
    label: t('drivers.add'),
    onPress: () => navigation.navigate('DriverForm'),
  };

  return (
    <Screen title={t('drivers.title')} fab={driversQuery.data?.length ? addAction : undefined} hasAdBanner>
      <QueryView query={driversQuery} skeleton="cards">
        {(drivers) =>
          drivers.length > 0 ? (
            <DriverList drivers={drivers} />
          ) : (
            <ScrollBody>
              <EmptyState
                illustration="driver"
                title={t('drivers.empty.title')}
                message={t('drivers.empty.message')}
                action={addAction}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
