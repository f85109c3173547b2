import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useSignInPrompt } from '@/components/account/signIn/useSignInPrompt';
import { FarmersScreen } from '@/components/farmers/FarmersScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { HubScreen } from '@/components/hub/HubScreen';
import { useReminderNotifications } from '@/components/reminders/useReminderNotifications';
import { SessionsScreen } from '@/components/sessions/SessionsScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

import { AppErrorBoundary } from './AppErrorBoundary';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  useSignInPrompt();
  useReminderNotifications();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AppErrorBoundary>{children}</AppErrorBoundary>}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Sessions" getComponent={() => SessionsScreen} />
      <Tab.Screen name="Farmers" getComponent={() => FarmersScreen} />
      <Tab.Screen name="Hub" getComponent={() => HubScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
