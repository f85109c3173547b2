import { calculateBackoffMs } from '@/sync/backoff';
import { createScheduler, type RunOutcome } from '@/sync/scheduler';

const TASK_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTask(outcome: RunOutcome) {
  return jest.fn(
    (_signal: AbortSignal) =>
      new Promise<RunOutcome>((resolve) => setTimeout(resolve, TASK_DURATION_MS, outcome)),
  );
}

describe('the scheduler', () => {
  it('starts no second run while one is in progress', async () => {
    const task = createTask('done');
    const scheduler = createScheduler(task);
    void scheduler.runNow();
    await jest.advanceTimersByTimeAsync(10);

    void scheduler.runNow();
    await jest.advanceTimersByTimeAsync(10);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('follows many requests during a run with one more run', async () => {
    const task = createTask('done');
    const scheduler = createScheduler(task);
    void scheduler.runNow();
    await jest.advanceTimersByTimeAsync(10);

    void scheduler.runNow();
    void scheduler.runNow();
    await jest.runAllTimersAsync();

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('retries a failed run', async () => {
    const task = createTask('done').mockResolvedValueOnce('retry');

    void createScheduler(task).runNow();
    await jest.runAllTimersAsync();

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('does not shorten the backoff for a delayed request', async () => {
    const task = createTask('done').mockResolvedValueOnce('retry');
    const scheduler = createScheduler(task);
    await scheduler.runNow();

    scheduler.scheduleRun(10);
    await jest.advanceTimersByTimeAsync(900);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('aborts the current run on stop and schedules no retry', async () => {
    const task = createTask('retry');
    const scheduler = createScheduler(task);
    void scheduler.runNow();
    await jest.advanceTimersByTimeAsync(10);

    void scheduler.stop();
    await jest.runAllTimersAsync();

    expect(task.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
  });
});

describe('calculateBackoffMs', () => {
  it('doubles with each failure, up to five minutes', () => {
    expect([1, 2, 3, 2_000].map((failureCount) => calculateBackoffMs(failureCount, 1))).toEqual([
      2_000, 4_000, 8_000, 300_000,
    ]);
  });

  it('leaves half of the delay to chance', () => {
    expect(calculateBackoffMs(3, 0)).toBe(4_000);
  });
});
