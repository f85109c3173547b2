import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { Directory, File, Paths } from 'expo-file-system';

import { DiskFullError } from '@/db/errors';
import { openLedger } from '@/db/ledger';
import { findFarmerBalance, listFarmerBalances } from '@/db/repositories/farmerBalances';
import { searchLedger } from '@/db/repositories/search';
import { runWrite } from '@/db/write';
import { expoDatabaseFiles } from '@/services/databaseFiles/expoDatabaseFiles';
import { addAdjustment, addFarmer, addPayment, addSession } from '@/test/builders';
import { openStatements } from '@/test/native/sqliteModule';

async function openLedgerFile(fileName: string) {
  const { database, close } = await expoDatabaseFiles.open(fileName);
  return {
    ...openLedger({ database, getNow: () => new Date(), createId: () => randomUUID() }),
    fileName,
    close,
  };
}

describe("a ledger on Drizzle's Expo driver", () => {
  let ledger: Awaited<ReturnType<typeof openLedgerFile>>;
  const listNames = () => listFarmerBalances(ledger).items.map((farmer) => farmer.name);
  const addManyFarmers = () => runWrite(ledger, () => Array.from({ length: 100 }, () => addFarmer(ledger)));

  beforeEach(async () => {
    ledger = await openLedgerFile(`${randomUUID()}.db`);
  });
  afterEach(() => ledger.close());

  it('opens in WAL mode with durable commits', () => {
    expect(ledger.database.get(sql`pragma journal_mode`)).toEqual({ journal_mode: 'wal' });
    expect(ledger.database.get(sql`pragma synchronous`)).toEqual({ synchronous: 2 });
  });

  it('keeps a balance when the file is reopened', async () => {
    const { farmerId } = addSession(ledger);
    addPayment(ledger, { farmerId });
    ledger.close();

    ledger = await openLedgerFile(ledger.fileName);

    expect(findFarmerBalance(ledger, farmerId)?.balancePaise).toBe(140_000);
  });

  it('pages by a balance above 2^31 paise', () => {
    const amounts = [2 ** 31 + 2, 2 ** 31 + 1];
    amounts.forEach((amountPaise) => addAdjustment(ledger, { amountPaise }));

    const firstPage = listFarmerBalances(ledger, { sort: 'balance', limit: 1 });
    const secondPage = listFarmerBalances(ledger, { sort: 'balance', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map((farmer) => farmer.balancePaise)).toEqual(amounts);
  });

  it('finds a substring through the trigram index', () => {
    ['सीताराम', 'Rima'].forEach((name) => addFarmer(ledger, { name }));

    expect(searchLedger(ledger, 'ram').farmers).toMatchObject([{ name: 'सीताराम' }]);
  });

  it('rolls back a write that throws', () => {
    const runFailingWrite = () =>
      runWrite(ledger, () => {
        addFarmer(ledger);
        throw new Error('Injected failure');
      });

    expect(runFailingWrite).toThrow('Injected failure');
    expect(listNames()).toEqual([]);
  });

  it('throws DiskFullError on a full disk and keeps the earlier records', () => {
    addFarmer(ledger, { name: 'Earlier' });
    ledger.database.run(sql`pragma max_page_count = 1`);

    expect(addManyFarmers).toThrow(DiskFullError);
    expect(listNames()).toEqual(['Earlier']);
  });

  it('finalizes every statement, including one that fails', () => {
    ledger.database.run(sql`pragma max_page_count = 1`);

    expect(addManyFarmers).toThrow();
    expect(openStatements.size).toBe(0);
  });
});

describe('the database directory', () => {
  const directory = new Directory(Paths.document, 'SQLite');

  beforeEach(() => {
    for (const name of ['first.db', 'first.db-shm', 'first.db-wal', 'second.db']) {
      new File(directory, name).create({ intermediates: true, overwrite: true });
    }
  });

  it('is listed without journal files', async () => {
    expect(await expoDatabaseFiles.list()).toEqual(['first.db', 'second.db']);
  });

  it('keeps no journal file of a deleted database', async () => {
    await expoDatabaseFiles.delete('first.db');

    expect(directory.list().map((file) => file.name)).toEqual(['second.db']);
  });
});
