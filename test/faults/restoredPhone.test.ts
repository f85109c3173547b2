import { cpSync } from 'node:fs';

import { findRecord, updateRecord } from '@/db/records';
import { findConflict } from '@/sync/conflicts';
import { addPayment } from '@/test/builders';
import { createDiskServices } from '@/test/faults/diskServices';
import { listRecordIds, setUpFaultTest } from '@/test/faults/setUpFaultTest';
import type { TestDevice } from '@/test/server/testDevice';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

const { getServer, getPhone, openDevice, openOwnerDevice, expectRecovery } = setUpFaultTest();
let directory: string;
let device: TestDevice;
let paymentId: string;

beforeEach(async () => {
  directory = createTemporaryDirectory();
  device = await openOwnerDevice(directory);
  paymentId = addPayment(device.ledger, { amountPaise: 20_000 }).id;
});

/** Copies the database files as Android's backup does, syncs a later edit, and signs in on the copy. */
async function restoreOutdatedCopy() {
  const copyDirectory = createTemporaryDirectory();
  cpSync(directory, copyDirectory, { recursive: true });
  updateRecord(device.ledger, 'payment', paymentId, { amountPaise: 30_000 });
  await device.manager.syncNow();

  const restoredDevice = await openDevice(createDiskServices(getServer().baseUrl, copyDirectory));
  await restoredDevice.signIn(getPhone());
  return restoredDevice;
}

describe('a ledger file from an older system backup', () => {
  it('takes the later edit of a synced record', async () => {
    await device.manager.syncNow();

    const restoredDevice = await restoreOutdatedCopy();

    expect(findRecord(restoredDevice.ledger, 'payment', paymentId)?.amountPaise).toBe(30_000);
    await expectRecovery(restoredDevice, listRecordIds(device.ledger));
  });

  it('does not undo the later edit of a record that was pending in the backup', async () => {
    const restoredDevice = await restoreOutdatedCopy();

    expect(findConflict(restoredDevice.ledger, paymentId)?.server.payload.amountPaise).toBe(30_000);
  });
});
