import { fillFields, getButton } from './controls';

import type { Page } from '@playwright/test';

/** Opens the editor with the + button of the tab bar. */
export async function openNewInvoice(page: Page) {
  await getButton(page, 'New invoice').last().click();
}

export async function typeLine(page: Page, textsByLabel: Record<string, string>) {
  await getButton(page, 'Type a line').click();
  await fillFields(page, textsByLabel);
}

export async function finaliseInEditor(page: Page, choice = 'Finalise only') {
  await getButton(page, 'Finalise').click();
  await getButton(page, choice).click();
}
