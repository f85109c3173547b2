import { sql, type SQL } from 'drizzle-orm';

import { deriveEntries, SOURCE_TYPES, type DerivedEntries, type SourceType } from '@/db/caches/deriveEntries';
import { findDuplicateEntries, replaceLinks } from '@/db/caches/links';
import { findStoredRecords } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { accountEntries, costEntries, type CostEntry, driverAccountEntries } from '@/db/schema';
import { memoizePerDatabase, upsertRows } from '@/db/statements';
import { listWrittenRecords, type WriteLog } from '@/db/writeLog';
import { removeDuplicates } from '@/domain/collections';
import type { LedgerRecord } from '@/domain/entities';

type EntriesBySourceId = Map<string, DerivedEntries>;

/** The farmers, drivers and dates of the entries that were removed or inserted. */
export interface ChangedKeys {
  farmerIds: string[];
  driverIds: string[];
  dates: string[];
}

/** An entry id is its source id, optionally followed by ":", so a primary-key range replaces an index on `sourceId`. */
function hasSourceId(table: typeof accountEntries | typeof costEntries | typeof driverAccountEntries): SQL {
  return sql`rowid in (
    select entry.rowid from json_each(${sql.placeholder('ids')}) as source
    cross join ${table} as entry on entry.id >= source.value and entry.id < source.value || ';')`;
}

const getDeleteStatements = memoizePerDatabase((database) => ({
  account: database
    .delete(accountEntries)
    .where(hasSourceId(accountEntries))
    .returning({ farmerId: accountEntries.farmerId, date: accountEntries.date })
    .prepare(),
  costs: database
    .delete(costEntries)
    .where(hasSourceId(costEntries))
    .returning({ date: costEntries.date })
    .prepare(),
  driverAccount: database
    .delete(driverAccountEntries)
    .where(hasSourceId(driverAccountEntries))
    .returning({ driverId: driverAccountEntries.driverId })
    .prepare(),
}));

function deriveRecords(
  listRecords: <Type extends SourceType>(sourceType: Type) => LedgerRecord<Type>[],
): EntriesBySourceId {
  return new Map(
    SOURCE_TYPES.flatMap((sourceType) =>
      listRecords(sourceType).map((record) => [record.id, deriveEntries(sourceType, record)] as const),
    ),
  );
}

/** The driver is owed a whole settlement line, so its excess over `targetCostPaise` is a further cost. */
function calculateDuplicateCostPaise(
  { sourceType, amountPaise }: Pick<CostEntry, 'sourceType' | 'amountPaise'>,
  targetCostPaise: number | null,
): number {
  if (sourceType !== 'shiftSettlement' || targetCostPaise === null) return 0;
  return Math.max(0, amountPaise - targetCostPaise);
}

function replaceEntries({ database }: Ledger, entriesBySourceId: EntriesBySourceId): ChangedKeys {
  const derived = [...entriesBySourceId.values()];
  const links = derived.flatMap((entries) => entries.links ?? []);
  const duplicates = findDuplicateEntries(database, links);
  const account = derived
    .flatMap((entries) => entries.account ?? [])
    .filter((entry) => !duplicates.has(entry.id));
  const costs = derived
    .flatMap((entries) => entries.costs ?? [])
    .map((entry) => {
      const targetCostPaise = duplicates.get(entry.id);
      if (targetCostPaise === undefined) return entry;
      return { ...entry, costPaise: calculateDuplicateCostPaise(entry, targetCostPaise) };
    });
  const driverAccount = derived.flatMap((entries) => entries.driverAccount ?? []);

  const deleteStatements = getDeleteStatements(database);
  const ids = JSON.stringify([...entriesBySourceId.keys()]);
  const changedAccount = [...deleteStatements.account.all({ ids }), ...account];
  const changedCosts = [...deleteStatements.costs.all({ ids }), ...costs];
  const changedDriverAccount = [...deleteStatements.driverAccount.all({ ids }), ...driverAccount];
  upsertRows(database, accountEntries, account);
  upsertRows(database, costEntries, costs);
  upsertRows(database, driverAccountEntries, driverAccount);

  return {
    farmerIds: removeDuplicates(changedAccount.map((entry) => entry.farmerId)),
    driverIds: removeDuplicates(changedDriverAccount.map((entry) => entry.driverId)),
    dates: removeDuplicates([...changedAccount, ...changedCosts].map((entry) => entry.date)),
  };
}

/** Derives the entries of the written records again, and of every record linked to them. */
export function refreshEntries(ledger: Ledger, writeLog: WriteLog): ChangedKeys {
  const written = deriveRecords((sourceType) => listWrittenRecords(writeLog, sourceType));
  if (written.size === 0) return { farmerIds: [], driverIds: [], dates: [] };

  const writtenLinks = [...written.values()].flatMap((entries) => entries.links ?? []);
  const fillIds = listWrittenRecords(writeLog, 'fuelFill').map((fill) => fill.id);
  const linkedIds = replaceLinks(ledger.database, [...written.keys()], writtenLinks, fillIds)
    .map((link) => link.sourceId)
    .filter((sourceId) => !written.has(sourceId));
  const linked = deriveRecords((sourceType) => findStoredRecords(ledger, sourceType, linkedIds));
  return replaceEntries(ledger, new Map([...written, ...linked]));
}
