import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import type { Database } from '@/db/database';
import { MigrationError, NewerDatabaseError } from '@/db/errors';
import { migrateDatabase } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations/index.gen';
import { openTestDatabase } from '@/test/createTestLedger';

const FIRST = ['create table first (id text)'];
const SECOND = ['create table second (id text)'];

function describeSchema(database: Database) {
  return {
    version: database.values(sql`pragma user_version`).flat()[0],
    tables: database.values(sql`select name from sqlite_schema order by name`).flat(),
  };
}

it('applies only the migrations that the file lacks', () => {
  const { database } = openTestDatabase();
  migrateDatabase(database, [FIRST]);

  migrateDatabase(database, [FIRST, SECOND]);

  expect(describeSchema(database)).toEqual({ version: 2, tables: ['first', 'second'] });
});

it('changes nothing when a migration fails', () => {
  const { database } = openTestDatabase();
  migrateDatabase(database, [FIRST]);

  expect(() => migrateDatabase(database, [FIRST, SECOND, ['drop table missing']])).toThrow(MigrationError);
  expect(describeSchema(database)).toEqual({ version: 1, tables: ['first'] });
});

it('refuses a file with a newer schema version', () => {
  const { database } = openTestDatabase();
  migrateDatabase(database, [FIRST, SECOND]);

  expect(() => migrateDatabase(database, [FIRST])).toThrow(NewerDatabaseError);
  expect(describeSchema(database)).toEqual({ version: 2, tables: ['first', 'second'] });
});

it('inlines exactly the statements of the SQL files', () => {
  const files = readMigrationFiles({ migrationsFolder: `${__dirname}/migrations` });

  expect(MIGRATIONS).toEqual(files.map((file) => file.sql.map((statement) => statement.trim())));
});
