import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Ledger } from '@/db/ledger';
import type { Page } from '@/db/page';
import type { BusinessDate } from '@/domain/dates';

import { useLedger } from './useLedger';
import { useToday } from './useToday';

/** Every write to the ledger invalidates the queries under this key. */
export const LEDGER_QUERY_KEY = ['ledger'] as const;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const LOCAL_QUERY_OPTIONS = {
  staleTime: Infinity,
  placeholderData: keepPreviousData,
} as const;

function flattenPages<Item>({ pages }: { pages: Page<Item, unknown>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads from the ledger. A covered screen does no work after a write; it reloads when it is shown again. */
export function useLedgerQuery<Data>(
  queryKey: QueryKey,
  loadData: (ledger: Ledger, today: BusinessDate) => Data,
): UseQueryResult<Data> {
  const ledger = useLedger();
  const today = useToday();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...LEDGER_QUERY_KEY, today, ...queryKey],
    queryFn: () => loadData(ledger, today),
    subscribed: useIsFocused(),
  });
}

/** Reads a list page by page, for `PagedList`. The first page has a `null` cursor. */
export function useLedgerPages<Item, Cursor>(
  queryKey: QueryKey,
  loadPage: (ledger: Ledger, cursor: Cursor | null, today: BusinessDate) => Page<Item, Cursor>,
): PagedQuery<Item> {
  const ledger = useLedger();
  const today = useToday();
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, Cursor | null>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...LEDGER_QUERY_KEY, today, ...queryKey],
    queryFn: ({ pageParam }) => loadPage(ledger, pageParam as Cursor | null, today),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}
