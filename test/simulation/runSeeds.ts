// Runs a range of seeds outside Jest, whose sandbox makes each seed several times slower.
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startDevServer } from '@/test/server/devServer';
import { INVARIANTS } from '@/test/simulation/invariants';
import { runSimulation } from '@/test/simulation/runSimulation';

async function runSeeds(firstSeed: number, lastSeed: number) {
  const server = await startDevServer();
  const totals = { seedCount: 0, failedSeedCount: 0, faultCount: 0, conflictCount: 0 };
  try {
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      const result = await runSimulation(server, seed);
      const failures = Object.entries(INVARIANTS)
        .map(([invariant, listViolations]) => ({ seed, invariant, violations: listViolations(result) }))
        .filter(({ violations }) => violations.length > 0);
      failures.forEach((failure) => console.error(failure));
      totals.seedCount += 1;
      totals.failedSeedCount += failures.length > 0 ? 1 : 0;
      totals.faultCount += result.injectedFaults.length;
      totals.conflictCount += result.resolvedConflictCount;
    }
  } finally {
    console.log(`Seeds from ${firstSeed}: ${JSON.stringify(totals)}`);
    await server.stop();
  }
  if (totals.failedSeedCount > 0) process.exitCode = 1;
}

const { values } = parseArgs({
  options: { first: { type: 'string', default: '1' }, last: { type: 'string', default: '1000' } },
});
const seedSchema = z.coerce.number().int().min(0);
const firstSeed = seedSchema.parse(values.first);
void runSeeds(firstSeed, seedSchema.min(firstSeed).parse(values.last));
