import { rmSync } from 'node:fs';

import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

import { DATABASE_DIRECTORY } from '@/test/native/nativeModules';

afterAll(() => rmSync(DATABASE_DIRECTORY, { recursive: true, force: true }));

// The Jest preset reports version 1000, for which React Navigation uses the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('@/test/native/NativeModal').NativeModal,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo reports Expo Go, where some packages skip their native module.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

// In development, expo-sqlite connects to Metro's developer tools.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

// The React Native build of axios needs XMLHttpRequest, which Jest lacks.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

// Jest computes no layout, and FlashList renders only the rows that fit its measured viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 360, height: 1600 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 80 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });
