import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { getLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { loadTotals } from '@/db/reports/totals';
import { listDrivers } from '@/db/repositories/drivers';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { sumFarmerDues } from '@/db/repositories/farmerTotals';
import { listConflictingRecords } from '@/db/repositories/syncIssues';
import { getOwner } from '@/sync/account/ownership';
import { listConflictingVersions } from '@/sync/conflicts';
import { countUnsyncedRecords } from '@/sync/status';
import { restoreBackupText } from '@/test/backupHelpers';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';
import { readDerivedTables, recomputeDerivedTables } from '@/test/derivedTables';
import { buildContentKey, listAllRecords, listBalances } from '@/test/ledgerContent';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

const FIXTURE_DIRECTORY = path.join(__dirname, 'format1');
const DATABASE_FILES = ['ledger.db', 'ledger-version5.db'];
const BACKUP_FILE = 'backup.json';

const ledgers: Record<string, TestLedger> = {};

beforeAll(async () => {
  for (const fileName of DATABASE_FILES) {
    const filePath = path.join(createTemporaryDirectory(), fileName);
    copyFileSync(path.join(FIXTURE_DIRECTORY, fileName), filePath);
    ledgers[fileName] = createTestLedger({ filePath });
  }
  ledgers[BACKUP_FILE] = createTestLedger();
  await restoreBackupText(
    ledgers[BACKUP_FILE],
    readFileSync(path.join(FIXTURE_DIRECTORY, BACKUP_FILE), 'utf8'),
  );
});

afterAll(() => Object.values(ledgers).forEach((ledger) => ledger.close()));

describe.each([...DATABASE_FILES, BACKUP_FILE])('%s of format 1', (fileName) => {
  it('holds all 18 entity types', () => {
    const entityTypes = listAllRecords(ledgers[fileName]).map(({ entityType }) => entityType);

    expect(new Set(entityTypes).size).toBe(18);
  });

  it("keeps each farmer's balance", () => {
    expect(listBalances(ledgers[fileName])).toMatchObject([
      { name: 'Suresh', balancePaise: 3_000_000 },
      { name: 'रमेश', balancePaise: 370_000 },
      { name: 'Anil', balancePaise: -25_000 },
    ]);
  });

  it("keeps the sum of the farmers' dues", () => {
    expect(sumFarmerDues(ledgers[fileName], { archived: null })).toEqual({
      farmerCount: 2,
      outstandingPaise: 3_370_000,
    });
  });

  it("keeps the driver's balance", () => {
    expect(listDrivers(ledgers[fileName])).toMatchObject([{ name: 'Mohan', balancePaise: 80_000 }]);
  });

  it("keeps the year's totals", () => {
    expect(loadTotals(ledgers[fileName], { from: '2026-01-01', to: '2026-12-31' })).toMatchObject({
      revenuePaise: 5_470_000,
      receivedPaise: 2_225_000,
      costsPaise: 900_000,
    });
  });
});

describe.each(DATABASE_FILES)('%s after its migrations', (fileName) => {
  /** `ALTER TABLE` rewrites a table's SQL text, so tables are compared by column. */
  const describeSchema = ({ database }: Ledger) =>
    database.all(sql`
      select item.name, iif(item.type = 'table', null, item.sql) as definition, info.name as field, info.type, info."notnull"
      from sqlite_schema as item left join pragma_table_info(item.name) as info
      order by item.name, info.name`);

  it('has the schema of a new file', () => {
    expect(describeSchema(ledgers[fileName])).toEqual(describeSchema(createTestLedger()));
  });

  it('has the derived tables that this release computes', () => {
    expect(readDerivedTables(ledgers[fileName])).toEqual(recomputeDerivedTables(ledgers[fileName]));
  });

  it('holds the same records as its backup', () => {
    expect(listAllRecords(ledgers[fileName]).map(buildContentKey)).toEqual(
      listAllRecords(ledgers[BACKUP_FILE]).map(buildContentKey),
    );
  });

  it('finds a farmer through its stored search index', () => {
    expect(listFarmerBalances(ledgers[fileName], { search: 'ramesh' }).items).toMatchObject([
      { name: 'रमेश' },
    ]);
  });

  it('keeps its owner, its cursor and its unsynced records', () => {
    expect(getOwner(ledgers[fileName])?.phone).toBe('+919876543210');
    expect(getLocalValue(ledgers[fileName], SYNC_CURSOR)).toBe('2026-06-15T06:30:00.123456Z');
    expect(countUnsyncedRecords(ledgers[fileName])).toMatchObject({ pendingCount: 1, conflictCount: 1 });
  });
});

it('keeps both other versions of the conflicting loan in ledger-version5.db', () => {
  const ledger = ledgers['ledger-version5.db'];
  const [loan] = listConflictingRecords(ledger);

  expect(listConflictingVersions(ledger, loan.id)).toMatchObject([
    { payload: { outstandingPaise: 27_000_000 }, isUnsent: true },
    { payload: { outstandingPaise: 29_000_000 }, version: 2 },
  ]);
});
