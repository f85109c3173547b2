import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { dismissFuelAlert, reopenFuelAlert, type FuelAlert } from '@/db/repositories/fuelAlerts';

import { describeFuelAlert } from './describeFuelAlert';

export function FuelAlertBanner({ alert }: { alert: FuelAlert }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const ledger = useLedger();
  const today = useToday();
  const { runAction, showSuccess } = useFeedback();

  async function dismissAlert(): Promise<void> {
    if (await runAction(() => dismissFuelAlert(ledger, alert))) {
      showSuccess(t('fuel.alert.dismissed'), {
        label: t('common.undo'),
        onPress: () => runAction(() => reopenFuelAlert(ledger, alert)),
      });
    }
  }

  return (
    <Banner
      tone="warning"
      title={t('fuel.alert.title', { percent: alert.extraPercent })}
      message={describeFuelAlert(alert, today, localizer)}
      action={{ label: t('fuel.alert.dismiss'), onPress: dismissAlert }}
    />
  );
}
