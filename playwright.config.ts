import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getDevUrl } from './dev/ports';
import { findChromium } from './dev/printer/find-chromium';

const usesDevServer = Boolean(process.env.E2E_DEV_SERVER);
// The tests' own servers default to other ports than `npm run dev`, so both can run at once.
if (!usesDevServer) process.env.DEV_PORT ??= '8091';

// A test's page is too short-lived to repay the optimising compilers, or a young heap that grows.
const V8_FLAGS =
  '--no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering --min-semi-space-size=32';

const webServers = [
  {
    command: 'npx expo export --platform web && npx tsx ../test/e2e/support/serve-web-build.ts',
    cwd: 'dev',
    env: { EXPO_OFFLINE: '1', METRO_WORKERS: String(availableParallelism()) },
    url: getDevUrl('app'),
    timeout: 1_200_000,
  },
  { command: 'npx tsx dev/printer/main.ts', url: `${getDevUrl('printer')}/health` },
  {
    command: 'node --import tsx dev/server/main.ts --temporary',
    url: `${getDevUrl('api')}/health`,
    // The default, SIGKILL, would leave the temporary database behind.
    gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 30_000 },
  },
];

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: usesDevServer ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: usesDevServer ? undefined : webServers,
  use: {
    baseURL: getDevUrl('app'),
    launchOptions: { executablePath: findChromium(), args: [`--js-flags=${V8_FLAGS}`] },
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
});
