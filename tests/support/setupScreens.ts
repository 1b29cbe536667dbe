import 'react-native-gesture-handler/jestSetup';

import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// expo-router's testing library swaps in Reanimated's mock, under which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    default: (props: object) =>
      createElement('DateTimePicker', { testID: 'date-picker', ...props }),
  };
});

// Jest has no layout engine, so FlashList is told the size of its viewport and rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

setUpTests();
