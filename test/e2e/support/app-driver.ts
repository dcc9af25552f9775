import { readFile } from 'node:fs/promises';

import { getDevUrl } from '../../../dev/ports';
import { buildProfile } from '../../support/records';

import type { BiometricsSetup } from '../../../dev/stand-ins/biometrics';
import type { FailureName } from '../../../dev/stand-ins/failures';
import type { Page } from '@playwright/test';

const BOOT_TIMEOUT_MS = 90_000;

/** Operates the dev controls of the app in `page`. */
export function createAppDriver(page: Page) {
  async function waitUntilBooted() {
    await page.waitForFunction(
      () => ['ready', 'failed'].includes(window.billwren?.getBootStatus()),
      undefined,
      { timeout: BOOT_TIMEOUT_MS },
    );
  }

  async function launchApp(path: string, parameters: Record<string, string>) {
    const url = new URL(path, getDevUrl('app'));
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    await page.goto(url.href);
    await waitUntilBooted();
  }

  return {
    /**
     * Launches a fresh installation, once per page. `profile` overrides fields of the default
     * profile; null starts at onboarding. `records` holds arrays of records by entity name.
     */
    async open({ path = '/', today = '2027-01-07', profile = {}, records = {} } = {}) {
      const profiles = profile === null ? [] : [buildProfile(profile)];
      const pendingRecords = [JSON.stringify({ profile: profiles, ...records })];
      await page.exposeFunction('takeInitialRecords', () => pendingRecords.pop() ?? null);
      await launchApp(path, { now: today });
    },

    /** Launches a fresh installation that holds the sample business. */
    openSample: ({ path = '/', today = '2027-01-07' } = {}) =>
      launchApp(path, { now: today, sample: '' }),

    /** Restarts the app with its stored data, at `path` or at the current route. */
    async relaunch(path?: string) {
      await (path === undefined ? page.reload() : page.goto(path));
      await waitUntilBooted();
    },

    saveRecords: (records) =>
      page.evaluate(
        (json) => window.billwren.saveRecords(JSON.parse(json)),
        JSON.stringify(records),
      ),

    /** Resolves to the file's id. */
    saveFile: (bytes: Uint8Array, mimeType: string) =>
      page.evaluate((file) => window.billwren.saveFile(file), {
        bytes: new Uint8Array(bytes),
        mimeType,
      }),

    /** Resolves to the rows, each as an array. */
    executeSql: (statement: string) =>
      page.evaluate((sql) => window.billwren.executeSql(sql), statement),

    setNow: (localTime: string) => page.evaluate((time) => window.billwren.setNow(time), localTime),

    setFailure: (name: FailureName, isFailing: boolean) =>
      page.evaluate((args) => window.billwren.setFailure(...args), [name, isFailing]),

    setBiometrics: (setup: BiometricsSetup) =>
      page.evaluate((value) => window.billwren.setBiometrics(value), setup),

    /** React Native for web derives AppState from the document's visibility. */
    setAppState: (appState: 'active' | 'background') =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        appState === 'active' ? 'visible' : 'hidden',
      ),

    /** Switches the network off or on. Assets and printing stay available, as on a phone. */
    async setOffline(isOffline: boolean) {
      for (const name of ['app', 'printer'] as const) {
        await page.route(`${getDevUrl(name)}/**`, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      }
      await page.context().setOffline(isOffline);
    },

    /** Runs `action`, and resolves to the file that it hands to the share sheet. */
    async captureSharedFile(action: () => Promise<unknown>) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 60_000 }),
        action(),
      ]);
      return {
        fileName: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },

    /** Runs `action`, and picks `file` in the photo library that it opens. */
    async pickFile(
      action: () => Promise<unknown>,
      file: { name: string; mimeType: string; buffer: Buffer },
    ) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
      await fileChooser.setFiles(file);
    },
  };
}
