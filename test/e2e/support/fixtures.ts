import { test as base, expect } from '@playwright/test';

import { createAppDriver } from './app-driver';

export { expect };

/** Adds `app`, and fails any test whose page throws an uncaught error. */
export const test = base.extend<{ app: ReturnType<typeof createAppDriver> }>({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(createAppDriver(page));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
