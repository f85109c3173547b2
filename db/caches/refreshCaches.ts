import { refreshDailyTotals } from '@/db/caches/dailyTotals';
import { refreshDriverAccount } from '@/db/caches/driverAccounts';
import { refreshEntries } from '@/db/caches/entries';
import { refreshFarmerAccounts } from '@/db/caches/farmerAccounts';
import { refreshFuelIntervals } from '@/db/caches/fuelIntervals';
import { indexFarmers, indexSessions } from '@/db/caches/searchIndex';
import type { Ledger } from '@/db/ledger';
import { listRecordIds, type RecordIds } from '@/db/recordIds';
import { removeDuplicates } from '@/domain/collections';

/** Brings every derived table up to date with `writtenIds`. `runWrite` calls it once, before the commit. */
export function refreshCaches(ledger: Ledger, writtenIds: RecordIds): void {
  const { database } = ledger;
  const writtenFarmerIds = listRecordIds(writtenIds, 'farmer');

  const { farmerIds, driverIds, dates } = refreshEntries(ledger, writtenIds);
  const unpaidDates = refreshFarmerAccounts(database, removeDuplicates([...farmerIds, ...writtenFarmerIds]));
  const wageDates = removeDuplicates(driverIds).flatMap((driverId) =>
    refreshDriverAccount(database, driverId),
  );
  refreshDailyTotals(database, removeDuplicates([...dates, ...unpaidDates, ...wageDates]));
  refreshFuelIntervals(database, listRecordIds(writtenIds, 'fuelFill'));

  indexFarmers(ledger, writtenFarmerIds);
  indexSessions(ledger, listRecordIds(writtenIds, 'workSession'));
}
