import { sql, type SQL } from 'drizzle-orm';

import { deriveEntries, SOURCE_TYPES, type DerivedEntries } from '@/db/caches/deriveEntries';
import { findDuplicateEntryIds, replaceLinks } from '@/db/caches/links';
import { findStoredRecords } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { addRecordId, listRecordIds, type RecordIds } from '@/db/recordIds';
import { accountEntries, costEntries, driverAccountEntries } from '@/db/schema';
import { memoizePerDatabase, upsertRows } from '@/db/statements';

/** The farmers, drivers and dates of the entries that were removed or inserted. Values can repeat. */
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

function deriveStoredEntries(ledger: Ledger, recordIds: RecordIds): DerivedEntries[] {
  return SOURCE_TYPES.flatMap((sourceType) => {
    const records = findStoredRecords(ledger, sourceType, listRecordIds(recordIds, sourceType));
    return records.map((record) => deriveEntries(sourceType, record));
  });
}

function replaceEntries({ database }: Ledger, sourceIds: string[], derived: DerivedEntries[]): ChangedKeys {
  const links = derived.flatMap((entries) => entries.links ?? []);
  const duplicateIds = findDuplicateEntryIds(database, links);
  const account = derived
    .flatMap((entries) => entries.account ?? [])
    .filter((entry) => !duplicateIds.has(entry.id));
  const costs = derived
    .flatMap((entries) => entries.costs ?? [])
    .map((entry) => (duplicateIds.has(entry.id) ? { ...entry, costPaise: 0 } : entry));
  const driverAccount = derived.flatMap((entries) => entries.driverAccount ?? []);

  const deleteStatements = getDeleteStatements(database);
  const ids = JSON.stringify(sourceIds);
  const changedAccount = [...deleteStatements.account.all({ ids }), ...account];
  const changedCosts = [...deleteStatements.costs.all({ ids }), ...costs];
  const changedDriverAccount = [...deleteStatements.driverAccount.all({ ids }), ...driverAccount];
  upsertRows(database, accountEntries, account);
  upsertRows(database, costEntries, costs);
  upsertRows(database, driverAccountEntries, driverAccount);

  return {
    farmerIds: changedAccount.map((entry) => entry.farmerId),
    driverIds: changedDriverAccount.map((entry) => entry.driverId),
    dates: [...changedAccount, ...changedCosts].map((entry) => entry.date),
  };
}

/** Derives the entries of the written records again, and of every record linked to them. */
export function refreshEntries(ledger: Ledger, writtenIds: RecordIds): ChangedKeys {
  const writtenSourceIds = listRecordIds(writtenIds, ...SOURCE_TYPES);
  if (writtenSourceIds.length === 0) return { farmerIds: [], driverIds: [], dates: [] };

  const written = deriveStoredEntries(ledger, writtenIds);
  const writtenLinks = written.flatMap((entries) => entries.links ?? []);
  const linkedIds: RecordIds = new Map();
  for (const { sourceType, sourceId } of replaceLinks(ledger.database, writtenSourceIds, writtenLinks)) {
    if (!writtenIds.get(sourceType)?.has(sourceId)) addRecordId(linkedIds, sourceType, sourceId);
  }

  const sourceIds = [...writtenSourceIds, ...listRecordIds(linkedIds, ...SOURCE_TYPES)];
  return replaceEntries(ledger, sourceIds, [...written, ...deriveStoredEntries(ledger, linkedIds)]);
}
