import { readFile } from 'node:fs/promises';

import { buildExpense } from '../support/records';
import { fillFields, getButton, getTextField } from './support/controls';
import { expect, test } from './support/fixtures';

test('a mistyped IBAN is refused at its field until it is corrected', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await getButton(page, /^Bank details/).click();
  await fillFields(page, { IBAN: 'GB29 NWBK 6016 1331 9268 18' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This IBAN has a wrong character');
  await expect(getTextField(page, 'IBAN')).toBeFocused();

  await fillFields(page, { IBAN: 'gb29 nwbk 6016 1331 9268 19' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Bank details/)).toContainText('6819');
});

test('closing a form asks before typed text is lost', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await getButton(page, /^Business profile/).click();
  await fillFields(page, { 'Business name': 'Renamed' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextField(page, 'Business name')).toHaveValue('Renamed');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, /^Business profile/)).toContainText('Lindner Tischlerei');
});

test('a failed save keeps the form for another try', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await getButton(page, /^VAT on invoices/).click();
  await page.getByRole('radio', { name: 'Exempt' }).click();
  await app.setFailure('database', true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');

  await app.setFailure('database', false);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^VAT on invoices/)).toContainText('Exempt');
});

test('numbering shows the next number while it is typed', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await getButton(page, /^Numbering/).click();
  await fillFields(page, { 'Number pattern': 'RE-{yyyy}/{seq:3}', 'Last invoice': '41' });
  await expect(page.getByText('Next: RE-2027/042')).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Numbering/)).toContainText('RE-2027/042');
});

test('the home currency says why it is fixed once money is recorded', async ({ app, page }) => {
  await app.open({ path: '/settings/currency', records: { expense: [buildExpense()] } });
  await expect(page.getByText('Your books already hold amounts in EUR')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeHidden();
});

test('removing the logo can be undone', async ({ app, page }) => {
  await app.open({ path: '/settings/logo' });
  const buffer = await readFile('assets/images/favicon.png');
  await app.pickFile(() => getButton(page, 'Choose an image').click(), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer,
  });
  await getButton(page, 'Remove logo').click();
  await expect(page.getByRole('heading', { name: 'Add your logo' })).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(page.getByRole('img', { name: 'Your logo' })).toBeVisible();
});

test('the chosen theme survives a relaunch', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.relaunch();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(7, 11, 20)');
});
