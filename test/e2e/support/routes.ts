import { expect, type Page } from '@playwright/test';

import { buildRouteHref, listProtectedPaths } from '../../support/route-paths';

/** Opens each route that needs a profile, and calls `inspectScreen` once it has loaded. */
export async function visitEveryRoute(
  page: Page,
  parameters: { documentId: string; clientId: string },
  inspectScreen: (path: string) => Promise<void>,
) {
  for (const path of listProtectedPaths()) {
    const location = buildRouteHref(path, parameters);
    await page.evaluate((href) => window.billwren.router.push(href), location);
    await expect(page).toHaveURL(({ pathname }) => pathname === location.split('?')[0]);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await inspectScreen(path);
    await page.evaluate(() => window.billwren.router.back());
    await expect(page).toHaveURL(({ pathname }) => pathname === '/');
  }
}
