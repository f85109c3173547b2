import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { FAB_CLEARANCE } from './Fab';
import type { PagedQuery } from './hooks/useLedgerQuery';
import { MemoizedRow } from './MemoizedRow';
import { ScrollBody } from './ScrollBody';
import { SectionHeader } from './SectionHeader';
import { QueryView } from './states/QueryView';
import type { SkeletonLayout } from './states/Skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** The row renders again only when its props change in value, so they should not be inline functions. */
  renderRow: (item: Item) => ReactElement;
  /** A heading is shown above each row whose title differs from the previous row's. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the rows. A `SearchBox` goes above the list instead, where it keeps its focus. */
  header?: ReactElement;
  /** An `EmptyState` or a `NoResultsState`. */
  empty: ReactElement;
  skeleton?: SkeletonLayout;
  hasFab?: boolean;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** A list with 16 dp gutters, and its loading, error and empty states. */
export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  getSectionTitle,
  header,
  empty,
  skeleton = 'list',
  hasFab = false,
  scrollResetKey,
}: PagedListProps<Item>): ReactElement {
  const { hasNextPage, fetchNextPage } = query;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderSectionHeader(item: Item, previousItem: Item | undefined): ReactElement | null {
    if (!getSectionTitle) return null;
    const title = getSectionTitle(item);
    return previousItem !== undefined && getSectionTitle(previousItem) === title ? null : (
      <SectionHeader title={title} />
    );
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          <ScrollBody hasFab={hasFab}>
            {header}
            {empty}
          </ScrollBody>
        ) : (
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
              <>
                {renderSectionHeader(item, items[index - 1])}
                <MemoizedRow>{renderRow(item)}</MemoizedRow>
              </>
            )}
            ListHeaderComponent={header}
            onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
            onEndReachedThreshold={1}
            // The default keeps the first row in position, which hides a new row inserted above it.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: hasFab ? FAB_CLEARANCE : 24 }}
          />
        )
      }
    </QueryView>
  );
}
