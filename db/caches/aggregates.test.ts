import { hasQueuedAggregates, refreshQueuedAggregates } from '@/db/caches/aggregates';
import { loadOutstandingDues } from '@/db/reports/dues';
import { deferAggregates, runWrite } from '@/db/write';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { listBalances } from '@/test/ledgerContent';

/** 25 farmers owe ₹2,400 each, and all their aggregates are queued. */
function createLedgerWithQueue() {
  const ledger = createTestLedger();
  runWrite(ledger, () => {
    deferAggregates(ledger);
    for (let index = 0; index < 25; index += 1) addSession(ledger, { farmerId: addFarmer(ledger).id });
  });
  return ledger;
}

function simulateBatchDuration(durationMs: number) {
  let currentTime = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (currentTime += durationMs));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [1, 25],
  [5, 7],
  [100, 1],
])('at %d ms per batch refreshes %d farmers in one call', (durationMs, expectedFarmerCount) => {
  const ledger = createLedgerWithQueue();
  simulateBatchDuration(durationMs);

  refreshQueuedAggregates(ledger.database);

  expect(listBalances(ledger)).toHaveLength(expectedFarmerCount);
});

it('reaches the full dues when every batch exceeds the time limit', () => {
  const ledger = createLedgerWithQueue();
  simulateBatchDuration(100);

  while (hasQueuedAggregates(ledger.database)) refreshQueuedAggregates(ledger.database);

  expect(loadOutstandingDues(ledger)).toMatchObject({ outstandingPaise: 6_000_000 });
});
