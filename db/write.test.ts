import { sql } from 'drizzle-orm';

import { DiskFullError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { loadOutstandingDues } from '@/db/reports/dues';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { runWrite } from '@/db/write';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

let ledger: Ledger;
beforeEach(() => {
  ledger = createTestLedger();
});

const listNames = () => listFarmerBalances(ledger).items.map((farmer) => farmer.name);

function runFailingWrite() {
  runWrite(ledger, () => {
    addFarmer(ledger, { name: 'Rolled back' });
    throw new Error('callback failed');
  });
}

it('stores nothing when the callback throws', () => {
  expect(runFailingWrite).toThrow('callback failed');
  expect(listNames()).toEqual([]);
});

it('rolls back only the nested write whose error is caught', () => {
  runWrite(ledger, () => {
    addFarmer(ledger, { name: 'Committed' });
    expect(runFailingWrite).toThrow();
  });

  expect(listNames()).toEqual(['Committed']);
});

it('keeps a rolled-back nested write out of the caches', () => {
  const addSessionThenThrow = () =>
    runWrite(ledger, () => {
      addSession(ledger);
      throw new Error('callback failed');
    });

  runWrite(ledger, () => expect(addSessionThenThrow).toThrow());

  expect(loadOutstandingDues(ledger).outstandingPaise).toBe(0);
});

describe('a listener', () => {
  it('is notified once per outermost write, with its source', () => {
    const listener = jest.fn();
    ledger.subscribe(listener);

    runWrite(ledger, () => [addFarmer(ledger), addFarmer(ledger)], 'remote');

    expect(listener.mock.calls).toEqual([[{ source: 'remote' }]]);
  });

  it('reads refreshed caches', () => {
    const listener = jest.fn(listNames);
    ledger.subscribe(listener);

    addFarmer(ledger, { name: 'Ramesh' });

    expect(listener).toHaveReturnedWith(['Ramesh']);
  });

  it('is not notified of a failed write', () => {
    const listener = jest.fn();
    ledger.subscribe(listener);

    expect(runFailingWrite).toThrow();
    expect(listener).not.toHaveBeenCalled();
  });

  it('is not notified after it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = ledger.subscribe(listener);
    unsubscribe();

    addFarmer(ledger);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on a full disk', () => {
  const addManyFarmers = () => runWrite(ledger, () => Array.from({ length: 100 }, () => addFarmer(ledger)));

  beforeEach(() => {
    addFarmer(ledger, { name: 'Earlier' });
    ledger.database.run(sql`pragma max_page_count = 1`);
  });

  it('throws DiskFullError and keeps the earlier records', () => {
    expect(addManyFarmers).toThrow(DiskFullError);
    expect(listNames()).toEqual(['Earlier']);
  });

  it('writes again once there is space', () => {
    expect(addManyFarmers).toThrow();
    ledger.database.run(sql`pragma max_page_count = 100000`);

    expect(addManyFarmers()).toHaveLength(100);
  });
});
