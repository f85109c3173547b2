import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { CostLinkRequest } from '@/db/repositories/linkTargets';
import { sumLinesPaise } from '@/domain/driverAccount';

import { useLinkableCosts } from './queries';

/** Warns of settlement lines of the same day and category, which an expense would count a second time. */
export function SettledCostsBanner({
  date,
  category,
}: Pick<CostLinkRequest, 'date' | 'category'>): ReactElement | null {
  const { t, format } = useLocalizer();
  const { data: lines = [] } = useLinkableCosts({ date, category, targetTypes: ['shiftSettlement'] });
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('expenses.settledWarning', { amount: format.rupees(sumLinesPaise(lines)) })}
    />
  );
}
