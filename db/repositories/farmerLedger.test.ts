import { listUnpaidCharges, loadFarmerLedger, loadFarmerLedgerPeriod } from '@/db/repositories/farmerLedger';
import { addAdjustment, addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { readAllPages } from '@/test/readAllPages';

const ledger = createTestLedger();
const farmerId = addFarmer(ledger).id;
addSession(ledger, { farmerId, date: '2026-05-10' });
addPayment(ledger, { farmerId, date: '2026-05-10', amountPaise: 900_000 });
addAdjustment(ledger, { farmerId, date: '2026-06-01', kind: 'discount', amountPaise: 40_000 });
addAdjustment(ledger, { farmerId, date: '2026-01-01', kind: 'opening_due', amountPaise: 800_000 });

it('continues the running balance across pages, newest first', () => {
  const entries = readAllPages((cursor) => loadFarmerLedger(ledger, farmerId, { cursor, limit: 2 }));

  expect(entries.map(({ kind, runningBalancePaise }) => [kind, runningBalancePaise])).toEqual([
    ['discount', 100_000],
    ['payment', 140_000],
    ['session', 1_040_000],
    ['opening_due', 800_000],
  ]);
});

it('brings the earlier balance forward into a period', () => {
  expect(loadFarmerLedgerPeriod(ledger, farmerId, { from: '2026-05-01', to: '2026-05-31' })).toMatchObject({
    broughtForwardPaise: 800_000,
    entries: [{ kind: 'session' }, { kind: 'payment' }],
    closingBalancePaise: 140_000,
  });
});

it('closes a period without entries at the balance brought forward', () => {
  expect(loadFarmerLedgerPeriod(ledger, farmerId, { from: '2026-02-01', to: '2026-02-28' })).toEqual({
    broughtForwardPaise: 800_000,
    entries: [],
    closingBalancePaise: 800_000,
  });
});

it('lists only the charges that have a remainder as unpaid', () => {
  expect(listUnpaidCharges(ledger, farmerId)).toMatchObject([{ kind: 'session', unpaidPaise: 100_000 }]);
});
