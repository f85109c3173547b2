import type { SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { DEFAULT_PAGE_SIZE } from '@/db/page';
import { findFarmerBalances, type FarmerBalance } from '@/db/repositories/farmerBalances';
import { findSessions, type SessionDetails } from '@/db/repositories/sessions';
import { farmerSearchKeys, sessionSearchKeys } from '@/db/schema';
import { parseSearchQuery, selectMatchingIds, selectNamePrefixIds } from '@/db/searchQuery';
import { removeDuplicates } from '@/domain/collections';

export interface SearchResults {
  /** Matched by name, father's name, village or phone; names that start with the query come first. */
  farmers: FarmerBalance[];
  /** Matched by note, newest first. */
  sessions: SessionDetails[];
}

function listIds(ledger: Ledger, query: SQL): string[] {
  return ledger.database.values<[string]>(query).map(([id]) => id);
}

function listFarmerIds(ledger: Ledger, queryKeys: string[], limit: number): string[] {
  const prefixIds = removeDuplicates(listIds(ledger, selectNamePrefixIds(queryKeys, limit)));
  if (prefixIds.length === limit) return prefixIds;
  const otherIds = listIds(ledger, selectMatchingIds(farmerSearchKeys, queryKeys, limit));
  return removeDuplicates([...prefixIds, ...otherIds]).slice(0, limit);
}

/** Returns the first `limit` matches: farmers, archived ones included, and then sessions. */
export function searchLedger(ledger: Ledger, query: string, limit = DEFAULT_PAGE_SIZE): SearchResults {
  const queryKeys = parseSearchQuery(query);
  if (queryKeys.length === 0) return { farmers: [], sessions: [] };

  const farmers = findFarmerBalances(ledger, listFarmerIds(ledger, queryKeys, limit));
  if (farmers.length === limit) return { farmers, sessions: [] };

  const sessionIds = listIds(ledger, selectMatchingIds(sessionSearchKeys, queryKeys, limit - farmers.length));
  return { farmers, sessions: findSessions(ledger, sessionIds) };
}
