import { findRecord } from '@/db/records';
import {
  deleteFarmer,
  FarmerHasEntriesError,
  findDuplicateFarmer,
  listVillages,
} from '@/db/repositories/farmers';
import { addContract, addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

it('deletes a farmer without entries', () => {
  const ledger = createTestLedger();
  const { id } = addFarmer(ledger);

  deleteFarmer(ledger, id);

  expect(findRecord(ledger, 'farmer', id)).toBeNull();
});

it.each([
  ['a session', addSession],
  ['a contract', addContract],
])('refuses to delete a farmer with %s', (_name, addChild) => {
  const ledger = createTestLedger();
  const { farmerId } = addChild(ledger);

  expect(() => deleteFarmer(ledger, farmerId)).toThrow(FarmerHasEntriesError);
});

it('lists the village with the most farmers first', () => {
  const ledger = createTestLedger();
  for (const village of ['Khed', 'Rampur', 'Rampur', null]) addFarmer(ledger, { village });

  expect(listVillages(ledger)).toEqual([
    { name: 'Rampur', farmerCount: 2 },
    { name: 'Khed', farmerCount: 1 },
  ]);
});

describe('findDuplicateFarmer', () => {
  const ledger = createTestLedger();
  const farmer = addFarmer(ledger, {
    name: 'Ramesh',
    fatherName: 'Shankar',
    village: 'Rampur',
    phone: '+919876543210',
  });

  it.each([{ name: 'रमेश' }, { name: 'ramesh', village: 'रामपुर' }, { name: 'Gopal', phone: '+919876543210' }])(
    'reports %j as a duplicate',
    (identity) => {
      expect(findDuplicateFarmer(ledger, identity)).toMatchObject({ id: farmer.id });
    },
  );

  it.each([{ name: 'Ram' }, { name: 'Ramesh', village: 'Khed' }, { name: 'Ramesh', fatherName: 'Gopal' }])(
    'does not report %j',
    (identity) => {
      expect(findDuplicateFarmer(ledger, identity)).toBeNull();
    },
  );

  it('does not report the farmer who is being edited', () => {
    expect(findDuplicateFarmer(ledger, farmer, farmer.id)).toBeNull();
  });
});
