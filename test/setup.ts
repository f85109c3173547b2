import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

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
