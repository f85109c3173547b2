import { createWorkload } from '@/bench/workload/createWorkload';
import type { Ledger } from '@/db/ledger';
import { resetRecordVersions } from '@/db/repositories/syncQueue';
import { countUnsyncedRecords } from '@/sync/status';
import { addSession } from '@/test/builders';
import { readDerivedTables, recomputeDerivedTables } from '@/test/derivedTables';
import { createDiskServices } from '@/test/faults/diskServices';
import { listAllRecords, listRecordReferences } from '@/test/ledgerContent';
import { setUpDevServer } from '@/test/server/setUpDevServer';
import type { TestDevice } from '@/test/server/testDevice';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';
import { waitUntil } from '@/test/waitUntil';

/** Covers four retries of the engine's backoff. */
const RECOVERY_TIMEOUT_MS = 60_000;

/** Returns the sorted ids that are in any of `ledgers`. */
export function listRecordIds(...ledgers: Ledger[]) {
  return [...new Set(ledgers.flatMap(listRecordReferences).map(({ id }) => id))].sort();
}

/** Adds pending records that fill more than one pull page. */
export function addManyRecords(ledger: Ledger) {
  createWorkload(ledger, { recordCount: 700, seed: 1 });
  resetRecordVersions(ledger);
  return ledger;
}

export function expectFreshDerivedTables(ledger: Ledger) {
  expect(readDerivedTables(ledger)).toEqual(recomputeDerivedTables(ledger));
}

function isBackedUp({ ledger, syncStatus }: TestDevice) {
  return (
    !syncStatus.isRunning && syncStatus.failure === null && countUnsyncedRecords(ledger).totalCount === 0
  );
}

/** Gives each test of the calling file a new account on a real server. */
export function setUpFaultTest() {
  const { getServer, openDevice, openSignedInDevice } = setUpDevServer();
  let phone: string;

  beforeEach(() => {
    phone = getServer().createPhone();
  });

  /** Returns a signed-in device with its ledger in `directory`, and one synced session of ₹2,400. */
  async function openOwnerDevice(directory = createTemporaryDirectory()) {
    const device = await openDevice(createDiskServices(getServer().baseUrl, directory));
    addSession(device.ledger);
    await device.signIn(phone);
    return device;
  }

  /** Returns the ledger of a second device, which has pushed more than one pull page. */
  async function pushManyRecords() {
    const otherDevice = await openDevice();
    addManyRecords(otherDevice.ledger);
    await otherDevice.signIn(phone);
    return otherDevice.ledger;
  }

  /** Waits for sync without starting it. Then `device` and a new device must hold exactly `expectedIds`. */
  async function expectRecovery(device: TestDevice, expectedIds: string[]) {
    await waitUntil(() => isBackedUp(device), RECOVERY_TIMEOUT_MS);
    const newDevice = await openSignedInDevice(phone);

    expect(listRecordIds(device.ledger)).toEqual([...expectedIds].sort());
    expect(listAllRecords(newDevice.ledger)).toEqual(listAllRecords(device.ledger));
    expectFreshDerivedTables(device.ledger);
    expect(device.services.crashReporter.reportedErrors).toEqual([]);
  }

  return {
    getServer,
    getPhone: () => phone,
    openDevice,
    openOtherDevice: () => openSignedInDevice(phone),
    openOwnerDevice,
    pushManyRecords,
    expectRecovery,
  };
}
