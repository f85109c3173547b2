import { loadTotals } from '@/db/reports/totals';
import { findCostMatchingFill, linkCostToFill } from '@/db/repositories/fillLinks';
import { ALL_TIME } from '@/domain/aging';
import { addExpense, addFuelFill, addSettlement, addTractor } from '@/test/builders';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';

const DIESEL = { category: 'diesel', amountPaise: 360_000 } as const;

let ledger: TestLedger;
beforeEach(() => {
  ledger = createTestLedger();
});

function addLinkedFill() {
  const fill = addFuelFill(ledger, { totalPaise: DIESEL.amountPaise });
  const cost = findCostMatchingFill(ledger, fill);
  if (cost) linkCostToFill(ledger, cost, fill.id);
}

it('counts an earlier diesel expense through its fill', () => {
  addExpense(ledger, DIESEL);

  addLinkedFill();

  expect(loadTotals(ledger, ALL_TIME).costsPaise).toBe(360_000);
});

it('links only one of two equal settlement lines', () => {
  addSettlement(ledger, { expenses: [DIESEL, DIESEL].map((line) => ({ ...line, id: ledger.createId() })) });

  addLinkedFill();

  expect(loadTotals(ledger, ALL_TIME).costsPaise).toBe(720_000);
});

it('matches no expense with another amount, date or tractor', () => {
  addExpense(ledger, { ...DIESEL, amountPaise: 100_000 });
  addExpense(ledger, { ...DIESEL, date: '2026-06-14' });
  addExpense(ledger, { ...DIESEL, tractorId: addTractor(ledger).id });

  expect(findCostMatchingFill(ledger, addFuelFill(ledger, { totalPaise: DIESEL.amountPaise }))).toBeNull();
});
