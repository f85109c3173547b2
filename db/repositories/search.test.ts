import { deleteRecord, updateRecord } from '@/db/records';
import { searchLedger } from '@/db/repositories/search';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';

let ledger: TestLedger;
beforeEach(() => {
  ledger = createTestLedger();
});

const addFarmers = (names: string[]) => names.map((name) => addFarmer(ledger, { name }));
const searchNames = (query: string) => searchLedger(ledger, query).farmers.map((farmer) => farmer.name);

it.each([
  ['ram', ['Ramesh', 'Sitaram', 'रमेश', 'ರಮೇಶ್'], ['Rima']],
  ['राम', ['रामू', 'Ramesh'], ['रीमा']],
  ['ramesh', ['रमेश'], ['Ramu']],
  ['gurpreet', ['ਗੁਰਪ੍ਰੀਤ'], ['Ramesh']],
  ['murugan', ['முருகன்'], ['Ramesh']],
  ['angel', ['Ángel'], ['Ramesh']],
  ['कमला', ['Kamla', 'Kamala'], ['Komal']],
  ['g', ['Gopal', 'Nagesh'], ['Ramesh']],
  ['ra', ['Ramesh', 'Sitaram'], ['Rima']],
  ['patil ra', ['Ramesh Patil'], ['Sunil Patil']],
  ["o'b", ["O'Brien"], ['Obama']],
  ['a-b', ['Sita-Bai'], ['Sitabai']],
  ['AND', ['Anand'], ['Ramesh']],
  ['"', ['Ram "Bhau"'], ['Ramesh']],
  ['"bhau"', ['Ram "Bhau"'], ['Bhau']],
  ['%', ['100% Farms'], ['Ramesh']],
])('matches %s with %j and not with %j', (query, matchingNames, otherNames) => {
  addFarmers([...matchingNames, ...otherNames]);

  expect(searchNames(query).sort()).toEqual([...matchingNames].sort());
});

it.each(['rampur', '43210', '+91', '98765 43210', '098765 43210', '०९८७६५', 'shankar'])(
  'finds a farmer by the village, phone or father in %s',
  (query) => {
    addFarmer(ledger, { name: 'Gopal', fatherName: 'Shankar', village: 'Rampur', phone: '+919876543210' });

    expect(searchNames(query)).toEqual(['Gopal']);
  },
);

it.each(['', '  ', '\0', 'x'.repeat(100_000)])('returns nothing for blank or oversized query %#', (query) => {
  addFarmer(ledger);

  expect(searchLedger(ledger, query)).toEqual({ farmers: [], sessions: [] });
});

it('ranks a name that starts with the query first', () => {
  addFarmers(['Atmaram', 'Ramesh', 'Sitaram']);

  expect(searchNames('ram')[0]).toBe('Ramesh');
});

it('fills the limit when there are more matches', () => {
  addFarmers(['कमला', 'कमला', 'कमला', 'कमला']);

  expect(searchLedger(ledger, 'kam', 3).farmers).toHaveLength(3);
});

it('finds a renamed farmer by the new name only', () => {
  const { id } = addFarmer(ledger, { name: 'Ramesh' });

  updateRecord(ledger, 'farmer', id, { name: 'Gopal' });

  expect([searchNames('ram'), searchNames('gop')]).toEqual([[], ['Gopal']]);
});

it('does not find a deleted farmer', () => {
  deleteRecord(ledger, 'farmer', addFarmer(ledger, { name: 'Ramesh' }).id);

  expect(searchNames('ram')).toEqual([]);
});

it('finds a session by its note until it is deleted', () => {
  const { id } = addSession(ledger, { note: 'Field near the canal' });
  expect(searchLedger(ledger, 'canal').sessions).toMatchObject([{ id }]);

  deleteRecord(ledger, 'workSession', id);

  expect(searchLedger(ledger, 'canal').sessions).toEqual([]);
});
