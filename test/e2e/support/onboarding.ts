import { fillFields, getButton, selectOption } from './controls';

import type { Page } from '@playwright/test';

export async function openTaxStep(
  page: Page,
  { country = 'Germany', businessName = 'Lindner Tischlerei' } = {},
) {
  await selectOption(page, 'Country', country);
  await getButton(page, 'Continue').click();
  await fillFields(page, {
    'Business name': businessName,
    Street: 'Werkstraße 4',
    Postcode: '10115',
    City: 'Berlin',
    'Tax ID': '30/123/45678',
  });
  await getButton(page, 'Continue').click();
}

/** Goes from the first launch to the dashboard. `taxFields` holds the last step's texts by label. */
export async function completeOnboarding(
  page: Page,
  { taxMode = 'Regular', taxFields = {}, ...business } = {},
) {
  await openTaxStep(page, business);
  await page.getByRole('radio', { name: taxMode }).click();
  await fillFields(page, taxFields);
  await getButton(page, 'Finish').click();
  await page.getByRole('tab', { name: 'Dashboard', selected: true }).waitFor();
}
