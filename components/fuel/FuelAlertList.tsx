import { useState, type ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { TextButton } from '@/components/common/TextButton';
import type { TractorOverview } from '@/db/reports/fleet';

import { FuelAlertBanner } from './FuelAlertBanner';
import { useOpenFuelAlerts } from './queries';

const ALERT_PAGE_SIZE = 5;

/** Starts with the newest alert alone, so that the chart stays in view. */
export function FuelAlertList({ tractor }: { tractor: TractorOverview }): ReactElement {
  const { t } = useLocalizer();
  const [limit, setLimit] = useState(1);
  const { data: alerts = [] } = useOpenFuelAlerts(tractor.id, limit);
  const hiddenCount = tractor.openAlertCount - limit;
  return (
    <>
      {alerts.map((alert) => (
        <FuelAlertBanner key={alert.toFillId} alert={alert} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          icon="chevron-down"
          label={t('fuel.alert.showEarlier', { hiddenCount })}
          className="-my-2"
          onPress={() => setLimit(limit + ALERT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
