import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColumnChart, type Column } from '@/components/charts/ColumnChart';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { toLocalDate } from '@/domain/dates';
import { calculateAlertThreshold, type AssessedFuelInterval } from '@/domain/fuelAlerts';

import { formatConsumption } from './formatConsumption';

/** `intervals` are measured ones, oldest first. */
export function ConsumptionChart({ intervals }: { intervals: AssessedFuelInterval[] }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const latestInterval = intervals.at(-1);
  // A first interval has no baseline, and is itself the baseline of the next one.
  const baseline = latestInterval?.baselineLitresPerHour ?? latestInterval?.litresPerHour ?? null;
  if (baseline === null) return <Banner icon="chart-bar" message={t('fuel.howItWorks')} />;

  const threshold = calculateAlertThreshold(baseline);
  const columns = intervals.map(({ toFillId, toDate, litresPerHour, isAlert }): Column => {
    const value = litresPerHour ?? 0;
    return {
      key: toFillId,
      label: `${toLocalDate(toDate).getDate()}\n${format.shortMonth(toDate)}`,
      value,
      valueText: format.number(value, 1),
      spokenText: formatConsumption(value, localizer),
      color: isAlert ? 'danger' : 'primary',
    };
  });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="strong">
          {t('fuel.litresPerHour')}
        </AppText>
        <AppText variant="caption">{`- - ${t('fuel.alertLine', { value: format.number(threshold, 1) })}`}</AppText>
      </View>
      <ColumnChart columns={columns} threshold={threshold} />
    </Card>
  );
}
