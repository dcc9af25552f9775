import { fillFields, getButton, getTextField, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { completeOnboarding, openTaxStep } from './support/onboarding';

test.beforeEach(({ app }) => app.open({ profile: null }));

test('acceptance 1: onboarding in regular mode at 19% leads to an empty dashboard', async ({
  page,
}) => {
  await completeOnboarding(page, { taxMode: 'Regular', taxFields: { 'Default VAT rate': '19' } });

  await expect(getButton(page, 'Create your first invoice')).toBeVisible();
  const dashboard = page.getByRole('main');
  for (const label of ['Open', 'Overdue', 'Set aside by today', 'Revenue', 'Expenses', 'Profit']) {
    await expect(dashboard).toContainText(new RegExp(`${label}[^€]*€0\\.00`));
  }
  const amounts = (await dashboard.innerText()).match(/€[\d.,]+/g);
  expect(new Set(amounts)).toEqual(new Set(['€0.00']));
});

test('the answers survive a relaunch', async ({ app, page }) => {
  await completeOnboarding(page, {
    country: 'United States',
    taxFields: { 'Default sales tax rate': '8,875', 'Last number I used': '41' },
  });
  await app.relaunch('/settings');

  await expect(getButton(page, /^Business profile/)).toContainText('Lindner Tischlerei');
  await expect(getButton(page, /^Home currency/)).toContainText('USD');
  await expect(getButton(page, /^Sales tax on invoices/)).toContainText('8.875%');
  await expect(getButton(page, /^Numbering/)).toContainText('2027-0042');
});

test('a change of country replaces its suggestions and keeps typed text', async ({ page }) => {
  await openTaxStep(page, { country: 'Germany' });
  await fillFields(page, { 'Last number I used': '41' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await selectOption(page, 'Country', 'Switzerland');

  await expect(getButton(page, /^Currency/)).toContainText('CHF');
  await getButton(page, 'Continue').click();
  await expect(getTextField(page, 'Business name')).toHaveValue('Lindner Tischlerei');
  await getButton(page, 'Continue').click();
  await expect(getTextField(page, 'Default VAT rate')).toHaveValue('8.1');
  await expect(getTextField(page, 'Tax on your profit')).toHaveValue('25');
  await expect(page.getByText('Your next invoice will be 2027-0042.')).toBeVisible();
});
