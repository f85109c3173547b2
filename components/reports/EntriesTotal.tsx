import type { ReactElement } from 'react';

import { BalanceCard } from '@/components/common/BalanceCard';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useTotals } from '@/components/reports/queries';
import type { DateRange } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

interface EntriesTotalProps {
  range: DateRange;
  selectPaise: (totals: MoneyTotals) => number;
}

export function EntriesTotal({ range, selectPaise }: EntriesTotalProps): ReactElement | null {
  const { t, format } = useLocalizer();
  const { data: totals } = useTotals(range);
  if (!totals) return null;
  return (
    <BalanceCard
      label={t('common.total')}
      amount={format.rupees(selectPaise(totals))}
      caption={format.dateRange(range)}
      tone="neutral"
    />
  );
}
