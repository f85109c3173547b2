import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { BusinessDate } from '@/domain/dates';

import { describeCost } from './describeCost';
import { useLinkableCosts } from './queries';

/** Lists the servicing expenses of `date`. The service form creates them, so the owner may not know of them. */
export function RecordedServiceBanner({ date }: { date: BusinessDate }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { data: costs = [] } = useLinkableCosts({ date, category: 'service', targetTypes: ['expense'] });
  if (costs.length === 0) return null;

  const lines = costs.map((cost) =>
    [format.rupees(cost.amountPaise), describeCost(cost, localizer)].filter(Boolean).join(' · '),
  );
  return (
    <Banner
      tone="warning"
      title={t('expenses.recordedService.title')}
      message={[...lines, t('expenses.recordedService.hint')].join('\n')}
    />
  );
}
