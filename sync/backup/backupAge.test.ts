import { upsertRecords } from '@/db/records';
import type { Farmer } from '@/domain/entities';
import { isBackupOverdue, recordBackupFile } from '@/sync/backup/backupAge';
import { createBackupText, restoreBackupText } from '@/test/backupHelpers';
import { addFarmer } from '@/test/builders';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';

let ledger: TestLedger;
let farmer: Farmer;

beforeEach(() => {
  ledger = createTestLedger({ now: '2026-06-01' });
  farmer = addFarmer(ledger);
});

function isOverdueOn(date: string) {
  ledger.setNow(date);
  return isBackupOverdue(ledger);
}

describe('isBackupOverdue', () => {
  it('becomes true when an entry is seven days old', () => {
    expect([isOverdueOn('2026-06-07'), isOverdueOn('2026-06-08')]).toEqual([false, true]);
  });

  it('is false for a synced entry', () => {
    upsertRecords(ledger, 'farmer', [{ ...farmer, syncState: 'synced', version: 1 }]);

    expect(isOverdueOn('2026-09-01')).toBe(false);
  });

  it('counts from the first entry after the last backup file', () => {
    recordBackupFile(ledger, ledger.getNow().toISOString());
    ledger.setNow('2026-07-01');
    addFarmer(ledger);

    expect([isOverdueOn('2026-07-07'), isOverdueOn('2026-07-08')]).toEqual([false, true]);
  });

  it('is false on a new phone that restored a file', async () => {
    const newLedger = createTestLedger({ now: '2026-09-01' });

    await restoreBackupText(newLedger, await createBackupText(ledger));

    expect(isBackupOverdue(newLedger)).toBe(false);
  });
});
