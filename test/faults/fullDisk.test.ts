import { sql } from 'drizzle-orm';

import { DiskFullError } from '@/db/errors';
import { addExpense } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import {
  addManyRecords,
  expectFreshDerivedTables,
  listRecordIds,
  setUpFaultTest,
} from '@/test/faults/setUpFaultTest';
import { createBackupText, restoreBackupText } from '@/test/backupHelpers';
import type { TestDevice } from '@/test/server/testDevice';

const { openOwnerDevice, pushManyRecords, expectRecovery } = setUpFaultTest();
let device: TestDevice;

/** SQLite raises a limit below the file's size to that size. */
const fillDisk = () => device.ledger.database.run(sql`pragma max_page_count = 1`);
const freeDisk = () => device.ledger.database.run(sql`pragma max_page_count = 1000000`);

beforeEach(async () => {
  device = await openOwnerDevice();
  fillDisk();
});

describe('a disk that fills', () => {
  it('in a write refuses that write and keeps every earlier one', async () => {
    const savedIds = listRecordIds(device.ledger);
    function addManyExpenses() {
      for (let index = 0; index < 1_000; index += 1) savedIds.push(addExpense(device.ledger).id);
    }

    expect(addManyExpenses).toThrow(DiskFullError);

    freeDisk();
    await expectRecovery(device, savedIds);
  });

  it('in a pull is reported, and the pull resumes once there is space', async () => {
    const expectedIds = listRecordIds(device.ledger, await pushManyRecords());

    await device.manager.syncNow();

    expect(device.syncStatus.failure).toBe('diskFull');
    expectFreshDerivedTables(device.ledger);
    freeDisk();
    await expectRecovery(device, expectedIds);
  });

  it('in a restore changes nothing, and the restore succeeds once there is space', async () => {
    const source = addManyRecords(createTestLedger());
    const backupText = await createBackupText(source);
    const earlierIds = listRecordIds(device.ledger);
    const expectedIds = listRecordIds(device.ledger, source);

    await expect(restoreBackupText(device.ledger, backupText)).rejects.toThrow(DiskFullError);

    expect(listRecordIds(device.ledger)).toEqual(earlierIds);
    freeDisk();
    await restoreBackupText(device.ledger, backupText);
    await expectRecovery(device, expectedIds);
  });
});
