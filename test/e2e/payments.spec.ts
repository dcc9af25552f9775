import { randomUUID } from 'node:crypto';

import { getButton, getTextField } from './support/controls';
import {
  buildInvoice,
  CLIENT,
  getStatusCard,
  getStrip,
  openDocumentDetail,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { buildPayment } from '../support/records';

test('acceptance 6: a part payment is kept and an overpayment is refused', async ({
  app,
  page,
}) => {
  await openDocumentDetail(app, buildInvoice());

  for (const amount of ['100', '200']) {
    await getButton(page, 'Record payment').click();
    await getTextField(page, 'Amount').fill(amount);
    await getButton(page, 'Save payment').click();
  }

  await expect(page.getByText('That is more than the open amount of €114.20.')).toBeVisible();
  await app.relaunch();
  await expect(getStatusCard(page)).toContainText('Partially paid');
  await expect(page.getByLabel('Open amount €114.20')).toBeVisible();
});

test('an overdue invoice is paid in two taps from the dashboard, with an undo', async ({
  app,
  page,
}) => {
  await app.open({
    today: '2027-01-25',
    records: { client: [CLIENT], document: [buildInvoice()] },
  });
  const paymentButton = getButton(page, 'Record payment for 2027-0001');
  await expect(paymentButton).toBeInViewport({ ratio: 1 });

  await paymentButton.click();
  await expect(page.getByText(/Put aside €[\d.]+ of this payment/)).toBeVisible();
  await getButton(page, 'Save payment').click();

  await expect(getStrip(page)).toHaveText('No unpaid invoices');
  await getButton(page, 'Undo').click();
  await expect(getButton(page, '1 overdue €214.20')).toBeVisible();
});

test('a double tap on Save records one part payment', async ({ app, page }) => {
  await openDocumentDetail(app, buildInvoice());

  await getButton(page, 'Record payment').click();
  await getTextField(page, 'Amount').fill('12,50');
  await getButton(page, 'Save payment').dblclick();

  await expect(page.getByText('Payment of €12.50 recorded')).toBeVisible();
  expect(await app.executeSql('SELECT amount_minor FROM payments')).toEqual([[1_250]]);
});

test('the home amount follows a foreign amount until it is edited', async ({ app, page }) => {
  await openDocumentDetail(app, buildInvoice({ currency: 'USD', exchangeRate: '0.9' }));
  await getButton(page, 'Record payment').click();

  await getTextField(page, 'Amount').fill('100');
  await expect(getTextField(page, 'Received in EUR')).toHaveValue('90.00');
  await getTextField(page, 'Received in EUR').fill('97.10');
  await getTextField(page, 'Amount').fill('110');
  await getButton(page, 'Save payment').click();

  await expect(getButton(page, /^Payment/)).toContainText(/€97\.10.*\$110\.00/);
});

test('a home amount far from the invoice’s rate is saved only once confirmed', async ({
  app,
  page,
}) => {
  await openDocumentDetail(app, buildInvoice({ currency: 'USD', exchangeRate: '0.9' }));
  await getButton(page, 'Record payment').click();
  await getTextField(page, 'Received in EUR').fill('19000');

  await getButton(page, 'Save payment').click();
  await expect(page.getByRole('alertdialog')).toContainText('$214.20 is €192.78');
  await getButton(page, 'Correct it').click();
  expect(await app.executeSql('select id from payments')).toEqual([]);

  await getButton(page, 'Save payment').click();
  await getButton(page, 'Yes, save it').click();
  await expect(getButton(page, /^Payment/)).toContainText('€19,000.00');
});

test('a payment dated in a paid VAT period warns about that return', async ({ app, page }) => {
  const taxPayment = {
    id: randomUUID(),
    kind: 'sales',
    taxYear: 2026,
    date: '2027-01-05',
    amountMinor: 100,
    createdAt: 0,
  };
  await openDocumentDetail(app, buildInvoice(), { taxPayment: [taxPayment] });
  await getButton(page, 'Record payment').click();

  await getButton(page, /^Date:/).click();
  await getButton(page, 'Previous month').click();
  await page.getByRole('checkbox', { name: 'December 30, 2026' }).click();

  await expect(page.getByText('This changes your VAT return for Q4 2026')).toBeVisible();
});

test('a voided payment stays in the history', async ({ app, page }) => {
  const invoice = buildInvoice();
  const payment = buildPayment({ invoiceId: invoice.id, amountMinor: 21_420 });
  await openDocumentDetail(app, invoice, { payment: [payment] });

  await getButton(page, /^Payment/).click();
  await getButton(page, 'Void').click();

  await expect(page.getByLabel('Open amount €214.20')).toBeVisible();
  await expect(page.getByRole('group', { name: 'History' })).toContainText(
    'Payment voided: €214.20',
  );
});
