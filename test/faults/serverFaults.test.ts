import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Client } from 'pg';

import { updateRecord } from '@/db/records';
import { findConflict } from '@/sync/conflicts';
import { addPayment } from '@/test/builders';
import { listRecordIds, setUpFaultTest } from '@/test/faults/setUpFaultTest';
import type { TestDevice } from '@/test/server/testDevice';
import { waitUntil } from '@/test/waitUntil';

const AFTER_RESTORE_SQL = readFileSync(
  path.resolve(__dirname, '../../server/scripts/after_restore.sql'),
  'utf8',
);

const { getServer, getPhone, openOwnerDevice, openOtherDevice, expectRecovery } = setUpFaultTest();
let postgres: Client;
let device: TestDevice;

beforeEach(async () => {
  postgres = await getServer().connectToDatabase();
  device = await openOwnerDevice();
});

afterEach(() => postgres.end());

describe('a push that is interrupted', () => {
  async function isPushBlocked() {
    const { rowCount } = await postgres.query(
      "select from pg_locks where not granted and mode = 'RowExclusiveLock' and pg_backend_pid() = any(pg_blocking_pids(pid))",
    );
    return rowCount !== 0;
  }

  /** Saves a payment, and calls `interrupt` while the server's transaction waits to write it. */
  async function interruptPush(interrupt: () => Promise<unknown>) {
    await postgres.query('begin; lock table records in share mode');
    addPayment(device.ledger);
    const savedIds = listRecordIds(device.ledger);
    await waitUntil(isPushBlocked);
    await interrupt();
    await postgres.query('rollback');
    await waitUntil(() => device.syncStatus.failure === 'failed');
    return savedIds;
  }

  it('by SIGKILL of the server is stored once after its restart', async () => {
    const savedIds = await interruptPush(getServer().killProcess);

    await getServer().restartProcess();

    await expectRecovery(device, savedIds);
  });

  it("by the loss of the server's database connections is stored once", async () => {
    const savedIds = await interruptPush(() =>
      postgres.query(
        'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      ),
    );

    await expectRecovery(device, savedIds);
  });
});

describe('a server that is restored from an older dump', () => {
  const dumpRecords = () => postgres.query('create temporary table dumped_records as table records');

  async function restoreDump() {
    await postgres.query('truncate records; insert into records table dumped_records');
    await postgres.query(AFTER_RESTORE_SQL);
  }

  async function changeAmount({ ledger, manager }: TestDevice, paymentId: string, amountPaise: number) {
    updateRecord(ledger, 'payment', paymentId, { amountPaise });
    await manager.syncNow();
  }

  it('gets the records that it had acknowledged again, after a new sign-in', async () => {
    await dumpRecords();
    addPayment(device.ledger);
    await device.manager.syncNow();
    const savedIds = listRecordIds(device.ledger);

    await restoreDump();
    await device.manager.syncNow();

    expect(device.signInStatus).toBe('expired');
    await device.signIn(getPhone());
    await expectRecovery(device, savedIds);
  });

  it('does not overwrite a lost edit with another edit that got the same version', async () => {
    const { id } = addPayment(device.ledger);
    await device.manager.syncNow();
    await dumpRecords();
    await changeAmount(device, id, 30_000);
    await restoreDump();
    await changeAmount(await openOtherDevice(), id, 20_000);

    await device.signIn(getPhone());

    expect(findConflict(device.ledger, id)).toMatchObject({
      local: { payload: { amountPaise: 30_000 } },
      server: { payload: { amountPaise: 20_000 } },
    });
  });
});
