import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { runTransaction } from '@/db/transaction';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

it('leaves no transaction open while every commit fails', () => {
  const filePath = path.join(createTemporaryDirectory(), 'ledger.db');
  const writer = new BetterSqlite3(filePath, { timeout: 0 }).exec('create table notes (text)');
  // Without WAL, a reader's lock makes a commit fail.
  const reader = new BetterSqlite3(filePath).exec('begin; select * from notes');
  const insertNote = () => writer.exec("insert into notes values ('note')");

  expect(() => runTransaction(drizzle(writer), insertNote)).toThrow('release');

  expect(writer.inTransaction).toBe(false);
  reader.close();
  writer.close();
});
