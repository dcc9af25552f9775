import 'react-native-gesture-handler/jestSetup';
import { afterAll, afterEach, beforeEach, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';

import { deleteSandbox, resetSandbox } from './expo-file-system';

// The stock mocks of these three neither store nor encrypt anything.
jest.mock('expo-crypto', () => jest.requireActual('./expo-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));
jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite'));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'AFTER_FIRST_UNLOCK',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// React Query's five-minute cache timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(resetSandbox);
afterEach(() => {
  jest.restoreAllMocks();
});
afterAll(deleteSandbox);
