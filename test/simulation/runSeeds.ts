// Runs a range of seeds outside Jest, whose sandbox makes each seed several times slower.
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startDevServer } from '@/test/server/devServer';
import { INVARIANTS } from '@/test/simulation/invariants';
import { runSimulation, type SimulationResult } from '@/test/simulation/runSimulation';

function reportResult(seed: number, result: SimulationResult) {
  const failures = Object.entries(INVARIANTS)
    .map(([invariant, listViolations]) => ({ invariant, violations: listViolations(result) }))
    .filter(({ violations }) => violations.length > 0);
  const outcome = failures.length === 0 ? 'passed' : 'failed';
  console.log(
    `Seed ${seed} ${outcome}: ${result.injectedFaults.length} faults, ${result.resolvedConflictCount} conflicts`,
  );
  if (outcome === 'failed') {
    console.error(failures);
    process.exitCode = 1;
  }
}

async function runSeeds(firstSeed: number, lastSeed: number) {
  const server = await startDevServer();
  // The default action of SIGINT would exit before the server's database is dropped.
  let isInterrupted = false;
  process.on('SIGINT', () => (isInterrupted = true));
  try {
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      const result = await runSimulation(server, seed);
      if (isInterrupted) throw new Error(`Interrupted in seed ${seed}`);
      reportResult(seed, result);
    }
  } finally {
    await server.stop();
  }
}

const { values } = parseArgs({
  options: { first: { type: 'string', default: '1' }, last: { type: 'string', default: '1000' } },
});
const seedSchema = z.coerce.number().int().min(0);
const firstSeed = seedSchema.parse(values.first);
void runSeeds(firstSeed, seedSchema.min(firstSeed).parse(values.last));
