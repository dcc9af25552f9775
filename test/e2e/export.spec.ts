import { parse } from 'csv-parse/sync';
import JSZip from 'jszip';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { readPdfText } from '../support/pdf-text';
import { buildExpense, buildFinalisedDocument } from '../support/records';

test('acceptance 11: the year exports as a ZIP to the share sheet', async ({ app, page }) => {
  const records = { document: [buildFinalisedDocument()], expense: [buildExpense()] };
  await app.open({ path: '/more', records });
  await page.getByRole('button', { name: 'Export' }).click();

  const { fileName, bytes } = await app.captureSharedFile(() =>
    getButton(page, 'Export ZIP').click(),
  );

  expect(fileName).toBe('Lindner-Tischlerei-2027-01-01-to-2027-12-31.zip');
  const zip = await JSZip.loadAsync(bytes);
  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining(['invoices.csv', 'expenses.csv', 'trips.csv', 'cashbook.csv', 'pdf/']),
  );
  expect(await zip.file('expenses.csv').async('string')).toContain('Timber yard');
  const pdf = await zip.file('pdf/2027-0001-Müller-GmbH.pdf').async('uint8array');
  expect(readPdfText(pdf)).toContain('Invoice 2027-0001');
});

test('the CSV journal holds the chosen period only', async ({ app, page }) => {
  const expense = [buildExpense(), buildExpense({ date: '2027-02-01', vendor: 'Paint shop' })];
  await app.open({ path: '/export', today: '2027-02-10', records: { expense } });
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('radio', { name: 'CSV file' }).click();

  const { bytes } = await app.captureSharedFile(() => getButton(page, 'Export CSV').click());

  expect(parse(bytes, { bom: true, columns: true, delimiter: ';' })).toMatchObject([
    { Description: 'Paint shop', Profit: '-200,00' },
  ]);
});

test('an export says when a file is missing from it', async ({ app, page }) => {
  const expense = [buildExpense({ receiptFileId: 'a'.repeat(64) })];
  await app.open({ path: '/export', records: { expense } });

  await getButton(page, 'Export ZIP').click();

  await expect(page.getByRole('dialog', { name: 'Your export' })).toContainText(
    '1 file is missing',
  );
});

test('an export can be shared again after the share sheet fails', async ({ app, page }) => {
  await app.open({ path: '/export', records: { expense: [buildExpense()] } });
  await app.setFailure('shareSheet', true);
  await getButton(page, 'Export ZIP').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.setFailure('shareSheet', false);

  const { fileName } = await app.captureSharedFile(() => getButton(page, 'Share').click());

  expect(fileName).toMatch(/\.zip$/);
});
