import { findRecord } from '@/db/records';
import { findDriver } from '@/db/repositories/drivers';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { deletePayment, restorePayment } from '@/db/repositories/paymentDeletion';
import { addPayment, addSession, addSettlement } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

/** Stores a job of ₹2,400, and a payment of ₹1,000 that a driver collected. */
function setUpCollectedPayment() {
  const ledger = createTestLedger();
  const { farmerId } = addSession(ledger);
  const paymentId = addPayment(ledger, { farmerId }).id;
  const settlement = addSettlement(ledger, {
    cashCollectedPaise: 100_000,
    collections: [{ id: ledger.createId(), farmerId, amountPaise: 100_000, paymentId }],
  });
  return { ledger, farmerId, paymentId, settlement };
}

it("removes a collected payment from the farmer's balance", () => {
  const { ledger, farmerId, paymentId } = setUpCollectedPayment();

  deletePayment(ledger, paymentId);

  expect(findFarmerBalance(ledger, farmerId)?.balancePaise).toBe(240_000);
});

it('leaves the cash with the driver who collected it', () => {
  const { ledger, paymentId, settlement } = setUpCollectedPayment();

  deletePayment(ledger, paymentId);

  expect(findDriver(ledger, settlement.driverId)?.balancePaise).toBe(-100_000);
});

it('restores the payment with its collection line', () => {
  const { ledger, farmerId, paymentId, settlement } = setUpCollectedPayment();

  restorePayment(ledger, paymentId, deletePayment(ledger, paymentId));

  expect(findFarmerBalance(ledger, farmerId)?.balancePaise).toBe(140_000);
  expect(findRecord(ledger, 'shiftSettlement', settlement.id)?.collections).toEqual(settlement.collections);
});
