/** The part of `HermesInternal` that React Native's `polyfillPromise.js` calls, in development builds only. */
interface HermesRejectionTracker {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
    onHandled: (rejectionId: number) => void;
  }) => void;
}

/** Calls `listener` with the reason of each promise rejection that gets no handler. Replaces any earlier listener. */
export function trackUnhandledRejections(listener: (reason: unknown) => void): void {
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: HermesRejectionTracker };
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => listener(reason),
    onHandled: () => undefined,
  });
}
