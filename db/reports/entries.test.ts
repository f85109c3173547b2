import { createWorkload } from '@/bench/workload/createWorkload';
import { loadProfitByTractor, loadRevenueByImplement } from '@/db/reports/breakdowns';
import {
  listCostEntries,
  listReceiptEntries,
  listRevenueEntries,
  loadCostsByCategory,
} from '@/db/reports/entries';
import { loadTotals } from '@/db/reports/totals';
import { getBalanceChangePaise } from '@/domain/allocation';
import { sumPaise } from '@/domain/money';
import { createTestLedger } from '@/test/createTestLedger';
import { readAllPages } from '@/test/readAllPages';

const ledger = createTestLedger();
const { tractorId } = createWorkload(ledger, { recordCount: 1200, seed: 7 });
const range = { from: '2024-04-01', to: '2026-03-31' };
const totals = loadTotals(ledger, range);

it('splits the net profit by tractor without a remainder', () => {
  expect(sumPaise(loadProfitByTractor(ledger, range).map((row) => row.netProfitPaise))).toBe(
    totals.netProfitPaise,
  );
});

it('splits the revenue by implement without a remainder', () => {
  expect(sumPaise(loadRevenueByImplement(ledger, range).map((row) => row.revenuePaise))).toBe(
    totals.revenuePaise,
  );
});

it("splits one tractor's costs by category without a remainder", () => {
  const costsPaise = sumPaise(Object.values(loadCostsByCategory(ledger, range, tractorId)));

  expect(loadProfitByTractor(ledger, range)).toContainEqual(
    expect.objectContaining({ tractorId, costsPaise }),
  );
});

it('pages through exactly the entries behind the revenue', () => {
  const entries = readAllPages((cursor) => listRevenueEntries(ledger, { range, cursor }));

  expect(sumPaise(entries.map(getBalanceChangePaise))).toBe(totals.revenuePaise);
});

it('pages through exactly the entries behind the receipts', () => {
  const entries = readAllPages((cursor) => listReceiptEntries(ledger, { range, cursor }));

  expect(sumPaise(entries.map((entry) => entry.amountPaise))).toBe(totals.receivedPaise);
});

it('pages through exactly the entries behind the costs', () => {
  const entries = readAllPages((cursor) => listCostEntries(ledger, { range, cursor }));

  expect(sumPaise(entries.map((entry) => entry.costPaise))).toBe(totals.costsPaise);
});
