import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement, Ref } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/components/common/hooks/useServices';
import { COLORS } from '@/components/common/theme';
import { SIGNED_IN_ONBOARDING_SCREENS, SIGNED_OUT_ONBOARDING_SCREENS } from '@/components/onboarding/routes';
import { useAppSelector } from '@/store';
import { selectIsSignedIn } from '@/store/signInSlice';

import { AppErrorBoundary } from './AppErrorBoundary';
import { MainTabs } from './MainTabs';
import { type RootRoutes, STACK_SCREENS } from './routes';

const Stack = createStackNavigator();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

/** `ScreenMap` has checked each screen's props against its route; `Object.entries` loses that pairing. */
function renderScreens(screens: Record<string, () => unknown>): ReactElement[] {
  return Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}

interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<RootRoutes>>;
}

export function RootNavigator({ navigationRef }: RootNavigatorProps): ReactElement {
  const { splashScreen } = useServices();
  const hasFinishedOnboarding = useAppSelector((state) => state.preferences.hasFinishedOnboarding);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const onboardingScreens = isSignedIn ? SIGNED_IN_ONBOARDING_SCREENS : SIGNED_OUT_ONBOARDING_SCREENS;
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={splashScreen.hide}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : undefined,
        }}
        screenLayout={({ children, navigation }) => (
          <AppErrorBoundary hasBackButton={navigation.canGoBack()}>{children}</AppErrorBoundary>
        )}
      >
        {renderScreens(
          hasFinishedOnboarding ? { Tabs: () => MainTabs, ...STACK_SCREENS } : onboardingScreens,
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
