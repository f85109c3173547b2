import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/subscription';
import { calculateBackoffMs } from '@/sync/backoff';

/** Calls `onChange` when another device has pushed, and after each connection, which may have missed a push. */
export function subscribeToRemoteChanges(
  services: Pick<Services, 'apiBaseUrl' | 'appLifecycle' | 'network' | 'webSockets'>,
  getToken: () => string | null,
  onChange: () => void,
): Unsubscribe {
  let closeSocket: Unsubscribe | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    closeSocket?.();
    closeSocket = null;
  }

  function reconnect(): void {
    disconnect();
    const token = getToken();
    if (token === null || !services.network.isOnline()) {
      return;
    }
    closeSocket = services.webSockets.openSocket({
      url: `${services.apiBaseUrl.replace(/^http/, 'ws')}/sync/changes`,
      protocols: ['bearer', token],
      onOpen: () => {
        failureCount = 0;
        onChange();
      },
      onMessage: onChange,
      onClose: () => {
        failureCount += 1;
        reconnectTimer = setTimeout(reconnect, calculateBackoffMs(failureCount));
      },
    });
  }

  // A socket can die without a close event while the app is suspended or the network changes.
  const subscriptions = [
    services.network.subscribe(reconnect),
    services.appLifecycle.subscribeToForeground(reconnect),
  ];
  reconnect();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}
