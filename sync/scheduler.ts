import { calculateBackoffMs } from '@/sync/backoff';

export type RunOutcome = 'done' | 'retry';

interface Scheduler {
  /** Resolves after a run that started after this call. Calls during a run share one follow-up run. */
  runNow: () => Promise<void>;
  /** Runs after `delayMs`, unless a run or a retry is already scheduled. */
  scheduleRun: (delayMs: number) => void;
  /** Aborts the current run and resolves once it has ended. No run starts afterwards. */
  stop: () => Promise<void>;
}

/** Runs `task`, which must not reject, one call at a time, and retries it with backoff. */
export function createScheduler(task: (signal: AbortSignal) => Promise<RunOutcome>): Scheduler {
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimer();
    if (signal.aborted) {
      return;
    }
    if ((await task(signal)) === 'done') {
      failureCount = 0;
      return;
    }
    failureCount += 1;
    clearTimer();
    scheduleRun(calculateBackoffMs(failureCount));
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runTask);
    }
    return lastRun;
  }

  function scheduleRun(delayMs: number): void {
    if (timer === undefined && !signal.aborted) {
      timer = setTimeout(() => void runNow(), delayMs);
    }
  }

  function stop(): Promise<void> {
    abortController.abort();
    clearTimer();
    return lastRun;
  }

  return { runNow, scheduleRun, stop };
}
