import { refreshDailyTotals } from '@/db/caches/dailyTotals';
import { refreshDriverAccount } from '@/db/caches/driverAccounts';
import { refreshEntries } from '@/db/caches/entries';
import { refreshFarmerAccounts } from '@/db/caches/farmerAccounts';
import { refreshFuelIntervals } from '@/db/caches/fuelIntervals';
import { indexFarmers, indexSessions } from '@/db/caches/searchIndex';
import type { Ledger } from '@/db/ledger';
import { listWrittenRecords, type WriteLog } from '@/db/writeLog';
import { removeDuplicates } from '@/domain/collections';

/** Brings every derived table up to date with `writeLog`. `runWrite` calls it once, before the commit. */
export function refreshCaches(ledger: Ledger, writeLog: WriteLog): void {
  const { database } = ledger;
  const writtenFarmers = listWrittenRecords(writeLog, 'farmer');
  const writtenFarmerIds = writtenFarmers.map((farmer) => farmer.id);
  const writtenFillIds = listWrittenRecords(writeLog, 'fuelFill').map((fill) => fill.id);

  const { farmerIds, driverIds, dates } = refreshEntries(ledger, writeLog);
  const unpaidDates = refreshFarmerAccounts(database, removeDuplicates([...farmerIds, ...writtenFarmerIds]));
  const wageDates = removeDuplicates(driverIds).flatMap((id) => refreshDriverAccount(database, id));
  refreshDailyTotals(database, removeDuplicates([...dates, ...unpaidDates, ...wageDates]));
  refreshFuelIntervals(database, writtenFillIds);

  indexFarmers(database, writtenFarmers);
  indexSessions(database, listWrittenRecords(writeLog, 'workSession'));
}
