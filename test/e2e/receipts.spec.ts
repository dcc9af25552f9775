import sharp from 'sharp';

import { fillFields, getButton, getTextField } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';
import { buildExpense } from '../support/records';

async function createPhoto(width = 300, height = 400) {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

async function pickPhoto({ app, page }, buttonName, photo = undefined) {
  await app.pickFile(() => getButton(page, buttonName).click(), photo ?? (await createPhoto()));
}

async function viewSavedReceipt(page) {
  await getButton(page, /^Timber yard .* Receipt/).click();
  await getButton(page, 'View receipt').click();
  return page.getByTitle('Receipt photo').contentFrame().getByRole('img');
}

test('acceptance 9: with the camera denied, a library photo is saved with the expense', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open();
  await getButton(page, 'Scan receipt').click();
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await pickPhoto({ app, page }, 'Choose from library', await createPhoto(1000, 3000));
  await fillFields(page, { Vendor: 'Timber yard', Total: '23.80' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Expense saved')).toBeVisible();

  await app.relaunch('/expenses');
  await expect(await viewSavedReceipt(page)).toHaveJSProperty('naturalHeight', 2400);
});

test('refuses a file that is no image, and keeps what was typed', async ({ app, page }) => {
  await app.open({ path: '/edit-expense' });
  await fillFields(page, { Vendor: 'Timber yard' });
  const textFile = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await pickPhoto({ app, page }, 'From library', textFile);

  await expect(page.getByRole('alert')).toContainText('can’t be opened as an image');
  await expect(getTextField(page, 'Vendor')).toHaveValue('Timber yard');
});

test('asks before discarding a scanned photo', async ({ app, page }) => {
  await app.open({ path: '/scan-receipt' });
  await pickPhoto({ app, page }, 'Choose from library');
  await expect(getButton(page, 'View receipt')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(page.getByRole('alertdialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('keeps the expense when storage is full, and adds the receipt on a retry', async ({
  app,
  page,
}) => {
  const readReceiptFlags = () => app.executeSql('select receipt_file_id is not null from expenses');
  await app.open({ path: '/edit-expense' });
  await fillFields(page, { Vendor: 'Timber yard', Total: '23.80' });
  await pickPhoto({ app, page }, 'From library');
  await expect(getButton(page, 'View receipt')).toBeVisible();
  await app.setFailure('fileStore', true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  expect(await readReceiptFlags()).toEqual([[0]]);

  await app.setFailure('fileStore', false);
  await getButton(page, 'Save').click();
  await expect.poll(readReceiptFlags).toEqual([[1]]);
});

test.describe('a saved receipt', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ path: '/expenses' });
    const receiptFileId = await app.saveFile((await createPhoto()).buffer, 'image/jpeg');
    await app.saveRecords({ expense: [buildExpense({ receiptFileId })] });
    await getButton(page, /^Timber yard/).click();
  });

  test('can be replaced', async ({ app, page }) => {
    await getButton(page, 'Replace receipt').click();
    await pickPhoto({ app, page }, 'Choose from library', await createPhoto(300, 500));
    await getButton(page, 'Save').click();

    await expect(await viewSavedReceipt(page)).toHaveJSProperty('naturalHeight', 500);
  });

  test('can be removed', async ({ page }) => {
    await getButton(page, 'Remove receipt').click();
    await getButton(page, 'Remove').click();
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Timber yard Jan 7 · Material €/)).toBeVisible();
  });
});

test.describe('signed in', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ path: '/settings/account' });
    await signIn(page);
    await app.relaunch('/scan-receipt');
  });

  test('a proposal fills only the fields that were not typed meanwhile', async ({ app, page }) => {
    const ocrRoutes = [];
    await page.route('**/ocr?*', (route) => ocrRoutes.push(route));
    await pickPhoto({ app, page }, 'Choose from library');
    await fillFields(page, { Vendor: 'Timber yard' });
    await expect.poll(() => ocrRoutes.length).toBe(1);
    await ocrRoutes[0].fulfill({ json: { date: '2027-01-04', total: '23.80', vendor: 'T1MBER' } });
    await getButton(page, 'Use these details').click();

    await expect(getTextField(page, 'Net amount')).toHaveValue('20.00');
    await expect(getButton(page, 'Date: Jan 4, 2027')).toBeVisible();
    await expect(getTextField(page, 'Vendor')).toHaveValue('Timber yard');
  });

  test('an unreachable server leaves the fields empty and keeps the photo', async ({
    app,
    page,
  }) => {
    await page.route('**/ocr?*', (route) => route.abort('internetdisconnected'));
    await pickPhoto({ app, page }, 'Choose from library');

    await expect(getButton(page, 'Read it again')).toBeVisible();
    await expect(getTextField(page, 'Vendor')).toBeEmpty();
    await expect(getTextField(page, 'Total')).toBeEmpty();
    await expect(getButton(page, 'View receipt')).toBeVisible();
  });
});
