import { fillFields, getButton, getTextField } from './support/controls';
import { finaliseInEditor, typeLine } from './support/editor';
import { expect, test } from './support/fixtures';
import { readPdfText } from '../support/pdf-text';
import {
  buildClient,
  buildExpense,
  buildFinalisedDocument,
  buildLine,
  buildPayment,
} from '../support/records';

function getButtonContaining(page, name) {
  return page.getByRole('button', { name });
}

/** A paid invoice of 1,000.00 net and an expense of 200.00 net, both at 19%. */
function buildRecords(date = '2027-01-07') {
  const invoice = buildFinalisedDocument({
    issueDate: date,
    lines: [buildLine({ unitPriceE4: 10_000_000 })],
  });
  return {
    document: [invoice],
    payment: [buildPayment({ invoiceId: invoice.id, amountMinor: invoice.grossMinor, date })],
    expense: [buildExpense({ date })],
  };
}

test('acceptance 8: the reserve adds corporate tax on the annualised profit to the VAT', async ({
  app,
  page,
}) => {
  await app.open({ records: { client: [buildClient()] } });
  await getButtonContaining(page, 'Set aside by today €0.00').click();
  await getButton(page, 'Edit rates').click();
  await page.getByRole('radio', { name: 'Corporation' }).click();
  await fillFields(page, { 'Corporate rate': '15' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Create your first invoice').click();
  await getButton(page, 'Müller GmbH').click();
  await typeLine(page, { Description: 'Staircase', 'Unit price': '1000' });
  await finaliseInEditor(page);
  await getButtonContaining(page, 'Record payment').click();
  await expect(page.getByRole('dialog')).toContainText('Put aside €340.00 of this payment');
  await getButton(page, 'Save payment').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await getButtonContaining(page, 'Purchases and receipts').click();
  await getButton(page, 'New expense').click();
  await fillFields(page, { Vendor: 'Timber yard', Total: '238' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButtonContaining(page, 'Taxes').click();

  await expect(getButtonContaining(page, 'Profit €800.00')).toBeVisible();
  await expect(getButtonContaining(page, 'VAT payable €152.00')).toBeVisible();
  await expect(getButtonContaining(page, 'Reserve total for 2027 €6,409.14')).toContainText(
    'Early estimate',
  );
  await expect(getButtonContaining(page, 'Set aside by today €272.00')).toBeVisible();
});

test('the rate editor refuses brackets out of order and a rate above 100% at the field', async ({
  app,
  page,
}) => {
  await app.open({ path: '/edit-tax-rates' });

  await fillFields(page, { 'Bracket 2 up to': '9000', 'Bracket 4 rate': '142' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', { name: 'Income tax' }).getByRole('alert')).toHaveText([
    'Enter more than 12564.00, where bracket 1 ends.',
    'Enter 100 or less.',
  ]);
  await expect(getTextField(page, 'Bracket 2 up to')).toBeFocused();
});

test('edited brackets apply until they are reset to the preset', async ({ app, page }) => {
  await app.open({ path: '/taxes', records: buildRecords() });
  await getButtonContaining(page, 'Germany preset for 2027').click();
  await fillFields(page, { 'Bracket 1 up to': '50000', 'Bracket 1 rate': '10' });
  await getButton(page, 'Remove bracket 2').click();
  await getButton(page, 'Save').click();
  await expect(getButtonContaining(page, 'Income tax €4,171.00')).toBeVisible();

  await getButtonContaining(page, 'Your own rates for 2027').click();
  await getButton(page, 'Reset to preset').click();
  await expect(getTextField(page, 'Bracket 2 up to')).toHaveValue('17799');
  await getButton(page, 'Save').click();

  await expect(getButtonContaining(page, 'Germany preset for 2027')).toBeVisible();
});

test('the working leads from the reserve down to the invoice', async ({ app, page }) => {
  await app.open({ records: buildRecords() });

  await getButtonContaining(page, 'Set aside by today').click();
  await getButtonContaining(page, 'Output VAT €190.00').click();
  await getButtonContaining(page, 'Payment for 2027-0001').click();

  await expect(page.getByRole('heading', { name: '2027-0001' })).toBeVisible();
});

test('a box of the return opens the records that it sums', async ({ app, page }) => {
  await app.open({ path: '/taxes/return', records: buildRecords('2026-12-31') });

  await getButton(page, 'Previous quarter').click();
  await getButtonContaining(page, 'Box 81 €1,000.00').click();

  await expect(getButtonContaining(page, 'Müller GmbH')).toContainText('€1,000.00');
});

test('last year’s tax stays on the card after New Year until it is paid', async ({ app, page }) => {
  await app.open({ today: '2026-12-31', records: buildRecords('2026-12-01') });
  await expect(getButtonContaining(page, 'Reserve total for 2026 €152.00')).toBeVisible();

  await app.setNow('2027-01-01T00:00:01');
  await expect(getButtonContaining(page, 'Unpaid tax for 2026 €152.00')).toBeVisible();
  await getButtonContaining(page, 'Set aside by today €152.00').click();
  await getButton(page, 'Record a tax payment').click();
  await page.getByRole('radio', { name: 'VAT' }).click();
  await getButton(page, 'This payment is for 2026').click();
  await fillFields(page, { Amount: '152' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButtonContaining(page, 'Set aside by today €0.00')).toBeVisible();
});

test('opening profit entered at the prompt raises the reserve', async ({ app, page }) => {
  await app.open({ today: '2026-09-30', records: buildRecords('2026-09-15') });

  await getButton(page, 'Enter opening profit').click();
  await fillFields(page, { 'Profit before Billwren': '44.200,00' });
  await getButton(page, 'Save').click();

  await expect(getButtonContaining(page, 'Income tax €14,296.00')).toBeVisible();
});

test('VAT owed at the switch raises the reserve', async ({ app, page }) => {
  await app.open({ today: '2026-09-30', records: buildRecords('2026-09-15') });

  await getButton(page, 'Enter opening profit').click();
  await fillFields(page, { 'Profit before Billwren': '0', 'VAT owed when you switched': '1480' });
  await getButton(page, 'Save').click();

  await expect(getButtonContaining(page, 'Set aside by today €1,632.00')).toBeVisible();
});

test('a report that begins before the switch says so, also in its PDF', async ({ app, page }) => {
  const notice = 'These records begin on Sep 15, 2026.';
  await app.open({
    path: '/taxes/profit-and-loss',
    today: '2026-09-30',
    records: buildRecords('2026-09-15'),
  });
  await expect(page.getByText(notice)).toBeVisible();

  const { bytes } = await app.captureSharedFile(() => getButton(page, 'Share as PDF').click());

  expect(await readPdfText(bytes)).toContain(notice);
});

test('a tax payment that is dated last year is for last year', async ({ app, page }) => {
  await app.open({ path: '/taxes/payments' });
  await getButton(page, 'New tax payment').click();

  await getButton(page, /^Date:/).click();
  await getButton(page, 'Previous month').click();
  await page.getByRole('checkbox', { name: 'December 10, 2026' }).click();

  await expect(getButton(page, 'For tax year: 2026')).toBeVisible();
});

test('the profit and loss is shared as a PDF', async ({ app, page }) => {
  await app.open({
    path: '/taxes/profit-and-loss',
    profile: { name: 'Wood & <Steel>' },
    records: buildRecords(),
  });
  await page.getByRole('radio', { name: 'Quarter' }).click();

  const { fileName, bytes } = await app.captureSharedFile(() =>
    getButton(page, 'Share as PDF').click(),
  );

  expect(fileName).toMatch(/^Profit.and.loss.Q1.2027\.pdf$/);
  expect(await readPdfText(bytes)).toMatch(
    /Wood & <Steel>.*Material\s+€200\.00.*Profit\s+€800\.00/s,
  );
});

test('the reserve and an overdue invoice’s payment button are in view on a full dashboard', async ({
  app,
  page,
}) => {
  const records = buildRecords('2026-12-01');
  records.document.push(
    buildFinalisedDocument({ number: '2026-0002', issueDate: '2026-12-01', dueDate: '2026-12-15' }),
  );

  await app.open({ profile: { name: 'Lindner Tischlerei und Innenausbau Berlin GmbH' }, records });

  await expect(getButtonContaining(page, 'Unpaid tax for 2026')).toBeInViewport({ ratio: 1 });
  await expect(getButtonContaining(page, 'Record payment')).toBeInViewport({ ratio: 1 });
});
