import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconAction } from '@/components/common/action';
import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { QuickAction, QuickActionRow } from '@/components/common/QuickAction';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StatTile } from '@/components/common/StatTile';
import { TextButton } from '@/components/common/TextButton';
import { formatConsumption } from '@/components/fuel/formatConsumption';
import { FuelAlertBanner } from '@/components/fuel/FuelAlertBanner';
import { TaskCard } from '@/components/maintenance/TaskCard';
import type { TractorReport } from '@/db/reports/fleet';

import { TractorProfitCard } from './TractorProfitCard';

export function TractorDetails({ tractor, monthProfit, latestAlert }: TractorReport): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const routeParams = { tractorId: tractor.id };
  const openMaintenance = (): void => navigation.navigate('Maintenance', routeParams);
  const links: IconAction[] = [
    {
      icon: 'gas-station-outline',
      label: t('fuel.title'),
      onPress: () => navigation.navigate('Fuel', routeParams),
    },
    { icon: 'wrench-outline', label: t('maintenance.title'), onPress: openMaintenance },
    {
      icon: 'receipt-text-outline',
      label: t('expenses.title'),
      onPress: () => navigation.navigate('Expenses', routeParams),
    },
  ];

  return (
    <ScrollBody>
      {tractor.archived && (
        <Banner icon="archive-outline" title={t('common.archived')} message={t('fleet.archivedMessage')} />
      )}
      <TractorProfitCard {...monthProfit} />
      <QuickActionRow>
        {links.map(({ icon, ...action }) => (
          <QuickAction key={icon} {...action}>
            <IconDisc icon={icon} size={56} />
          </QuickAction>
        ))}
      </QuickActionRow>
      <Columns>
        <StatTile label={t('fleet.hourMeter')} value={format.hours(tractor.hourMeter)} />
        <StatTile label={t('fleet.dieselUse')} value={formatConsumption(tractor.litresPerHour, localizer)} />
      </Columns>
      {tractor.meterReading !== tractor.hourMeter && (
        <Banner
          icon="counter"
          message={t('fleet.newMeterShows', { hours: format.hours(tractor.meterReading) })}
        />
      )}
      {tractor.mostUrgentTask && (
        <>
          <SectionHeader title={t('fleet.nextService')} />
          <TaskCard status={tractor.mostUrgentTask} />
        </>
      )}
      {!tractor.mostUrgentTask && !tractor.archived && (
        <TextButton icon="plus" label={t('fleet.setUpServicing')} onPress={openMaintenance} />
      )}
      {latestAlert && <FuelAlertBanner alert={latestAlert} />}
    </ScrollBody>
  );
}
