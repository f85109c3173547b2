import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { CostRow } from '@/components/expenses/CostRow';
import { EntriesTotal } from '@/components/reports/EntriesTotal';
import { NoEntriesState } from '@/components/reports/NoEntriesState';
import { useCostEntries } from '@/components/reports/queries';

/** The entries behind a cost figure. */
export function CostEntriesScreen({ route }: ScreenProps<'CostEntries'>): ReactElement {
  const { t, format } = useLocalizer();
  const { range, category } = route.params;
  return (
    <Screen title={category ? t(`terms.expenseCategories.${category}`) : t('reports.costs')} hasAdBanner>
      <PagedList
        query={useCostEntries(route.params)}
        skeleton="detail"
        header={
          <EntriesTotal
            range={range}
            selectPaise={(totals) => (category ? totals.costsByCategory[category] : totals.costsPaise)}
          />
        }
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => format.monthYear(entry.date)}
        renderRow={(entry) => <CostRow entry={entry} />}
        empty={<NoEntriesState />}
      />
    </Screen>
  );
}
