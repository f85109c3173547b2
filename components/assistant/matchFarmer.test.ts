import { addFarmer } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

import { matchFarmer } from './matchFarmer';

function matchAmong(farmers, name) {
  const ledger = createTestLedger();
  for (const farmer of farmers) addFarmer(ledger, farmer);
  const { candidates, isCertain } = matchFarmer(ledger, name);
  return { candidateCount: candidates.length, isCertain };
}

it.each(['Ramesh', 'रमेश', 'ramesh yadav'])('is certain that "%s" is the only Ramesh', (name) => {
  expect(matchAmong([{ name: 'Ramesh Yadav' }, { name: 'Sunil' }], name)).toEqual({
    candidateCount: 1,
    isCertain: true,
  });
});

it('is not certain among namesakes', () => {
  expect(matchAmong([{ name: 'Ramesh Yadav' }, { name: 'Ramesh Patil' }], 'Ramesh')).toEqual({
    candidateCount: 2,
    isCertain: false,
  });
});

it.each([
  ['part of a name', { name: 'Sitaram' }],
  ["a father's name", { name: 'Sunil', fatherName: 'Ram' }],
  ['an archived farmer', { name: 'Ram', archived: true }],
])('is not certain of %s', (_, farmer) => {
  expect(matchAmong([farmer], 'Ram')).toEqual({ candidateCount: 1, isCertain: false });
});

it('leaves out village matches when a name matches', () => {
  expect(matchAmong([{ name: 'Ram' }, { name: 'Sunil', village: 'Rampur' }], 'Ram')).toEqual({
    candidateCount: 1,
    isCertain: true,
  });
});

it('finds no candidate for an unknown name', () => {
  expect(matchAmong([{ name: 'Sunil' }], 'Ramesh')).toEqual({ candidateCount: 0, isCertain: false });
});
