import '../global.css';

import type { NavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/components/common/hooks/useServices';
import { DialogProvider } from '@/components/common/overlay/DialogProvider';
import { ToastHost } from '@/components/common/overlay/ToastHost';
import type { Services } from '@/services/Services';

import { AppErrorBoundary } from './AppErrorBoundary';
import { LedgerProvider } from './LedgerProvider';
import { RootNavigator } from './RootNavigator';
import type { RootRoutes } from './routes';
import { StoreProvider } from './StoreProvider';

interface AppProps {
  services: Services;
  navigationRef?: Ref<NavigationContainerRef<RootRoutes>>;
}

export function App({ services, navigationRef }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <StoreProvider>
              <AppErrorBoundary>
                <DialogProvider>
                  <LedgerProvider>
                    <RootNavigator navigationRef={navigationRef} />
                  </LedgerProvider>
                </DialogProvider>
                <ToastHost />
              </AppErrorBoundary>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
