import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { loadCredentials } from '@/sync/account/credentials';
import { addPayment } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import type { AppProcessOptions } from '@/test/faults/appProcess';
import {
  addManyRecords,
  expectFreshDerivedTables,
  listRecordIds,
  setUpFaultTest,
} from '@/test/faults/setUpFaultTest';
import { createBackupText, restoreBackupText } from '@/test/backupHelpers';
import type { TestDevice } from '@/test/server/testDevice';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

const APP_PROCESS_TIMEOUT_MS = 90_000;

const { getServer, openDevice, openOwnerDevice, pushManyRecords, expectRecovery } = setUpFaultTest();
let directory: string;
let device: TestDevice;
let earlierIds: string[];

beforeEach(async () => {
  directory = createTemporaryDirectory();
  device = await openOwnerDevice(directory);
  addPayment(device.ledger);
  earlierIds = listRecordIds(device.ledger);
  await device.manager.close();
});

/** Runs the app in a child process until it is killed, restarts it here, and returns the ids that the child saved. */
async function killAndRestartApp(options: Pick<AppProcessOptions, 'action' | 'killPoint' | 'backupText'>) {
  const credentials = await loadCredentials(device.services.secureStorage);
  const child = spawnSync(process.execPath, ['--require', 'tsx/cjs', path.join(__dirname, 'appProcess.ts')], {
    input: JSON.stringify({ ...options, baseUrl: getServer().baseUrl, directory, credentials }),
    encoding: 'utf8',
    timeout: APP_PROCESS_TIMEOUT_MS,
  });
  if (child.signal !== 'SIGKILL') throw new Error(`The app process ended without SIGKILL: ${child.stderr}`);

  device = await openDevice(device.services);
  return child.stdout.split('\n').filter(Boolean);
}

describe('an app that is killed', () => {
  it('in a write keeps every earlier write, and no part of that one', async () => {
    const savedIds = await killAndRestartApp({
      action: 'write',
      killPoint: { sqlPrefix: 'insert into "cost_entries"', occurrence: 4 },
    });

    expect(savedIds).toHaveLength(3);
    await expectRecovery(device, [...earlierIds, ...savedIds]);
  });

  it('in a migration keeps the table that the migration had dropped', async () => {
    await killAndRestartApp({ action: 'migrate', killPoint: { sqlPrefix: 'alter table', occurrence: 1 } });

    await expectRecovery(device, earlierIds);
  });

  it('in a pull opens with correct balances for the stored records, and downloads the rest', async () => {
    const pushedIds = listRecordIds(await pushManyRecords());

    await killAndRestartApp({
      action: 'pull',
      killPoint: { sqlPrefix: 'insert into "stale_aggregates"', occurrence: 2 },
    });

    expectFreshDerivedTables(device.ledger);
    await expectRecovery(device, [...new Set([...earlierIds, ...pushedIds])]);
  });

  it('in a restore holds none of the backup, and can restore it again', async () => {
    const source = addManyRecords(createTestLedger());
    const backupText = await createBackupText(source);

    await killAndRestartApp({
      action: 'restore',
      backupText,
      killPoint: { sqlPrefix: 'insert into "farmer_balances"', occurrence: 1 },
    });

    expect(listRecordIds(device.ledger)).toEqual(earlierIds);
    await restoreBackupText(device.ledger, backupText);
    await expectRecovery(device, [...new Set([...earlierIds, ...listRecordIds(source)])]);
  });
});
