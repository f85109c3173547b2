import { loadAgingBuckets, loadOutstandingDues } from '@/db/reports/dues';
import { addDays } from '@/domain/dates';
import { addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

it("does not let one farmer's advance hide another's debt", () => {
  const ledger = createTestLedger();
  addSession(ledger);
  addPayment(ledger, { amountPaise: 900_000 });

  expect(loadOutstandingDues(ledger)).toEqual({ outstandingPaise: 240_000, farmerCount: 1 });
});

it('counts the dues of an archived farmer', () => {
  const ledger = createTestLedger();
  addSession(ledger, { farmerId: addFarmer(ledger, { archived: true }).id });

  expect(loadOutstandingDues(ledger)).toEqual({ outstandingPaise: 240_000, farmerCount: 1 });
});

it('ages each unpaid remainder from the date of its charge', () => {
  const ledger = createTestLedger();
  const farmerId = addFarmer(ledger).id;
  for (const ageDays of [91, 90, 30, 0])
    addSession(ledger, { farmerId, date: addDays(TEST_TODAY, -ageDays) });
  addPayment(ledger, { farmerId, amountPaise: 100_000 });

  expect(loadAgingBuckets(ledger)).toEqual([
    { bucket: '0-30', outstandingPaise: 480_000, farmerCount: 1 },
    { bucket: '31-60', outstandingPaise: 0, farmerCount: 0 },
    { bucket: '61-90', outstandingPaise: 240_000, farmerCount: 1 },
    { bucket: '90+', outstandingPaise: 140_000, farmerCount: 1 },
  ]);
});
