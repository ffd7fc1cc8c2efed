import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import timers from 'node:timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
// expo-router's testing library installs Reanimated's mock, which breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// FlashList's own jestSetup refers to an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));

Object.assign(globalThis, globalThis.nodeNetworking);
// Responses from a real server arrive between act() scopes.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
// The cache's garbage collection timers would keep Node running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});
configure({ asyncUtilTimeout: 15_000 });

// The test renderer has no native view handles, which the bottom sheet reports on each opening.
const printWarning = console.warn;
console.warn = (...values) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") printWarning(...values);
};
