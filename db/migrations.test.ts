import { sql } from 'drizzle-orm';

import { openLedger } from '@/db/ledger';
import { migrateDatabase } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations/index.gen';
import { searchLedger } from '@/db/repositories/search';
import { farmers } from '@/db/schema';
import { addFarmer } from '@/test/builders';
import { createTestLedger, openTestDatabase } from '@/test/createTestLedger';

it.each([
  { name: 'चव्हाण', storedKeys: 'cabhan', query: 'chavan' },
  { name: 'Gaikwad', storedKeys: 'gaikbad', query: 'गायकवाड' },
  { name: 'Dnyaneshwar', storedKeys: 'dnianisbar', query: 'ज्ञानेश्वर' },
  { name: 'D’Souza', storedKeys: 'd’suja\nd’sauja', query: "d'souza" },
])('finds $name as $query in a file of version 2', ({ name, storedKeys, query }) => {
  const source = createTestLedger();
  const farmer = addFarmer(source, { name });
  const { database } = openTestDatabase();
  migrateDatabase(database, MIGRATIONS.slice(0, 2));
  database.insert(farmers).values(farmer).run();
  database.run(sql`insert into farmer_search_keys (record_id, keys) values (${farmer.id}, ${storedKeys})`);
  database.run(sql`insert into stale_aggregates values ('farmer', ${farmer.id})`);

  const ledger = openLedger({ ...source, database });

  expect(searchLedger(ledger, query).farmers).toMatchObject([{ name }]);
});
