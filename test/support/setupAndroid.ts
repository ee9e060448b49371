import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 20_000 });

// Queries settle after real I/O, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

// react-query's five-minute cache timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// `require.context` exists only in Metro.
jest.mock('../../src/shell/routeContext', () => ({
  routeContext: require('./createRouteContext').createRouteContext(),
}));
// The real function reads the scheme from the native manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `pretap://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup refers to an export that 2.0.2 lacks. This is its layout half.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));
