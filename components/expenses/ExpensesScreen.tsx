import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/common/action';
import { ChipRow } from '@/components/common/ChipRow';
import { FilterChip } from '@/components/common/FilterChip';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { MonthStepper } from '@/components/common/MonthStepper';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { buildCategoryOptions } from '@/components/common/termOptions';
import { useTractors } from '@/components/fleet/queries';
import { getMonthRange } from '@/domain/dates';

import { CostRow } from './CostRow';
import { CostSummary } from './CostSummary';
import { useCostsByCategory, useExpenseEntries } from './queries';

export function ExpensesScreen({ navigation, route: { params } }: ScreenProps<'Expenses'>): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  const [monthDate, setMonthDate] = useState(params?.month ? `${params.month}-01` : today);
  const [category, setCategory] = useState(params?.category ?? null);
  const [tractorId, setTractorId] = useState(params?.tractorId ?? null);
  const range = getMonthRange(monthDate);
  const entriesQuery = useExpenseEntries({ range, category, tractorId });
  const { data: costsByCategory } = useCostsByCategory(range, tractorId);
  const { data: tractors = [] } = useTractors();
  const addAction: Action = {
    icon: 'plus',
    label: t('expenses.add'),
    onPress: () => navigation.navigate('ExpenseForm', { category, tractorId }),
  };
  const isFiltered = category !== null || tractorId !== null;
  const hasFab = isFiltered || entriesQuery.data?.length !== 0;

  function clearFilters(): void {
    setCategory(null);
    setTractorId(null);
  }

  const header = (
    <View className="gap-3 pb-1">
      <MonthStepper date={monthDate} onChange={setMonthDate} />
      <ChipRow>
        <FilterChip
          label={t('expenses.category')}
          options={buildCategoryOptions(t)}
          value={category}
          onChange={setCategory}
        />
        {tractors.length > 0 && (
          <FilterChip
            label={t('common.tractor')}
            options={tractors.map(({ id, name }) => ({ value: id, label: name }))}
            value={tractorId}
            onChange={setTractorId}
          />
        )}
      </ChipRow>
      {costsByCategory && <CostSummary costsByCategory={costsByCategory} category={category} />}
    </View>
  );
  const empty = isFiltered ? (
    <EmptyState
      isCompact
      illustration="search"
      title={t('common.noResults.title')}
      action={{ label: t('expenses.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      illustration="receipt"
      title={t('expenses.empty.title', { month: format.month(monthDate) })}
      message={t('expenses.empty.message')}
      action={addAction}
    />
  );

  return (
    <Screen title={t('expenses.title')} fab={hasFab ? addAction : undefined} hasAdBanner>
      <PagedList
        query={entriesQuery}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <CostRow entry={entry} />}
        header={header}
        empty={empty}
        skeleton="detail"
        hasFab={hasFab}
      />
    </Screen>
  );
}
