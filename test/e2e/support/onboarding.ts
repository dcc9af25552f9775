import { fillFields, getButton, getTextField, selectOption } from './controls';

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
    'Tax ID': '30/123/45678',
  });
  await getTextField(page, /Postcode|ZIP code/).fill('10115');
  await getTextField(page, /^City/).fill('Berlin');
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
