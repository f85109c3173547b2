import type { Ledger } from '@/db/ledger';
import { deleteRecord, updateRecord } from '@/db/records';
import { loadTotals } from '@/db/reports/totals';
import { findDriver } from '@/db/repositories/drivers';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import {
  deleteSettlement,
  restoreSettlement,
  saveSettlement,
  type SettlementInput,
} from '@/db/repositories/settlements';
import { findDailyWage, listWageDates, postWages } from '@/db/repositories/wages';
import { ALL_TIME } from '@/domain/aging';
import { deriveDailyWageId } from '@/domain/ids';
import { addDriver, addFarmer } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

let ledger: Ledger;
let driverId: string;
let farmerId: string;
let input: SettlementInput;

beforeEach(() => {
  ledger = createTestLedger();
  driverId = addDriver(ledger).id;
  farmerId = addFarmer(ledger).id;
  input = {
    driverId,
    date: TEST_TODAY,
    cashCollectedPaise: 100_000,
    cashHandedOverPaise: 0,
    collections: [{ id: ledger.createId(), farmerId, amountPaise: 100_000 }],
    expenses: [{ id: ledger.createId(), category: 'spares', amountPaise: 80_000 }],
    wagePaise: 50_000,
  };
});

function readFigures() {
  return {
    driverPaise: findDriver(ledger, driverId)?.balancePaise,
    farmerPaise: findFarmerBalance(ledger, farmerId)?.balancePaise,
    costsPaise: loadTotals(ledger, ALL_TIME).costsPaise,
  };
}

it("updates the driver's balance, the farmer's balance and the costs", () => {
  saveSettlement(ledger, input);

  expect(readFigures()).toEqual({ driverPaise: 30_000, farmerPaise: -100_000, costsPaise: 130_000 });
});

it('corrects every figure when lines and the wage are edited', () => {
  const { id } = saveSettlement(ledger, input);

  saveSettlement(ledger, { ...input, collections: [], expenses: [], wagePaise: 25_000 }, id);

  expect(readFigures()).toEqual({ driverPaise: -75_000, farmerPaise: 0, costsPaise: 25_000 });
});

it('reverses every figure when it is deleted', () => {
  deleteSettlement(ledger, saveSettlement(ledger, input).id);

  expect(readFigures()).toEqual({ driverPaise: 0, farmerPaise: 0, costsPaise: 0 });
});

it('reapplies every figure when it is restored', () => {
  const { id } = saveSettlement(ledger, input);
  const expected = readFigures();
  deleteSettlement(ledger, id);

  restoreSettlement(ledger, id);

  expect(readFigures()).toEqual(expected);
});

it('moves its wage with its date', () => {
  const { id } = saveSettlement(ledger, input);

  saveSettlement(ledger, { ...input, date: '2026-06-10' }, id);

  expect(listWageDates(ledger, driverId, ALL_TIME)).toEqual(['2026-06-10']);
});

it('neither changes nor deletes a wage that was posted separately', () => {
  postWages(ledger, { driverId, dates: [TEST_TODAY], amountPaise: 45_000 });

  deleteSettlement(ledger, saveSettlement(ledger, input).id);

  expect(findDailyWage(ledger, driverId, TEST_TODAY)?.amountPaise).toBe(45_000);
});

it('does not restore a wage that was deleted before the settlement', () => {
  const { id } = saveSettlement(ledger, input);
  deleteRecord(ledger, 'driverEntry', deriveDailyWageId(driverId, TEST_TODAY));
  deleteSettlement(ledger, id);

  restoreSettlement(ledger, id);

  expect(findDailyWage(ledger, driverId, TEST_TODAY)).toBeNull();
});

it('keeps the note of its wage when the amount changes', () => {
  const { id } = saveSettlement(ledger, input);
  updateRecord(ledger, 'driverEntry', deriveDailyWageId(driverId, TEST_TODAY), { note: 'Night shift' });

  saveSettlement(ledger, { ...input, wagePaise: 60_000 }, id);

  expect(findDailyWage(ledger, driverId, TEST_TODAY)?.note).toBe('Night shift');
});
