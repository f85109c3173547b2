import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import type { AccountEntryDetails } from '@/db/repositories/accountEntries';
import { loadDriverLedger } from '@/db/repositories/driverLedger';
import { findDriver, listDrivers, type DriverBalance } from '@/db/repositories/drivers';
import { listLinkablePayments } from '@/db/repositories/linkTargets';
import { findDailyWage, listWageDates } from '@/db/repositories/wages';
import type { BusinessDate, DateRange } from '@/domain/dates';
import type { DriverLedgerEntry } from '@/domain/driverAccount';
import type { DriverEntry } from '@/domain/entities';

/** Includes archived drivers, last. */
export function useDrivers(): UseQueryResult<DriverBalance[]> {
  return useLedgerQuery(['drivers'], (ledger) => listDrivers(ledger, { includeArchived: true }));
}

export function useDriver(driverId: string): UseQueryResult<DriverBalance | null> {
  return useLedgerQuery(['driver', driverId], (ledger) => findDriver(ledger, driverId));
}

export function useDriverLedger(driverId: string): PagedQuery<DriverLedgerEntry> {
  return useLedgerPages(['driverLedger', driverId], (ledger, cursor: Cursor | null) =>
    loadDriverLedger(ledger, driverId, { cursor }),
  );
}

export function useDailyWage(driverId: string, date: BusinessDate): UseQueryResult<DriverEntry | null> {
  return useLedgerQuery(['dailyWage', driverId, date], (ledger) => findDailyWage(ledger, driverId, date));
}

export function useWageDates(driverId: string, range: DateRange): UseQueryResult<BusinessDate[]> {
  return useLedgerQuery(['wageDates', driverId, range], (ledger) => listWageDates(ledger, driverId, range));
}

export function useLinkablePayments(
  date: BusinessDate,
  settlementId?: string,
): UseQueryResult<AccountEntryDetails[]> {
  return useLedgerQuery(['linkablePayments', date, settlementId], (ledger) =>
    listLinkablePayments(ledger, date, settlementId),
  );
}
