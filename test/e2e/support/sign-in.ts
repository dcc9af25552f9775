import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Presses `buttonName` and chooses `email` at the local identity provider. */
export async function chooseAccount(page: Page, email: string, buttonName = 'Sign in with Google') {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await popup.getByLabel('Another address').fill(email);
  await Promise.all([
    popup.waitForEvent('close', { timeout: 60_000 }),
    popup.getByRole('button', { name: 'Continue' }).click(),
  ]);
}

/** Signs in from Account and sync or from onboarding, by default to a new account. */
export async function signIn(page: Page, email = `${randomUUID()}@example.com`) {
  await chooseAccount(page, email);
  await page.waitForFunction(
    () => window.billwren.getRuntime().session.state.getState().status === 'signed_in',
  );
  return email;
}
