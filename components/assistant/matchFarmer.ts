import type { Ledger } from '@/db/ledger';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { searchLedger } from '@/db/repositories/search';
import { buildSearchKeys, matchesSearchQuery } from '@/domain/searchKey';

export interface FarmerMatch {
  candidates: FarmerBalance[];
  /** True for a sole candidate whose name contains every given word whole: "Ram" is not certainly Sitaram. */
  isCertain: boolean;
}

const splitWords = (text: string): string[] => text.trim().split(/\s+/);

function hasEveryWord(farmerName: string, givenName: string): boolean {
  const nameKeys = new Set(splitWords(farmerName).flatMap(buildSearchKeys));
  return splitWords(givenName).every((word) => buildSearchKeys(word).some((key) => nameKeys.has(key)));
}

/** Finds the farmers that a spoken or scanned `name` may mean, in any script. */
export function matchFarmer(ledger: Ledger, name: string): FarmerMatch {
  const matches = searchLedger(ledger, name).farmers;
  const nameMatches = matches.filter((farmer) => matchesSearchQuery(farmer.name, name));
  const candidates = nameMatches.length > 0 ? nameMatches : matches;
  const isCertain =
    candidates.length === 1 &&
    candidates.every((farmer) => !farmer.archived && hasEveryWord(farmer.name, name));
  return { candidates, isCertain };
}
