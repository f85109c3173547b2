import type { ReactElement } from 'react';

import { BalanceCard } from '@/components/common/BalanceCard';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { DriverBalance } from '@/db/repositories/drivers';
import { getDriverBalanceState } from '@/domain/driverAccount';

import { DRIVER_BALANCE_TONES } from './balanceTones';

export function DriverBalanceCard({ driver }: { driver: DriverBalance }): ReactElement {
  const { t, format } = useLocalizer();
  const { balancePaise, dailyWagePaise } = driver;
  const state = getDriverBalanceState(balancePaise);
  return (
    <BalanceCard
      label={t(`drivers.balance.${state}`)}
      amount={format.rupees(Math.abs(balancePaise))}
      caption={dailyWagePaise ? `${t('drivers.dailyWage')} ${format.rupees(dailyWagePaise)}` : undefined}
      tone={DRIVER_BALANCE_TONES[state]}
    />
  );
}
