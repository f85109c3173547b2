import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { TextButton } from '@/components/common/TextButton';
import type { DriverBalance } from '@/db/repositories/drivers';
import { getDriverBalanceState } from '@/domain/driverAccount';

import { DRIVER_BALANCE_TONES } from './balanceTones';

export function DriverCard({ driver }: { driver: DriverBalance }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { id: driverId, name, dailyWagePaise, balancePaise, archived } = driver;
  const state = getDriverBalanceState(balancePaise);

  return (
    <Card>
      <View className="-my-2.5">
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={
            dailyWagePaise ? t('drivers.wagePerDay', { amount: format.rupees(dailyWagePaise) }) : null
          }
          syncState={driver.syncState}
          trailing={
            <>
              <Badge
                variant="strong"
                tone={DRIVER_BALANCE_TONES[state]}
                label={format.rupees(Math.abs(balancePaise))}
              />
              <AppText variant="caption" className={isNarrow ? 'shrink' : 'max-w-[112px] text-right'}>
                {t(`drivers.balance.${state}`)}
              </AppText>
            </>
          }
          hasDivider={!archived}
          onPress={() => navigation.navigate('DriverLedger', { driverId })}
        />
        {!archived && (
          <TextButton
            icon="clipboard-check-outline"
            label={t('drivers.settlement.add')}
            className="justify-center"
            onPress={() => navigation.navigate('SettlementForm', { driverId })}
          />
        )}
      </View>
    </Card>
  );
}
