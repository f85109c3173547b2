import type { Ledger } from '@/db/ledger';
import { updateRecord } from '@/db/records';
import { loadMonthlyReport, loadTotals } from '@/db/reports/totals';
import { addAdjustment, addExpense, addFuelFill, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };

let ledger: Ledger;
beforeEach(() => {
  ledger = createTestLedger();
});

it.each([
  ['opening_due', { revenuePaise: 0, netProfitPaise: 0 }],
  ['discount', { revenuePaise: -100, netProfitPaise: -100 }],
  ['write_off', { revenuePaise: 0, netProfitPaise: -100 }],
  ['refund', { revenuePaise: 0, netProfitPaise: 0 }],
] as const)('counts an adjustment of kind %s as %j', (kind, expected) => {
  addAdjustment(ledger, { kind, amountPaise: 100 });

  expect(loadTotals(ledger, JUNE)).toMatchObject(expected);
});

it('splits receipts by mode', () => {
  addPayment(ledger, { mode: 'cash', amountPaise: 1 });
  addPayment(ledger, { mode: 'upi', amountPaise: 2 });
  addPayment(ledger, { mode: 'bank', amountPaise: 3 });
  addPayment(ledger, { mode: 'in_kind', amountPaise: 4 });

  expect(loadTotals(ledger, JUNE).receivedByMode).toEqual({ cash: 1, upi: 2, bank: 3, in_kind: 4 });
});

it('splits costs by category', () => {
  addFuelFill(ledger, { totalPaise: 1 });
  addExpense(ledger, { category: 'spares', amountPaise: 2 });
  addExpense(ledger, { category: 'service', amountPaise: 3 });
  addExpense(ledger, { category: 'wages', amountPaise: 4 });
  addExpense(ledger, { category: 'other', amountPaise: 5 });

  expect(loadTotals(ledger, JUNE).costsByCategory).toEqual({
    diesel: 1,
    spares: 2,
    service: 3,
    wages: 4,
    other: 5,
  });
});

it('includes both ends of the range and nothing outside it', () => {
  for (const date of ['2026-05-31', '2026-06-01', '2026-06-30', '2026-07-01']) addSession(ledger, { date });

  expect(loadTotals(ledger, JUNE).sessionCount).toBe(2);
});

it('moves revenue to the month of an edited date, and reports idle months as 0', () => {
  const session = addSession(ledger, { date: '2026-06-10' });

  updateRecord(ledger, 'workSession', session.id, { date: '2026-04-10' });

  expect(loadMonthlyReport(ledger, { from: '2026-04-01', to: JUNE.to })).toMatchObject([
    { month: '2026-04', revenuePaise: 240_000 },
    { month: '2026-05', revenuePaise: 0 },
    { month: '2026-06', revenuePaise: 0 },
  ]);
});
