import { countPendingRecords } from '@/db/repositories/syncQueue';
import { createRandom } from '@/dev/demo/random';
import { ENTITY_TYPES } from '@/domain/entities';
import { deriveId } from '@/domain/ids';
import { addLoan } from '@/test/builders';
import { readDerivedTables } from '@/test/derivedTables';
import { createHeadlessServices } from '@/test/fakes/createHeadlessServices';
import { listAllRecords } from '@/test/ledgerContent';
import type { DevServer } from '@/test/server/devServer';
import { openTestDevice } from '@/test/server/testDevice';
import { createFaultyNetwork } from '@/test/simulation/faultyNetwork';
import { createSimulatedUser } from '@/test/simulation/simulatedUser';

const STEP_COUNT = 150;
const MAX_FINAL_ROUND_COUNT = 20;
const DEVICE_CLOCKS = ['2026-11-18T10:00:00Z', '2019-01-01T00:00:00Z', '2034-06-01T00:00:00Z'];

/** A device that is online for exactly one run per `syncOnce`, so the engine's timers cannot reorder a seed. */
async function openSimulatedDevice(server: DevServer, phone: string, now: string, seed: number) {
  const services = createHeadlessServices({ apiBaseUrl: server.baseUrl, now });
  let idCount = 0;
  let isNextRunOnline = false;
  services.ids.createId = () => deriveId(String(seed), now, String((idCount += 1)));
  services.network.isOnline = () => {
    const isOnline = isNextRunOnline;
    isNextRunOnline = false;
    return isOnline;
  };
  const device = await openTestDevice(server, services);

  async function syncOnce() {
    if (device.signInStatus !== 'signedIn') await device.signIn(phone);
    isNextRunOnline = true;
    await device.manager.syncNow();
  }

  return { services, manager: device.manager, ledger: device.ledger, syncOnce };
}

/** Drives three devices of one owner through random edits and faults, then syncs them without faults. */
export async function runSimulation(server: DevServer, seed: number) {
  const random = createRandom(seed);
  const user = createSimulatedUser(random);
  const network = createFaultyNetwork(random);
  const phone = server.createPhone();
  const devices = await Promise.all(
    DEVICE_CLOCKS.map((now) => openSimulatedDevice(server, phone, now, seed)),
  );

  async function runRandomStep() {
    const { ledger, services, syncOnce } = random.pickItem(devices);
    services.clock.advanceTime(random.pickInteger(-60_000, 600_000));
    const step = random.pickItem<() => unknown>([
      () => user.addRecord(ledger),
      () => user.addRecord(ledger, 'payment'),
      () => user.editRecord(ledger),
      () => user.editRecord(ledger),
      () => user.toggleDeletion(ledger),
      () => user.resolveConflicts(ledger),
      network.deliverLateRequest,
      () => user.editInForm(ledger, syncOnce),
      syncOnce,
      syncOnce,
    ]);
    await step();
  }

  /** Returns whether any device still had something to send. */
  async function runFinalRound() {
    let hadChanges = false;
    for (const { ledger, syncOnce } of devices) {
      user.resolveConflicts(ledger);
      hadChanges ||= countPendingRecords(ledger) > 0;
      await syncOnce();
    }
    return hadChanges;
  }

  try {
    for (const { manager, ledger } of devices)
      network.attachClient(manager.client, () => user.editRecord(ledger));
    // The app accepts a NUL character, which PostgreSQL cannot store.
    const rejectedId = addLoan(random.pickItem(devices).ledger, { lender: 'Gramin\u0000Bank' }).id;
    for (const entityType of ENTITY_TYPES) user.addRecord(random.pickItem(devices).ledger, entityType);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runRandomStep();

    await network.stopFaults();
    let roundCount = 0;
    while (roundCount < MAX_FINAL_ROUND_COUNT && (await runFinalRound())) roundCount += 1;

    return {
      rejectedId,
      injectedFaults: network.injectedFaults,
      resolvedConflictCount: user.getResolvedConflictCount(),
      savedPaymentIds: [...user.paymentIds],
      devices: devices.map(({ ledger, services }) => ({
        records: listAllRecords(ledger),
        derivedTables: readDerivedTables(ledger),
        // The rejected record is stored only on the device that wrote it.
        lostVersions: user.listLostVersions(ledger).filter((key) => !key.includes(rejectedId)),
        reportedErrors: services.crashReporter.reportedErrors,
      })),
    };
  } finally {
    await Promise.all(devices.map(({ manager }) => manager.close()));
  }
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;
