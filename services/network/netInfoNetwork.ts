import NetInfo from '@react-native-community/netinfo';

import { nativeAppLifecycle } from '@/services/appLifecycle/nativeAppLifecycle';
import type { Network } from '@/services/network/Network';
import { createEmitter } from '@/services/subscription';

export function createNetInfoNetwork(apiBaseUrl: string): Network {
  // Where the system does not report reachability (iOS), NetInfo polls a Google address by default.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShouldRun: () => apiBaseUrl !== '',
  });
  // iOS sends no network event to an app in the background.
  nativeAppLifecycle.subscribeToForeground(() => void NetInfo.refresh());

  const changes = createEmitter<boolean>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // `null` means unknown, which counts as online so that a request is at least attempted.
    const nextIsOnline = isConnected !== false && isInternetReachable !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
