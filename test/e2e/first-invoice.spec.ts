import { fillFields, getButton } from './support/controls';
import { finaliseInEditor, openNewInvoice, typeLine } from './support/editor';
import { expect, test } from './support/fixtures';
import { readPdfText } from '../support/pdf-text';
import { buildCatalogItem, buildClient } from '../support/records';

const client = buildClient();
const joinery = buildCatalogItem();
const handbook = buildCatalogItem({
  name: 'Care handbook',
  unit: '',
  unitPriceE4: 249_000,
  vatRateE3: 7_000,
});
const records = { client: [client], catalogItem: [joinery, handbook] };

async function sendAndReadPdf({ app, page }) {
  const { bytes } = await app.captureSharedFile(() => finaliseInEditor(page, 'Finalise and send'));
  return readPdfText(bytes);
}

test('acceptance 2: an invoice gets its totals, its number and a PDF', async ({ app, page }) => {
  await app.open({ today: '2025-06-02', records });
  await openNewInvoice(page);
  await getButton(page, client.name).click();
  await typeLine(page, {
    Description: 'Shelf',
    Quantity: '2',
    'Unit price': '100',
    Discount: '10',
  });
  for (const label of ['Net €180.00', 'VAT €34.20', 'Total €214.20']) {
    await expect(page.getByLabel(label)).toBeVisible();
  }

  const pdfText = await sendAndReadPdf({ app, page });

  for (const text of ['2025-0001', '180.00', '34.20', '214.20']) expect(pdfText).toContain(text);
  await app.relaunch('/documents');
  await expect(getButton(page, /2025-0001/)).toContainText('€214.20');
});

test('acceptance 3: exempt mode charges no VAT and prints the note', async ({ app, page }) => {
  await app.open({
    profile: { taxMode: 'exempt', exemptionNote: 'Exempt under § 19 UStG.' },
    records,
  });
  await openNewInvoice(page);
  await getButton(page, client.name).click();
  await getButton(page, 'Add Joinery').click();
  await expect(page.getByLabel('VAT €0.00', { exact: true }).last()).toBeVisible();

  const pdfText = await sendAndReadPdf({ app, page });

  expect(pdfText).toContain('Exempt under § 19 UStG.');
  expect(pdfText).toMatch(/Total\s+€68\.00/);
  expect(pdfText).not.toContain('19%');
});

test('a repeat invoice with two catalog items is shared in 6 taps, without scrolling', async ({
  app,
  page,
}) => {
  await app.open({ records });
  const taps = [
    'New invoice',
    client.name,
    'Add Joinery',
    'Add Care handbook',
    'Finalise',
    'Finalise and send',
  ];

  const { fileName } = await app.captureSharedFile(async () => {
    for (const name of taps) {
      const button = getButton(page, name).last();
      await expect(button).toBeInViewport({ ratio: 1 });
      await button.click();
    }
  });

  expect(fileName).toMatch(/2027-0001.*\.pdf$/);
});

test('a 7% item stays at 7% beside a 19% item', async ({ app, page }) => {
  await app.open({ path: '/edit-document', records });
  await getButton(page, 'From catalog').click();
  await getButton(page, /Joinery/).click();
  await getButton(page, /Care handbook/).click();
  await getButton(page, 'Done').click();

  // 19% of 68.00 is 12.92, and 7% of 24.90 is 1.74.
  await expect(page.getByLabel('VAT €14.66')).toBeVisible();
});

test('a client created mid-invoice is selected, and prints as typed', async ({ app, page }) => {
  const name = '<b>A & "B"</b>';
  await app.open({ path: '/edit-document' });
  await typeLine(page, { Description: 'Hinge', 'Unit price': '12' });
  await getButton(page, 'New client').click();
  await fillFields(page, { Name: name });
  await getButton(page, 'Save').click();

  await expect(getButton(page, `Client: ${name}`)).toBeVisible();
  expect(await sendAndReadPdf({ app, page })).toContain(name);
});

test('a price typed as 12,50 bills 12.50', async ({ app, page }) => {
  await app.open({ path: `/edit-document?clientId=${client.id}`, records });
  await typeLine(page, { Description: 'Hinge', 'Unit price': '12,50' });

  expect(await sendAndReadPdf({ app, page })).toMatch(/Total\s+€14\.88/);
});

test('a double tap on Finalise issues one invoice', async ({ app, page }) => {
  await app.open({ path: `/edit-document?clientId=${client.id}`, records });
  await getButton(page, 'Add Joinery').click();
  for (const name of ['Finalise', 'Finalise only']) {
    await getButton(page, name).evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  }

  await expect(page.getByRole('heading', { name: /2027-0001/ })).toBeVisible();
  expect(await app.executeSql('select number from documents')).toEqual([['2027-0001']]);
});
