const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. Half of the delay is random, so that phones do not return together after an outage. */
export function calculateBackoffMs(failureCount: number, random: number = Math.random()): number {
  const upperBoundMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (upperBoundMs * (1 + random)) / 2;
}
