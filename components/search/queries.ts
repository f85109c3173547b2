import { useLedgerPages, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Ledger } from '@/db/ledger';
import { listRecentFarmers, type FarmerBalance } from '@/db/repositories/farmerBalances';
import { searchLedger } from '@/db/repositories/search';
import type { SessionDetails } from '@/db/repositories/sessions';

const RECENT_FARMER_COUNT = 8;

export type SearchResult =
  { kind: 'farmer'; record: FarmerBalance } | { kind: 'session'; record: SessionDetails };

function listSearchResults(ledger: Ledger, query: string): SearchResult[] {
  const { farmers, sessions } =
    query === ''
      ? { farmers: listRecentFarmers(ledger, RECENT_FARMER_COUNT), sessions: [] }
      : searchLedger(ledger, query);
  return [
    ...farmers.map((record): SearchResult => ({ kind: 'farmer', record })),
    ...sessions.map((record): SearchResult => ({ kind: 'session', record })),
  ];
}

/** Returns the best matches as one page. An empty `query` returns the recent farmers. */
export function useSearchResults(query: string): PagedQuery<SearchResult> {
  return useLedgerPages(['search', query], (ledger) => ({
    items: listSearchResults(ledger, query),
    nextCursor: null,
  }));
}
