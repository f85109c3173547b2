import { z } from 'zod';

import { type DevServer, SERVER_START_TIMEOUT_MS, startDevServer } from '@/test/server/devServer';
import { runSimulation, type SimulationResult } from '@/test/simulation/runSimulation';

const { SIMULATION_RUN_COUNT, SIMULATION_FIRST_SEED } = z
  .object({
    SIMULATION_RUN_COUNT: z.coerce.number().int().min(1).default(3),
    SIMULATION_FIRST_SEED: z.coerce.number().int().min(0).default(1),
  })
  .parse(process.env);

const SEEDS = Array.from({ length: SIMULATION_RUN_COUNT }, (_, index) => SIMULATION_FIRST_SEED + index);

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server?.stop());

describe.each(SEEDS)('three devices on a faulty network, seed %i', (seed) => {
  let result: SimulationResult;

  beforeAll(async () => {
    result = await runSimulation(server, seed);
  });

  it('meets faults and conflicts', () => {
    expect(result.injectedFaults).not.toEqual([]);
    expect(result.resolvedConflictCount).toBeGreaterThan(0);
  });

  it('converges on the same records and dues', () => {
    const [first, ...others] = result.devices.map(({ records, dues }) => ({
      dues,
      records: records.filter((record) => record.id !== result.unacceptableId),
    }));

    expect(others).toEqual([first, first]);
  });

  it('holds each payment exactly once on every device', () => {
    for (const { records } of result.devices) {
      const payments = records.filter((record) => record.entityType === 'payment');

      expect(payments.map((payment) => payment.id)).toEqual(result.savedPaymentIds);
    }
  });

  it('overwrites no version that a user has not seen', () => {
    expect(result.devices.flatMap((device) => device.lostVersions)).toEqual([]);
  });

  it('backs up everything except the one rejected record', () => {
    const records = result.devices.flatMap((device) => device.records);

    expect(records.filter((record) => record.syncState !== 'synced')).toMatchObject([
      { id: result.unacceptableId, syncState: 'rejected' },
    ]);
  });

  it('reports no unexpected error', () => {
    expect(result.devices.flatMap((device) => device.reportedErrors)).toEqual([]);
  });
});
