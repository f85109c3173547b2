import { queueAggregates, refreshAggregates } from '@/db/caches/aggregates';
import { refreshEntries } from '@/db/caches/entries';
import { indexFarmers, indexSessions } from '@/db/caches/searchIndex';
import type { Ledger } from '@/db/ledger';
import { listWrittenRecords, type WriteLog } from '@/db/writeLog';

/** Brings every derived table up to date with `writeLog`. `runWrite` calls it once, before the commit. */
export function refreshCaches(ledger: Ledger, writeLog: WriteLog, defersAggregates: boolean): void {
  const { database } = ledger;
  const writtenFarmers = listWrittenRecords(writeLog, 'farmer');

  const { farmerIds, driverIds, dates } = refreshEntries(ledger, writeLog);
  const staleKeys = {
    farmer: [
      ...farmerIds,
      ...writtenFarmers.map((farmer) => farmer.id),
      ...listWrittenRecords(writeLog, 'contract').map((contract) => contract.farmerId),
    ],
    driver: driverIds,
    fuelFill: listWrittenRecords(writeLog, 'fuelFill').map((fill) => fill.id),
    date: dates,
  };
  if (defersAggregates) queueAggregates(database, staleKeys);
  else refreshAggregates(database, staleKeys);

  indexFarmers(database, writtenFarmers);
  indexSessions(database, listWrittenRecords(writeLog, 'workSession'));
}
