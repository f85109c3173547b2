import { z } from 'zod';

const MILLISECONDS_PER_SECOND = 1_000;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Times are epoch milliseconds. Nothing ticks in storage, so the timer keeps counting while the app is closed. */
export const workTimerSchema = z.object({
  startedAt: z.number(),
  /** The total of the finished running periods. */
  accumulatedMs: z.number(),
  /** The start of the current running period, or `null` while paused. */
  runningSince: z.number().nullable(),
  farmerId: z.string().nullable(),
  implementId: z.string().nullable(),
});

export type WorkTimer = z.output<typeof workTimerSchema>;
export type TimedJob = Pick<WorkTimer, 'farmerId' | 'implementId'>;

export function startTimer(job: TimedJob, now: Date): WorkTimer {
  return { ...job, startedAt: now.getTime(), accumulatedMs: 0, runningSince: now.getTime() };
}

/** A clock that was set back before `runningSince` adds nothing, instead of a negative period. */
export function getElapsedMs({ accumulatedMs, runningSince }: WorkTimer, now: Date): number {
  return accumulatedMs + (runningSince === null ? 0 : Math.max(0, now.getTime() - runningSince));
}

export function pauseTimer(timer: WorkTimer, now: Date): WorkTimer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), runningSince: null };
}

export function resumeTimer(timer: WorkTimer, now: Date): WorkTimer {
  return { ...timer, runningSince: timer.runningSince ?? now.getTime() };
}

/** Rounds to the nearest minute. The result is at least 1, the shortest valid session. */
export function getBillableMinutes(elapsedMs: number): number {
  return Math.max(1, Math.round(elapsedMs / MILLISECONDS_PER_MINUTE));
}

/** Returns `H:MM:SS`. The hours do not wrap at 24. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / MILLISECONDS_PER_SECOND);
  const padDigits = (value: number): string => String(value % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3_600)}:${padDigits(Math.floor(seconds / 60))}:${padDigits(seconds)}`;
}
