import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { DateBlock } from '@/components/common/DateBlock';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import type { FuelFillDetails } from '@/db/repositories/fuelFills';

import { formatConsumption } from './formatConsumption';

export function FuelFillRow({ fill }: { fill: FuelFillDetails }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const { hourMeter, intervalStatus, litresPerHour, supplierName } = fill;
  const litres = format.litres(fill.litres);
  const meterText =
    hourMeter &&
    t(fill.isNewMeter ? 'fuel.row.newMeter' : 'fuel.row.meter', { hours: format.hours(hourMeter) });
  const priceText = t('fuel.row.price', { price: format.rupees(fill.pricePerLitrePaise) });

  return (
    <ListRow
      leading={<DateBlock date={fill.date} />}
      title={fill.fullTank ? t('fuel.row.fullTank', { litres }) : litres}
      syncState={fill.syncState}
      subtitle={
        <>
          {[meterText, priceText].filter(Boolean).join(' · ')}
          {supplierName !== null && `\n${t('fuel.row.supplier', { name: supplierName })}`}
          {intervalStatus !== null && intervalStatus !== 'measured' && (
            <AppText variant="caption" tone={intervalStatus === 'out_of_order' ? 'danger' : 'warning'}>
              {`\n${t(`fuel.gaps.${intervalStatus}`)}`}
            </AppText>
          )}
        </>
      }
      trailing={
        <RowValue
          value={format.rupees(fill.totalPaise)}
          caption={litresPerHour === null ? null : formatConsumption(litresPerHour, localizer)}
          captionTone={fill.isAlert ? 'danger' : undefined}
        />
      }
      onPress={() => navigation.navigate('FuelFillForm', { fillId: fill.id })}
    />
  );
}
