import type { Ledger } from '@/db/ledger';
import { deleteRecord } from '@/db/records';
import { loadTotals } from '@/db/reports/totals';
import { findDriver } from '@/db/repositories/drivers';
import { postWages } from '@/db/repositories/wages';
import { ALL_TIME } from '@/domain/aging';
import { addDays } from '@/domain/dates';
import { addDriver, addDriverEntry, addExpense, addFuelFill, addSettlement } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

let ledger: Ledger;
let driverId: string;
beforeEach(() => {
  ledger = createTestLedger();
  driverId = addDriver(ledger).id;
});

const getCostsPaise = () => loadTotals(ledger, ALL_TIME).costsPaise;
const getBalancePaise = () => findDriver(ledger, driverId)?.balancePaise;

describe('40 L at ₹90 entered as a fill, an expense and a settlement line', () => {
  const diesel = { category: 'diesel', amountPaise: 360_000 } as const;
  let ids: { fuelFill: string; expense: string; shiftSettlement: string };

  beforeEach(() => {
    const fuelFillId = addFuelFill(ledger, { litres: '40', pricePerLitrePaise: 9_000 }).id;
    ids = {
      fuelFill: fuelFillId,
      expense: addExpense(ledger, { ...diesel, fuelFillId }).id,
      shiftSettlement: addSettlement(ledger, {
        driverId,
        expenses: [{ id: ledger.createId(), ...diesel, fuelFillId }],
      }).id,
    };
  });

  it('costs ₹3,600', () => {
    expect(getCostsPaise()).toBe(360_000);
  });

  it('is owed to the driver who bought it', () => {
    expect(getBalancePaise()).toBe(360_000);
  });

  it.each([[['fuelFill']], [['fuelFill', 'expense']], [['fuelFill', 'shiftSettlement']]] as const)(
    'still costs ₹3,600 after deleting %j',
    (entityTypes) => {
      for (const entityType of entityTypes) deleteRecord(ledger, entityType, ids[entityType]);

      expect(getCostsPaise()).toBe(360_000);
    },
  );
});

it('counts a service once when a settlement line links its expense', () => {
  const service = { category: 'service', amountPaise: 120_000 } as const;
  const expenseId = addExpense(ledger, service).id;

  addSettlement(ledger, { expenses: [{ id: ledger.createId(), ...service, expenseId }] });

  expect(getCostsPaise()).toBe(120_000);
});

it('counts the part of a settlement line that exceeds its fill', () => {
  const fuelFillId = addFuelFill(ledger, { totalPaise: 360_000 }).id;

  addSettlement(ledger, {
    expenses: [{ id: ledger.createId(), category: 'diesel', amountPaise: 500_000, fuelFillId }],
  });

  expect(getCostsPaise()).toBe(500_000);
});

it("counts a settlement line after its expense and then that expense's fill are deleted", () => {
  const diesel = { category: 'diesel', amountPaise: 360_000 } as const;
  const fuelFillId = addFuelFill(ledger).id;
  const expenseId = addExpense(ledger, { ...diesel, fuelFillId }).id;
  addSettlement(ledger, { expenses: [{ id: ledger.createId(), ...diesel, expenseId }] });

  deleteRecord(ledger, 'expense', expenseId);
  deleteRecord(ledger, 'fuelFill', fuelFillId);

  expect(getCostsPaise()).toBe(360_000);
});

it('does not count unassigned collected cash as revenue or as received', () => {
  addSettlement(ledger, { cashCollectedPaise: 500_000 });

  expect(loadTotals(ledger, ALL_TIME)).toMatchObject({ revenuePaise: 0, receivedPaise: 0 });
});

describe('26 days at ₹500 with ₹5,000 advanced', () => {
  const dates = Array.from({ length: 26 }, (_, index) => addDays('2026-05-01', index));

  beforeEach(() => {
    postWages(ledger, { driverId, dates, amountPaise: 50_000 });
    addDriverEntry(ledger, { driverId, kind: 'payout', amountPaise: 500_000, date: '2026-05-10' });
  });

  it('cost ₹13,000 and leave ₹8,000 owed', () => {
    expect([getCostsPaise(), getBalancePaise()]).toEqual([1_300_000, 800_000]);
  });

  it('are not posted a second time', () => {
    postWages(ledger, { driverId, dates, amountPaise: 60_000 });

    expect(getCostsPaise()).toBe(1_300_000);
  });

  it('are settled by a wages expense of ₹8,000 at no further cost', () => {
    addExpense(ledger, { category: 'wages', driverId, amountPaise: 800_000 });

    expect([getCostsPaise(), getBalancePaise()]).toEqual([1_300_000, 0]);
  });

  it('cost ₹1,000 more after a wages expense of ₹9,000', () => {
    addExpense(ledger, { category: 'wages', driverId, amountPaise: 900_000 });

    expect([getCostsPaise(), getBalancePaise()]).toEqual([1_400_000, 0]);
  });
});
