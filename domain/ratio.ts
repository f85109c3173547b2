/** Limits `ratio` to the range from 0 to 1. */
export function clampRatio(ratio: number): number {
  return Math.min(Math.max(ratio, 0), 1);
}
