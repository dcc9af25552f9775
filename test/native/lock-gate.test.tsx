import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';

import { emitAppState } from './support/app-state';
import { openLifecycle, renderApp } from './support/render-app';
import { openTestStore } from '../support/store';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const BUSINESS_NAME = 'Lindner Tischlerei';
const [hidePreview, showPreview] = Platform.select({
  ios: [
    ScreenCapture.enableAppSwitcherProtectionAsync,
    ScreenCapture.disableAppSwitcherProtectionAsync,
  ],
  android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});
const authenticate = jest.fn();
let runtime;

beforeEach(async () => {
  hidePreview.mockResolvedValue(undefined);
  showPreview.mockResolvedValue(undefined);
  authenticate.mockResolvedValue('success');
  const { sqlite } = await openTestStore();
  const lifecycle = await openLifecycle(sqlite.export(), { biometrics: { authenticate } });
  ({ runtime } = lifecycle.bootStore.getState());
  await runtime.lock.setEnabled(true);
  await renderApp(lifecycle);
  await screen.findByText(BUSINESS_NAME);
});

test('asks the platform to hide the app switcher’s preview', () => {
  expect(hidePreview).toHaveBeenCalledTimes(1);
});

test('shows the preview again when the lock is turned off', async () => {
  await act(() => runtime.lock.setEnabled(false));
  expect(showPreview).toHaveBeenCalledTimes(1);
});

test('hides the screens while the app is inactive', async () => {
  await emitAppState('inactive');
  expect(screen.getByText(BUSINESS_NAME, { includeHiddenElements: true })).not.toBeVisible();
});

test('Back leaves a locked app instead of navigating its hidden screens', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  authenticate.mockResolvedValue('failed');
  await emitAppState('background');
  runtime.clock.setToday('2027-01-08');
  await emitAppState('active');

  const [, newestListener] = addBackListener.mock.lastCall;

  expect(newestListener()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});
