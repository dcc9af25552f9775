import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Fills text fields. `textsByLabel` is, for example, `{ City: 'Berlin' }`. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getTextField(page, label).fill(text);
  }
}

/** Opens the select field `label`, and picks the first option that contains `optionText`. */
export async function selectOption(page: Page, label: string, optionText: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.waitFor();
  const searchField = sheet.getByRole('searchbox');
  if (await searchField.count()) await searchField.fill(optionText);
  await sheet.getByRole('radio', { name: optionText }).first().click();
}
