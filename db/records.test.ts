import { InvalidRecordError, RecordNotFoundError } from '@/db/errors';
import {
  deleteRecord,
  findRecord,
  findStoredRecord,
  restoreRecord,
  saveRecord,
  updateRecord,
  upsertRecords,
} from '@/db/records';
import { syncIssues } from '@/db/schema';
import type { SyncState } from '@/domain/entities';
import { addContract, addFarmer, addPayment } from '@/test/builders';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';

let ledger: TestLedger;
beforeEach(() => {
  ledger = createTestLedger();
});

function addFarmerInState(syncState: SyncState) {
  const farmer = { ...addFarmer(ledger), syncState, version: 3 };
  upsertRecords(ledger, 'farmer', [farmer]);
  return farmer;
}

describe('a new record', () => {
  it('is pending at version 0', () => {
    expect(addFarmer(ledger)).toMatchObject({ syncState: 'pending', version: 0, deleted: false });
  });

  it('reads back unchanged, lines included', () => {
    const contract = addContract(ledger);

    expect(findRecord(ledger, 'contract', contract.id)).toEqual(contract);
  });

  it.each(['007', '2.50', 'null', '[1]', `O'Brien "Jr" \\ %`, 'लक्ष्मी 🚜'])(
    'keeps the text %s as text',
    (name) => {
      expect(findRecord(ledger, 'farmer', addFarmer(ledger, { name }).id)?.name).toBe(name);
    },
  );

  it('sorts after an earlier one even if the clock was set back', () => {
    const first = addFarmer(ledger);
    ledger.setNow('2020-01-01');

    expect(Date.parse(addFarmer(ledger).createdAt)).toBeGreaterThan(Date.parse(first.createdAt));
  });

  it('is refused with the name of its invalid field', () => {
    expect(() => addPayment(ledger, { amountPaise: 10.5 })).toThrow(
      new InvalidRecordError('payment', ['amountPaise']),
    );
  });

  it('is refused if its id is in use', () => {
    const { id } = addFarmer(ledger);

    expect(() => addFarmer(ledger, { id })).toThrow('already exists');
  });
});

describe('an edit', () => {
  it('marks a synced record pending and keeps its version', () => {
    const { id } = addFarmerInState('synced');

    expect(updateRecord(ledger, 'farmer', id, { name: 'Suresh' })).toMatchObject({
      syncState: 'pending',
      version: 3,
    });
  });

  it('advances updatedAt by 1 ms if the clock was set back', () => {
    const farmer = addFarmer(ledger);
    ledger.setNow('2020-01-01');

    const edited = updateRecord(ledger, 'farmer', farmer.id, { name: 'Suresh' });

    expect(Date.parse(edited.updatedAt)).toBe(Date.parse(farmer.updatedAt) + 1);
  });

  it('does not resolve a conflict', () => {
    const { id } = addFarmerInState('conflict');

    expect(updateRecord(ledger, 'farmer', id, { name: 'Suresh' }).syncState).toBe('conflict');
  });

  it('clears a rejection', () => {
    const { id } = addFarmerInState('rejected');
    ledger.database.insert(syncIssues).values({ recordId: id, entityType: 'farmer', error: 'name' }).run();

    expect(updateRecord(ledger, 'farmer', id, { name: 'Suresh' }).syncState).toBe('pending');
    expect(ledger.database.select().from(syncIssues).all()).toEqual([]);
  });

  it('keeps omitted fields in updateRecord', () => {
    const { id } = addFarmer(ledger, { village: 'Rampur' });

    expect(updateRecord(ledger, 'farmer', id, { name: 'Suresh' }).village).toBe('Rampur');
  });

  it('clears omitted fields in saveRecord', () => {
    const { id } = addFarmer(ledger, { village: 'Rampur' });

    expect(saveRecord(ledger, 'farmer', { name: 'Suresh', archived: false }, id).village).toBeNull();
  });

  it('throws for an unknown id', () => {
    expect(() => updateRecord(ledger, 'farmer', ledger.createId(), {})).toThrow(RecordNotFoundError);
  });
});

describe('a deleted record', () => {
  it('remains only as a pending tombstone', () => {
    const { id } = addFarmerInState('synced');

    deleteRecord(ledger, 'farmer', id);

    expect(findRecord(ledger, 'farmer', id)).toBeNull();
    expect(findStoredRecord(ledger, 'farmer', id)).toMatchObject({ deleted: true, syncState: 'pending' });
  });

  it('can be restored', () => {
    const { id } = addFarmer(ledger, { name: 'Ramesh' });
    deleteRecord(ledger, 'farmer', id);

    restoreRecord(ledger, 'farmer', id);

    expect(findRecord(ledger, 'farmer', id)?.name).toBe('Ramesh');
  });
});
