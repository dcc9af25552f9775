import { fillFields, getButton, getTextField, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildExpense } from '../support/records';

const readAmounts = (app) => app.executeSql('select net_minor, vat_minor from expenses');

test('splits a total at the picked rate, and adds it to its month', async ({ app, page }) => {
  await app.open({ path: '/expenses', records: { expense: [buildExpense()] } });
  await getButton(page, 'New expense').click();
  await fillFields(page, { Vendor: 'Railway', Total: '53,50' });
  await page.getByRole('radio', { name: '7%' }).click();
  await selectOption(page, 'Category', 'Travel');
  await expect(getTextField(page, 'VAT amount')).toHaveValue('3.50');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Railway Jan 7 · Travel €53.50 €50.00 net')).toBeVisible();
  await expect(page.getByText('€291.50')).toBeVisible();
});

test('saves an edited net amount and VAT as typed', async ({ app, page }) => {
  await app.open({ path: '/expenses', records: { expense: [buildExpense()] } });
  await getButton(page, /^Timber yard/).click();
  await fillFields(page, { 'Net amount': '100', 'VAT amount': '12.34' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Timber yard .* €112\.34/)).toBeVisible();
  expect(await readAmounts(app)).toEqual([[10_000, 1_234]]);
});

test('asks only for the total in exempt mode', async ({ app, page }) => {
  await app.open({ path: '/edit-expense', profile: { taxMode: 'exempt' } });
  await fillFields(page, { Vendor: 'Timber yard', Total: '238' });
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await getButton(page, 'Save').click();

  await expect.poll(() => readAmounts(app)).toEqual([[23_800, 0]]);
});

test('deletes an expense', async ({ app, page }) => {
  await app.open({ path: '/expenses', records: { expense: [buildExpense()] } });
  await getButton(page, /^Timber yard/).click();
  await getButton(page, 'Delete expense').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No expenses yet' })).toBeVisible();
});
