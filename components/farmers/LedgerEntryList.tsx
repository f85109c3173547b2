import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import type { Action } from '@/components/common/action';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MemoizedRow } from '@/components/common/MemoizedRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { LedgerEntryRow } from '@/components/farmers/LedgerEntryRow';
import { useFarmerLedger } from '@/components/farmers/queries';
import type { FarmerLedgerEntry } from '@/db/repositories/farmerLedger';
import { toMonthKey } from '@/domain/dates';

interface LedgerEntryListProps {
  farmerId: string;
  header: ReactElement;
}

/** The latest entries in date order. Earlier pages are prepended on request, which `PagedList` cannot do. */
export function LedgerEntryList({ farmerId, header }: LedgerEntryListProps): ReactElement {
  const { t, format } = useLocalizer();
  const query = useFarmerLedger(farmerId);
  const entries = useMemo(() => [...(query.data ?? [])].reverse(), [query.data]);
  const earlierAction: Action = {
    label: t('farmers.ledger.earlier'),
    icon: 'history',
    onPress: () => query.fetchNextPage({ cancelRefetch: false }),
  };

  function renderMonthHeader({ date }: FarmerLedgerEntry, index: number): ReactElement | null {
    const previousEntry = entries[index - 1];
    if (previousEntry && toMonthKey(previousEntry.date) === toMonthKey(date)) return null;
    return (
      <SectionHeader
        title={format.monthYear(date)}
        action={index === 0 && query.hasNextPage ? earlierAction : undefined}
      />
    );
  }

  return (
    <QueryView query={query}>
      {() => (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => (
            <>
              {renderMonthHeader(item, index)}
              <MemoizedRow>
                <LedgerEntryRow entry={item} />
              </MemoizedRow>
            </>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="ledger"
              title={t('farmers.ledger.emptyTitle')}
              message={t('farmers.ledger.emptyMessage')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        />
      )}
    </QueryView>
  );
}
