const DEFAULT_NOW = new Date(2026, 10, 18, 10, 0);

/** A clock that moves only when the test moves it. */
export function createFakeClock(initialNow: Date | string = DEFAULT_NOW) {
  let timestamp = new Date(initialNow).getTime();
  return {
    getNow: () => new Date(timestamp),
    setNow: (now: Date | string) => {
      timestamp = new Date(now).getTime();
    },
    advanceTime: (milliseconds: number) => {
      timestamp += milliseconds;
    },
  };
}
