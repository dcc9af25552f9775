import { jest } from '@jest/globals';
import { act, configure, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { Root } from '@/root';
import { createLifecycle } from '@/services/lifecycle';
import { startApp } from '@/start';

import './keychain';
import '../../../index';
import { createTestClock, openSqlite } from '../../support/store';

// These two need Metro: one for require.context, the other for its WOFF2 assets.
jest.mock('@/start', () => ({ startApp: jest.fn() }));
jest.mock('@/services/device/print-fonts', () => ({ printFonts: { loadFont: async () => '' } }));
// Deferred content mounts at once, so that `renderApp` resolves with the whole screen.
jest.mock('@/components/deferred', () => ({ Deferred: ({ children }) => children }));
// No tab is preloaded in the middle of a test.
jest.mock('@/components/use-has-elapsed', () => ({ useHasElapsed: jest.fn() }));
configure({ asyncUtilTimeout: 20_000 });

const IDLE_INTERVAL_MS = 10;
const IDLE_INTERVAL_COUNT = 4;
const [productionServices] = startApp.mock.lastCall;

const routeContext = getMockContext('src/app');

/**
 * Opens the services of the production entry, on an in-memory copy of `databaseBytes`. The SQLCipher
 * binding of these tests cannot return joined columns that have equal names.
 */
export async function openLifecycle(databaseBytes, overrides = {}) {
  const { driver } = await openSqlite(databaseBytes);
  const databaseFile = { ...productionServices.databaseFile, openConnection: async () => driver };
  const services = {
    ...productionServices,
    clock: createTestClock(),
    databaseFile,
    // Printing stays pending, so that no file is written after a test has ended.
    printer: { renderPdf: () => new Promise(() => {}) },
    ...overrides,
  };
  const lifecycle = createLifecycle(services, () => {});
  await lifecycle.openRuntime();
  return lifecycle;
}

/**
 * Resolves after IDLE_INTERVAL_COUNT consecutive intervals without a React commit. One is not
 * enough: on a busy machine it can end before React Query's own timer has fired.
 */
async function waitUntilIdle(onCommit) {
  let idleCount = 0;
  while (idleCount < IDLE_INTERVAL_COUNT) {
    onCommit.mockClear();
    await act(() => new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS)));
    idleCount = onCommit.mock.calls.length === 0 ? idleCount + 1 : 0;
  }
}

export async function renderApp(lifecycle, location = '/') {
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <Root lifecycle={lifecycle} context={routeContext} location={location} />
    </Profiler>,
  );
  await waitUntilIdle(onCommit);
}
