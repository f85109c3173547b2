import { deleteRecord } from '@/db/records';
import { loadDriverLedger, loadDriverLedgerPeriod } from '@/db/repositories/driverLedger';
import { deleteDriver, listDrivers } from '@/db/repositories/drivers';
import { addDriver, addDriverEntry, addSettlement } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { readAllPages } from '@/test/readAllPages';

it('lists active drivers by name', () => {
  const ledger = createTestLedger();
  for (const driver of [{ name: 'Santosh' }, { name: 'balu' }, { name: 'Anil', archived: true }])
    addDriver(ledger, driver);

  expect(listDrivers(ledger).map((driver) => driver.name)).toEqual(['balu', 'Santosh']);
});

it('refuses to delete a driver with entries', () => {
  const ledger = createTestLedger();
  const { driverId } = addDriverEntry(ledger);

  expect(() => deleteDriver(ledger, driverId)).toThrow('has account entries');
});

it('lists a deleted driver again once they have an entry', () => {
  const ledger = createTestLedger();
  const driverId = addDriver(ledger).id;
  deleteRecord(ledger, 'driver', driverId);
  expect(listDrivers(ledger)).toEqual([]);

  addDriverEntry(ledger, { driverId, amountPaise: 50_000 });

  expect(listDrivers(ledger)).toMatchObject([{ balancePaise: 50_000 }]);
});

describe("a driver's ledger", () => {
  const ledger = createTestLedger();
  const driverId = addDriver(ledger).id;
  addDriverEntry(ledger, { driverId, date: '2026-05-31', kind: 'wage', amountPaise: 500 });
  addSettlement(ledger, { driverId, cashCollectedPaise: 2000 });
  addDriverEntry(ledger, { driverId, kind: 'handover', amountPaise: 1800 });

  it('continues the running balance across pages, newest first', () => {
    const entries = readAllPages((cursor) => loadDriverLedger(ledger, driverId, { cursor, limit: 2 }));

    expect(entries.map((entry) => entry.runningBalancePaise)).toEqual([300, -1500, 500]);
  });

  it('brings the earlier balance forward into a period', () => {
    expect(loadDriverLedgerPeriod(ledger, driverId, { from: '2026-06-01', to: '2026-06-30' })).toMatchObject({
      broughtForwardPaise: 500,
      closingBalancePaise: 300,
    });
  });
});
