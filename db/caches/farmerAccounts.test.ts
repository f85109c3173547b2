import type { Ledger } from '@/db/ledger';
import { deleteRecord, updateRecord } from '@/db/records';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { addContract, addFarmer, addPayment, addSession, addSettlement } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

let ledger: Ledger;
let farmerId: string;
beforeEach(() => {
  ledger = createTestLedger();
  farmerId = addFarmer(ledger).id;
});

const getBalancePaise = (id = farmerId) => findFarmerBalance(ledger, id)?.balancePaise;

it('corrects both balances when a session moves to another farmer', () => {
  const session = addSession(ledger, { farmerId });
  const otherFarmerId = addFarmer(ledger).id;

  updateRecord(ledger, 'workSession', session.id, { farmerId: otherFarmerId });

  expect([getBalancePaise(), getBalancePaise(otherFarmerId)]).toEqual([0, 240_000]);
});

it('bills nothing for a contract session', () => {
  addSession(ledger, { farmerId, contractId: addContract(ledger, { farmerId }).id });

  expect(getBalancePaise()).toBe(0);
});

it('bills a done milestone and not a pending one', () => {
  const { id, milestones } = addContract(ledger, { farmerId, status: 'locked' });
  const completion = { doneDate: TEST_TODAY, billedPaise: 5_000_000 };

  updateRecord(ledger, 'contract', id, {
    milestones: milestones.map((milestone, index) =>
      index === 0 ? { ...milestone, ...completion } : milestone,
    ),
  });

  expect(getBalancePaise()).toBe(5_000_000);
});

it('bills the closing charge of a contract', () => {
  addContract(ledger, { farmerId, status: 'closed', closureDate: TEST_TODAY, closingChargePaise: 1_200_000 });

  expect(getBalancePaise()).toBe(1_200_000);
});

it('counts a session that arrived before its farmer', () => {
  const id = ledger.createId();
  addSession(ledger, { farmerId: id });

  addFarmer(ledger, { id });

  expect(getBalancePaise(id)).toBe(240_000);
});

it('lists a deleted farmer again once they are billed', () => {
  deleteRecord(ledger, 'farmer', farmerId);
  expect(findFarmerBalance(ledger, farmerId)).toBeNull();

  addSession(ledger, { farmerId });

  expect(getBalancePaise()).toBe(240_000);
});

describe('a collection line of ₹1,000 credits the farmer exactly once', () => {
  const amountPaise = 100_000;
  const addCollection = (paymentId: string | null) =>
    addSettlement(ledger, {
      cashCollectedPaise: amountPaise,
      collections: [{ id: ledger.createId(), farmerId, amountPaise, paymentId }],
    });

  it('without a linked payment', () => {
    addCollection(null);

    expect(getBalancePaise()).toBe(-amountPaise);
  });

  it('with a linked payment', () => {
    addCollection(addPayment(ledger, { farmerId, amountPaise }).id);

    expect(getBalancePaise()).toBe(-amountPaise);
  });

  it('after the linked payment is deleted', () => {
    const payment = addPayment(ledger, { farmerId, amountPaise });
    addCollection(payment.id);

    deleteRecord(ledger, 'payment', payment.id);

    expect(getBalancePaise()).toBe(-amountPaise);
  });

  it('before and after the linked payment arrives', () => {
    const paymentId = ledger.createId();
    addCollection(paymentId);
    expect(getBalancePaise()).toBe(-amountPaise);

    addPayment(ledger, { id: paymentId, farmerId, amountPaise });

    expect(getBalancePaise()).toBe(-amountPaise);
  });

  it('when two settlements link the same missing payment', () => {
    const paymentId = ledger.createId();
    addCollection(paymentId);
    addCollection(paymentId);

    expect(getBalancePaise()).toBe(-amountPaise);
  });
});
