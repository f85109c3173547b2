import type { Unsubscribe } from '@/services/subscription';

/** Fits `useSyncExternalStore(network.subscribe, network.isOnline)`. */
export interface Network {
  /** `true` until the phone is known to have no connection. */
  isOnline: () => boolean;
  /** Calls `listener` whenever the result of `isOnline` changes. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
