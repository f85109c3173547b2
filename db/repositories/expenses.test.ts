import { deleteRecord, findRecord, restoreRecord, updateRecord } from '@/db/records';
import { loadTotals } from '@/db/reports/totals';
import { findDriver } from '@/db/repositories/drivers';
import { saveExpense } from '@/db/repositories/expenses';
import { listLinkableCosts } from '@/db/repositories/linkTargets';
import { deleteSettlement, restoreSettlement } from '@/db/repositories/settlements';
import { ALL_TIME } from '@/domain/aging';
import { addFuelFill, addSettlement } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

const INPUT = { category: 'diesel', amountPaise: 80_000, date: TEST_TODAY };

let ledger;
let settlement;
let lineEntryId;
let expense;

function addDieselLine() {
  return addSettlement(ledger, {
    cashCollectedPaise: 0,
    expenses: [{ id: ledger.createId(), category: 'diesel', amountPaise: 80_000 }],
  });
}

function listLinkableLines() {
  return listLinkableCosts(ledger, { ...INPUT, targetTypes: ['shiftSettlement'] });
}

function loadFigures() {
  return {
    costsPaise: loadTotals(ledger, ALL_TIME).costsPaise,
    owedPaise: findDriver(ledger, settlement.driverId).balancePaise,
  };
}

beforeEach(() => {
  ledger = createTestLedger();
  settlement = addDieselLine();
  lineEntryId = listLinkableLines()[0].id;
  expense = saveExpense(ledger, { ...INPUT, lineEntryId });
});

describe('an expense linked to an earlier settlement line of ₹800', () => {
  it('counts once, and the driver is still owed the line', () => {
    expect(loadFigures()).toEqual({ costsPaise: 80_000, owedPaise: 80_000 });
  });

  it('removes the line from the linkable costs', () => {
    expect(listLinkableLines()).toEqual([]);
  });

  it('does not offer the line again for its excess over the expense', () => {
    saveExpense(ledger, { ...INPUT, amountPaise: 50_000, lineEntryId }, expense.id);

    expect(listLinkableLines()).toEqual([]);
  });

  it.each([
    [100_000, 100_000],
    [50_000, 80_000],
  ])('edited to %i paise costs %i paise', (amountPaise, costsPaise) => {
    saveExpense(ledger, { ...INPUT, amountPaise, lineEntryId }, expense.id);

    expect(loadFigures()).toEqual({ costsPaise, owedPaise: 80_000 });
  });

  it('leaves the settlement unchanged when it is edited', () => {
    const expected = findRecord(ledger, 'shiftSettlement', settlement.id);

    saveExpense(ledger, { ...INPUT, note: 'Two cans', lineEntryId }, expense.id);

    expect(findRecord(ledger, 'shiftSettlement', settlement.id)).toEqual(expected);
  });

  it('adds the excess when the line is raised', () => {
    const [line] = findRecord(ledger, 'shiftSettlement', settlement.id).expenses;

    updateRecord(ledger, 'shiftSettlement', settlement.id, { expenses: [{ ...line, amountPaise: 90_000 }] });

    expect(loadFigures()).toEqual({ costsPaise: 90_000, owedPaise: 90_000 });
  });

  it('leaves the cost to the line when it is deleted', () => {
    deleteRecord(ledger, 'expense', expense.id);

    expect(loadFigures()).toEqual({ costsPaise: 80_000, owedPaise: 80_000 });
  });

  it('counts once after it is deleted and restored', () => {
    deleteRecord(ledger, 'expense', expense.id);

    restoreRecord(ledger, 'expense', expense.id);

    expect(loadFigures()).toEqual({ costsPaise: 80_000, owedPaise: 80_000 });
  });

  it('keeps its cost when the settlement is deleted', () => {
    deleteSettlement(ledger, settlement.id);

    expect(loadFigures()).toEqual({ costsPaise: 80_000, owedPaise: 0 });
  });

  it('counts once after the settlement is deleted and restored', () => {
    deleteSettlement(ledger, settlement.id);

    restoreSettlement(ledger, settlement.id);

    expect(loadFigures()).toEqual({ costsPaise: 80_000, owedPaise: 80_000 });
  });

  it('counts separately once it is unlinked', () => {
    saveExpense(ledger, { ...INPUT, lineEntryId: null }, expense.id);

    expect(loadFigures()).toEqual({ costsPaise: 160_000, owedPaise: 80_000 });
  });

  it('unlinks the line when it is linked to another', () => {
    addDieselLine();

    saveExpense(ledger, { ...INPUT, lineEntryId: listLinkableLines()[0].id }, expense.id);

    expect(listLinkableLines()).toMatchObject([{ id: lineEntryId }]);
  });

  it('keeps the line linked when it is edited after a fill was linked too', () => {
    const fuelFillId = addFuelFill(ledger, { totalPaise: 80_000 }).id;
    updateRecord(ledger, 'expense', expense.id, { fuelFillId });

    saveExpense(ledger, { ...INPUT, fuelFillId, lineEntryId: null }, expense.id);

    expect(loadFigures()).toEqual({ costsPaise: 80_000, owedPaise: 80_000 });
  });
});
