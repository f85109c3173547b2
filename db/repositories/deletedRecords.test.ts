import { deleteRecord, findRecord } from '@/db/records';
import { listDeletedRecords, restoreDeletedRecord } from '@/db/repositories/deletedRecords';
import { deleteFuelFill } from '@/db/repositories/fuelFills';
import { deleteService } from '@/db/repositories/serviceRecords';
import { deleteSettlement, findSettlementWage, saveSettlement } from '@/db/repositories/settlements';
import {
  addContract,
  addExpense,
  addFuelFill,
  addLoan,
  addPayment,
  addServiceRecord,
  addSettlement,
} from '@/test/builders';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';
import { readAllPages } from '@/test/readAllPages';

let ledger: TestLedger;

beforeEach(() => {
  ledger = createTestLedger();
});

function restoreOnlyListedRecord() {
  const { items } = listDeletedRecords(ledger);
  expect(items).toHaveLength(1);
  restoreDeletedRecord(ledger, items[0]);
}

describe('deleted records', () => {
  it('are paged across entity types, the latest deletion first', () => {
    const records = [
      ['payment', addPayment(ledger).id],
      ['loan', addLoan(ledger).id],
      ['expense', addExpense(ledger).id],
    ] as const;
    records.forEach(([entityType, id], index) => {
      ledger.setNow(`2026-07-0${index + 1}`);
      deleteRecord(ledger, entityType, id);
    });

    const listed = readAllPages((cursor) => listDeletedRecords(ledger, { cursor, limit: 2 }));

    expect(listed.map((record) => record.entityType)).toEqual(['expense', 'loan', 'payment']);
  });

  it("restore a fill with its supplier's payment", () => {
    const paymentId = addPayment(ledger, { mode: 'in_kind' }).id;
    deleteFuelFill(ledger, addFuelFill(ledger, { paymentId }).id);

    restoreOnlyListedRecord();

    expect(findRecord(ledger, 'payment', paymentId)).not.toBeNull();
  });

  it('include an unrelated payment while a fill without a supplier is deleted', () => {
    deleteFuelFill(ledger, addFuelFill(ledger).id);
    deleteRecord(ledger, 'payment', addPayment(ledger).id);

    expect(listDeletedRecords(ledger).items).toHaveLength(2);
  });

  it('restore a service with its expense', () => {
    const expenseId = addExpense(ledger).id;
    deleteService(ledger, { serviceId: addServiceRecord(ledger, { expenseId }).id, expenseId });

    restoreOnlyListedRecord();

    expect(findRecord(ledger, 'expense', expenseId)).not.toBeNull();
  });

  it('restore a settlement with its wage', () => {
    const settlement = addSettlement(ledger);
    saveSettlement(ledger, { ...settlement, wagePaise: 50_000 }, settlement.id);
    deleteSettlement(ledger, settlement.id);

    restoreOnlyListedRecord();

    expect(findSettlementWage(ledger, settlement.id)).toMatchObject({ deleted: false });
  });

  it('restore the deleted farmer of a contract', () => {
    const { id, farmerId } = addContract(ledger);
    deleteRecord(ledger, 'contract', id);
    const [contract] = listDeletedRecords(ledger).items;
    deleteRecord(ledger, 'farmer', farmerId);

    restoreDeletedRecord(ledger, contract);

    expect(listDeletedRecords(ledger).items).toEqual([]);
  });
});
