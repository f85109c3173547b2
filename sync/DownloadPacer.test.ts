import { statSync } from 'node:fs';
import path from 'node:path';

import { runWithoutFsync } from '@/db/writeAheadLog';
import { DownloadPacer } from '@/sync/DownloadPacer';
import { addFarmer } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

const RECORDS = Array.from({ length: 500 }, (_, index) => index);

let currentTime = 0;

beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => currentTime);
});

afterEach(() => jest.restoreAllMocks());

/** Stores two pages at a simulated `msPerRecord`, and returns the batches of the second. */
async function listBatches(msPerRecord: number) {
  const pacer = new DownloadPacer(createTestLedger().database);
  const storeBatch = jest.fn(
    (batch: number[], _isLast: boolean) => (currentTime += batch.length * msPerRecord),
  );
  await pacer.storeInBatches(RECORDS, storeBatch);
  storeBatch.mockClear();
  await pacer.storeInBatches(RECORDS, storeBatch);
  return storeBatch.mock.calls.map(([records, isLast]) => ({ records, isLast }));
}

it.each([
  [0.05, [500]],
  [0.2, [125, 125, 125, 125]],
  [10, Array(10).fill(50)],
])('at %d ms per record stores a page in batches of %j', async (msPerRecord, expectedSizes) => {
  expect((await listBatches(msPerRecord)).map(({ records }) => records.length)).toEqual(expectedSizes);
});

it('stores every record once, in order', async () => {
  expect((await listBatches(0.35)).flatMap(({ records }) => records)).toEqual(RECORDS);
});

it('marks only the last batch of a page', async () => {
  expect((await listBatches(0.2)).map(({ isLast }) => isLast)).toEqual([false, false, false, true]);
});

it('keeps the write-ahead log from growing with the number of transactions', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'ledger.db');
  const ledger = createTestLedger({ filePath });
  const pacer = new DownloadPacer(ledger.database);
  const logSizes = [];

  for (let index = 0; index < 40; index += 1) {
    runWithoutFsync(ledger.database, () => addFarmer(ledger));
    currentTime += 30;
    await pacer.yieldBetweenTransactions();
    logSizes.push(statSync(`${filePath}-wal`).size);
  }
  ledger.close();

  expect(logSizes[39]).toBe(logSizes[9]);
});
