import type { SimulationResult } from '@/test/simulation/runSimulation';

/** Returns the items that are not in all of `lists`, as JSON. */
function listDifferences(lists: unknown[][]) {
  const sets = lists.map((list) => new Set(list.map((item) => JSON.stringify(item))));
  return sets.flatMap((set) => [...set]).filter((json) => !sets.every((set) => set.has(json)));
}

/** Each function returns the violations of the invariant that names it. */
export const INVARIANTS: Record<string, (result: SimulationResult) => unknown[]> = {
  'converge on the same records': ({ devices, rejectedId }) =>
    listDifferences(devices.map(({ records }) => records.filter(({ id }) => id !== rejectedId))),

  'converge on the same derived tables': ({ devices }) =>
    listDifferences(devices.map(({ derivedTables }) => derivedTables)),

  'hold every saved payment and no other': ({ devices, savedPaymentIds }) =>
    listDifferences([
      savedPaymentIds,
      ...devices.map(({ records }) =>
        records.filter(({ entityType }) => entityType === 'payment').map(({ id }) => id),
      ),
    ]),

  'overwrite no version that a user has not seen': ({ devices }) =>
    devices.flatMap(({ lostVersions }) => lostVersions),

  'back up everything except the one rejected record': ({ devices, rejectedId }) =>
    listDifferences([
      [{ id: rejectedId, syncState: 'rejected' }],
      devices
        .flatMap(({ records }) => records)
        .filter(({ syncState }) => syncState !== 'synced')
        .map(({ id, syncState }) => ({ id, syncState })),
    ]),

  'report no unexpected error': ({ devices }) => devices.flatMap(({ reportedErrors }) => reportedErrors),
};
