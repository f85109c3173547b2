import { runWrite } from '@/db/records';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { readAllPages } from '@/test/readAllPages';

const ledger = createTestLedger();
addSession(ledger, {
  farmerId: addFarmer(ledger, { name: 'Ramesh', village: 'Khed' }).id,
  quantity: '1',
  date: '2026-01-10',
});
addSession(ledger, { farmerId: addFarmer(ledger, { name: 'balram' }).id, quantity: '3' });
addPayment(ledger, { farmerId: addFarmer(ledger, { name: 'Gopal', village: 'Khed' }).id });
addSession(ledger, { farmerId: addFarmer(ledger, { name: 'Anil', archived: true }).id });

function listNames(request: Parameters<typeof listFarmerBalances>[1]) {
  return readAllPages((cursor) => listFarmerBalances(ledger, { ...request, cursor, limit: 1 })).map(
    ({ name }) => name,
  );
}

it.each([
  ['balance', ['balram', 'Ramesh', 'Gopal']],
  ['name', ['balram', 'Gopal', 'Ramesh']],
  ['recent', ['Gopal', 'balram', 'Ramesh']],
  ['oldestDue', ['Ramesh', 'balram', 'Gopal']],
] as const)('pages through the active farmers in %s order', (sort, expected) => {
  expect(listNames({ sort })).toEqual(expected);
});

it.each([
  [{ village: 'Khed' }, ['Ramesh', 'Gopal']],
  [{ owesOnly: true }, ['balram', 'Ramesh']],
  [{ agingBucket: '90+' }, ['Ramesh']],
  [{ archived: true }, ['Anil']],
  [{ archived: null, owesOnly: true }, ['balram', 'Anil', 'Ramesh']],
] as const)('applies the filter %j', (filters, expected) => {
  expect(listNames(filters)).toEqual(expected);
});

it.each(['balance', 'name'] as const)('lists names that start with the search first in %s order', (sort) => {
  expect(listNames({ sort, search: 'ram' })).toEqual(['Ramesh', 'balram']);
});

it('lists names that start with the search first among hundreds of matches', () => {
  const largeLedger = createTestLedger();
  runWrite(largeLedger, () => {
    for (const name of ['Balram', 'Gopal', 'Ramesh']) {
      for (let index = 0; index < 220; index += 1) addFarmer(largeLedger, { name });
    }
  });

  const farmers = readAllPages((cursor) =>
    listFarmerBalances(largeLedger, { search: 'ram', sort: 'name', cursor }),
  );

  expect(farmers.map(({ name }) => name)).toEqual([
    ...Array(220).fill('Ramesh'),
    ...Array(220).fill('Balram'),
  ]);
});
