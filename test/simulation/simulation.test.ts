import { setUpDevServer } from '@/test/server/setUpDevServer';
import { INVARIANTS } from '@/test/simulation/invariants';
import { runSimulation, type SimulationResult } from '@/test/simulation/runSimulation';

const { getServer } = setUpDevServer();

describe.each([1, 2, 3])('with seed %i, three devices on a faulty network', (seed) => {
  let result: SimulationResult;

  beforeAll(async () => {
    result = await runSimulation(getServer(), seed);
  });

  it('receive injected faults and resolve conflicts', () => {
    expect(result.injectedFaults).not.toEqual([]);
    expect(result.resolvedConflictCount).toBeGreaterThan(0);
  });

  it.each(Object.entries(INVARIANTS))('%s', (_name, listViolations) => {
    expect(listViolations(result)).toEqual([]);
  });
});
