import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { getLocalValue, SYNC_CURSOR } from '@/db/localValues';
import { loadTotals } from '@/db/reports/totals';
import { listDrivers } from '@/db/repositories/drivers';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { getOwner } from '@/sync/account/ownership';
import { countUnsyncedRecords } from '@/sync/status';
import { listBalances, restoreBackupText } from '@/test/backupHelpers';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';
import { readDerivedTables, recomputeDerivedTables } from '@/test/derivedTables';
import { buildContentKey, listAllRecords } from '@/test/ledgerContent';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

const FIXTURE_DIRECTORY = path.join(__dirname, 'format1');

let ledgers: Record<'database' | 'backup', TestLedger>;

beforeAll(async () => {
  const filePath = path.join(createTemporaryDirectory(), 'ledger.db');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'ledger.db'), filePath);
  ledgers = { database: createTestLedger({ filePath }), backup: createTestLedger() };
  await restoreBackupText(ledgers.backup, readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.json'), 'utf8'));
});

afterAll(() => ledgers?.database.close());

describe.each(['database', 'backup'] as const)('a %s file of format 1', (fileKind) => {
  it('holds all 18 entity types', () => {
    const entityTypes = listAllRecords(ledgers[fileKind]).map(({ entityType }) => entityType);

    expect(new Set(entityTypes).size).toBe(18);
  });

  it("keeps each farmer's balance", () => {
    expect(listBalances(ledgers[fileKind])).toMatchObject([
      { name: 'Suresh', balancePaise: 3_000_000 },
      { name: 'रमेश', balancePaise: 370_000 },
      { name: 'Anil', balancePaise: -25_000 },
    ]);
  });

  it("keeps the driver's balance", () => {
    expect(listDrivers(ledgers[fileKind])).toMatchObject([{ name: 'Mohan', balancePaise: 80_000 }]);
  });

  it("keeps the year's totals", () => {
    expect(loadTotals(ledgers[fileKind], { from: '2026-01-01', to: '2026-12-31' })).toMatchObject({
      revenuePaise: 5_470_000,
      receivedPaise: 2_225_000,
      costsPaise: 900_000,
    });
  });
});

describe('a migrated database of format 1', () => {
  /** `ALTER TABLE` rewrites a table's SQL text, so tables are compared by column. */
  const describeSchema = ({ database }: Ledger) =>
    database.all(sql`
      select item.name, iif(item.type = 'table', null, item.sql) as definition, info.name as field, info.type, info."notnull"
      from sqlite_schema as item left join pragma_table_info(item.name) as info
      order by item.name, info.name`);

  it('has the schema of a new file', () => {
    expect(describeSchema(ledgers.database)).toEqual(describeSchema(createTestLedger()));
  });

  it('has the derived tables that this release computes', () => {
    expect(readDerivedTables(ledgers.database)).toEqual(recomputeDerivedTables(ledgers.database));
  });

  it('holds the same records as its backup', () => {
    expect(listAllRecords(ledgers.database).map(buildContentKey)).toEqual(
      listAllRecords(ledgers.backup).map(buildContentKey),
    );
  });

  it('finds a farmer through its stored search index', () => {
    expect(listFarmerBalances(ledgers.database, { search: 'ramesh' }).items).toMatchObject([{ name: 'रमेश' }]);
  });

  it('keeps its owner, its cursor and its unsynced records', () => {
    expect(getOwner(ledgers.database)?.phone).toBe('+919876543210');
    expect(getLocalValue(ledgers.database, SYNC_CURSOR)).toBe('2026-06-15T06:30:00.123456Z');
    expect(countUnsyncedRecords(ledgers.database)).toMatchObject({ pendingCount: 1, conflictCount: 1 });
  });
});
