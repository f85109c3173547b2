import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useLedgerPages, useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { type Cursor, DEFAULT_PAGE_SIZE } from '@/db/page';
import type { Dues } from '@/db/reports/dues';
import {
  type FarmerBalance,
  type FarmerListRequest,
  findFarmerBalance,
  listFarmerBalances,
} from '@/db/repositories/farmerBalances';
import type { FarmerFilters } from '@/db/repositories/farmerFilters';
import { type FarmerLedgerEntry, loadFarmerLedger } from '@/db/repositories/farmerLedger';
import { listVillages, type Village } from '@/db/repositories/farmers';
import { countFarmers, sumFarmerDues, type VillageFilters } from '@/db/repositories/farmerTotals';

const PICKER_OPTION_COUNT = 50;
/** The entries that fit below the balance card, so the latest one is visible without scrolling. */
const FIRST_LEDGER_PAGE_SIZE = 5;

export function useFarmerList(request: FarmerListRequest): PagedQuery<FarmerBalance> {
  return useLedgerPages<FarmerBalance, Cursor>(['farmers', request], (ledger, cursor) =>
    listFarmerBalances(ledger, { ...request, cursor }),
  );
}

export function useFarmerCount(filters: VillageFilters): UseQueryResult<number> {
  return useLedgerQuery(['farmerCount', filters], (ledger) => countFarmers(ledger, filters));
}

export function useFarmerDues(filters: FarmerFilters): UseQueryResult<Dues> {
  return useLedgerQuery(['farmerDues', filters], (ledger) => sumFarmerDues(ledger, filters));
}

/** Most recent first. An archived farmer appears only in a search. */
export function useFarmerOptions(search: string): UseQueryResult<FarmerBalance[]> {
  const archived = search === '' ? false : null;
  return useLedgerQuery(
    ['farmerOptions', search],
    (ledger) =>
      listFarmerBalances(ledger, { search, archived, sort: 'recent', limit: PICKER_OPTION_COUNT }).items,
  );
}

export function useFarmerBalance(farmerId: string | null): UseQueryResult<FarmerBalance | null> {
  return useLedgerQuery(['farmerBalance', farmerId], (ledger) =>
    farmerId ? findFarmerBalance(ledger, farmerId) : null,
  );
}

export function useVillages(): UseQueryResult<Village[]> {
  return useLedgerQuery(['villages'], listVillages);
}

/** Newest first. */
export function useFarmerLedger(farmerId: string): PagedQuery<FarmerLedgerEntry> {
  return useLedgerPages<FarmerLedgerEntry, Cursor>(['farmerLedger', farmerId], (ledger, cursor) =>
    loadFarmerLedger(ledger, farmerId, {
      cursor,
      limit: cursor ? DEFAULT_PAGE_SIZE : FIRST_LEDGER_PAGE_SIZE,
    }),
  );
}
