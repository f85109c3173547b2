import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/services/appLifecycle/AppLifecycle';
import type { Unsubscribe } from '@/services/subscription';

function subscribeToState(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) => subscribeToState('active', listener),
  subscribeToBackground: (listener) => subscribeToState('background', listener),
};
