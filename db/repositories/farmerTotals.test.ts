import { deleteRecord, updateRecord } from '@/db/records';
import { listVillages } from '@/db/repositories/farmers';
import { countFarmers, sumFarmerDues } from '@/db/repositories/farmerTotals';
import { addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

/** In Khed, one farmer owes ₹2,400 since January and one has an advance. In Rampur, one owes ₹1,200 since today. */
function createVillageLedger() {
  const ledger = createTestLedger();
  const khedDebtor = addFarmer(ledger, { village: 'Khed' });
  const rampurDebtor = addFarmer(ledger, { village: 'Rampur' });
  addSession(ledger, { farmerId: khedDebtor.id, date: '2026-01-10' });
  addSession(ledger, { farmerId: rampurDebtor.id, quantity: '1' });
  addPayment(ledger, { farmerId: addFarmer(ledger, { village: 'Khed' }).id });
  return { ledger, khedDebtor, rampurDebtor };
}

describe('countFarmers', () => {
  it("counts one village's farmers", () => {
    expect(countFarmers(createVillageLedger().ledger, { village: 'Khed' })).toBe(2);
  });

  it('counts an archived farmer only among the archived', () => {
    const { ledger, khedDebtor } = createVillageLedger();

    updateRecord(ledger, 'farmer', khedDebtor.id, { archived: true });

    expect([false, true, null].map((archived) => countFarmers(ledger, { archived }))).toEqual([2, 1, 3]);
  });

  it('omits a deleted farmer', () => {
    const { ledger } = createVillageLedger();

    deleteRecord(ledger, 'farmer', addFarmer(ledger, { village: 'Khed' }).id);

    expect(countFarmers(ledger, { village: 'Khed' })).toBe(2);
  });
});

describe('sumFarmerDues', () => {
  it("sums one village's positive balances", () => {
    const { ledger } = createVillageLedger();

    expect(sumFarmerDues(ledger, { village: 'Khed' })).toEqual({ farmerCount: 1, outstandingPaise: 240_000 });
  });

  it('includes a farmer who moved to the village', () => {
    const { ledger, rampurDebtor } = createVillageLedger();

    updateRecord(ledger, 'farmer', rampurDebtor.id, { village: 'Khed' });

    expect(sumFarmerDues(ledger, { village: 'Khed' })).toEqual({ farmerCount: 2, outstandingPaise: 360_000 });
  });

  it.each([
    ['0-30', { farmerCount: 2, outstandingPaise: 600_000 }],
    ['31-60', { farmerCount: 0, outstandingPaise: 0 }],
    ['90+', { farmerCount: 1, outstandingPaise: 480_000 }],
  ] as const)(
    'sums the balances of the farmers with an unpaid charge of %s days',
    (agingBucket, expected) => {
      const { ledger, khedDebtor } = createVillageLedger();
      addSession(ledger, { farmerId: khedDebtor.id });

      expect(sumFarmerDues(ledger, { agingBucket })).toEqual(expected);
    },
  );
});

it('no longer lists a village after its last farmer has moved', () => {
  const { ledger, rampurDebtor } = createVillageLedger();

  updateRecord(ledger, 'farmer', rampurDebtor.id, { village: 'Khed' });

  expect(listVillages(ledger)).toEqual([{ name: 'Khed', farmerCount: 3 }]);
});
