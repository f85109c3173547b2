import type { Unsubscribe } from '@/services/subscription';

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground, for example from the system settings. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  /** Calls `listener` each time the app enters the background, where the platform pauses timers. */
  subscribeToBackground: (listener: () => void) => Unsubscribe;
}
