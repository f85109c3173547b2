import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '@/services/splashScreen/SplashScreen';

export function createExpoSplashScreen(): SplashScreen {
  // By default it hides at the first render, which is blank until the ledger is open.
  void preventAutoHideAsync();
  return { hide: () => hide() };
}
