import { listLinkableCosts, listLinkablePayments } from '@/db/repositories/linkTargets';
import { addExpense, addFuelFill, addPayment, addSettlement } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

describe('listLinkableCosts', () => {
  const ledger = createTestLedger();
  const earlierFill = addFuelFill(ledger, { date: '2026-06-01' });
  const todaysFill = addFuelFill(ledger);
  addExpense(ledger, { category: 'spares' });
  const request = { date: TEST_TODAY, category: 'diesel', targetTypes: ['fuelFill', 'expense'] } as const;

  it('offers the costs of the same date and category', () => {
    expect(listLinkableCosts(ledger, request)).toMatchObject([{ id: todaysFill.id }]);
  });

  it('also offers the current target, whatever its date', () => {
    expect(listLinkableCosts(ledger, { ...request, linkedId: earlierFill.id })).toMatchObject([
      { id: todaysFill.id },
      { id: earlierFill.id },
    ]);
  });
});

describe('listLinkablePayments', () => {
  const ledger = createTestLedger();
  addPayment(ledger, { mode: 'upi' });
  const uncollected = addPayment(ledger);
  const { id: paymentId, farmerId, amountPaise } = addPayment(ledger);
  const settlement = addSettlement(ledger, {
    collections: [{ id: ledger.createId(), farmerId, amountPaise, paymentId }],
  });

  it('offers the cash payments that no settlement has collected', () => {
    expect(listLinkablePayments(ledger, TEST_TODAY)).toMatchObject([{ id: uncollected.id }]);
  });

  it('also offers the payments of the settlement that is being edited', () => {
    expect(listLinkablePayments(ledger, TEST_TODAY, settlement.id)).toMatchObject([
      { id: paymentId },
      { id: uncollected.id },
    ]);
  });
});
