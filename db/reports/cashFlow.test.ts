import type { Ledger } from '@/db/ledger';
import { loadCashFlowTerms } from '@/db/reports/cashFlow';
import { loadTotals } from '@/db/reports/totals';
import { calculateCashFlowPaise } from '@/domain/cashFlow';
import {
  addAdjustment,
  addDriverEntry,
  addExpense,
  addFarmer,
  addFuelFill,
  addPayment,
  addSession,
  addSettlement,
} from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const MAY = { from: '2026-05-01', to: '2026-05-31' };
const JUNE = { from: '2026-06-01', to: '2026-06-30' };

let ledger: Ledger;
beforeEach(() => {
  ledger = createTestLedger();
});

const getCashFlowPaise = (range = JUNE) => calculateCashFlowPaise(loadCashFlowTerms(ledger, range));

it('reports a profit of ₹1,10,000 beside a cash flow of −₹60,000', () => {
  addSession(ledger, { quantity: '1', ratePaise: 20_000_000 });
  addPayment(ledger, { amountPaise: 3_000_000 });
  addExpense(ledger, { amountPaise: 9_000_000 });

  expect([loadTotals(ledger, JUNE).netProfitPaise, getCashFlowPaise()]).toEqual([11_000_000, -6_000_000]);
});

it.each([
  ['opening_due', 0],
  ['discount', 0],
  ['write_off', 0],
  ['refund', -100],
] as const)('counts an adjustment of kind %s as %i', (kind, expected) => {
  addAdjustment(ledger, { kind, amountPaise: 100 });

  expect(getCashFlowPaise()).toBe(expected);
});

it('does not count goods that a farmer gave as money', () => {
  addPayment(ledger, { mode: 'in_kind', amountPaise: 500_000 });

  expect(getCashFlowPaise()).toBe(0);
});

it('does not count diesel that a farmer supplied as money spent', () => {
  const paymentId = addPayment(ledger, { mode: 'in_kind', amountPaise: 90_000 }).id;
  addFuelFill(ledger, { litres: '10', paymentId });

  expect(getCashFlowPaise()).toBe(0);
});

it('counts a wage in the month in which it is paid', () => {
  const { driverId } = addDriverEntry(ledger, { kind: 'wage', amountPaise: 50_000, date: MAY.to });
  addDriverEntry(ledger, { driverId, kind: 'payout', amountPaise: 50_000, date: JUNE.from });

  expect([getCashFlowPaise(MAY), getCashFlowPaise(JUNE)]).toEqual([0, -50_000]);
});

it('counts a wages expense once when it pays posted wages', () => {
  const { driverId } = addDriverEntry(ledger, { kind: 'wage', amountPaise: 50_000 });
  addExpense(ledger, { driverId, category: 'wages', amountPaise: 70_000 });

  expect(getCashFlowPaise()).toBe(-70_000);
});

it('counts only the collected cash that the driver handed over', () => {
  addSettlement(ledger, {
    cashCollectedPaise: 500_000,
    cashHandedOverPaise: 300_000,
    collections: [{ id: ledger.createId(), farmerId: addFarmer(ledger).id, amountPaise: 500_000 }],
  });

  expect(getCashFlowPaise()).toBe(300_000);
});
