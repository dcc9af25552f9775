import { getButton } from './support/controls';
import {
  buildInvoice,
  CLIENT,
  getPreviewBody,
  getStatusCard,
  getStrip,
  openDocumentDetail,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { buildDraft, buildPayment } from '../support/records';

const INVOICE_DUE_YESTERDAY = buildInvoice({ issueDate: '2027-01-01', dueDate: '2027-01-06' });
const INVOICE_DUE_TODAY = buildInvoice({ number: '2027-0002', sequence: 2, dueDate: '2027-01-07' });
const RECORDS = { client: [CLIENT], document: [INVOICE_DUE_YESTERDAY, INVOICE_DUE_TODAY] };

test('acceptance 4: a sent estimate converts to a draft invoice', async ({ app, page }) => {
  const estimate = buildInvoice({ type: 'estimate', number: 'EST-2027-0001' });
  const dispatch = { id: estimate.id, date: '2027-01-07', channel: 'share', createdAt: 2 };
  await openDocumentDetail(app, estimate, { dispatch: [dispatch] });

  await getButton(page, 'Convert to invoice').click();

  await expect(page.getByRole('heading', { name: 'Draft invoice' })).toBeVisible();
  await expect(getPreviewBody(page)).toContainText(/Consulting\s*2\s*h\s*€100\.00\s*10%/);
  await expect(getStatusCard(page)).toContainText('€214.20');
  await getButton(page, /EST-2027-0001/).click();
  await expect(getStatusCard(page)).toContainText('Converted');
});

test('acceptance 5: only an overdue invoice can get a reminder', async ({ app, page }) => {
  await app.open({ path: '/documents', records: RECORDS });

  await expect(getButton(page, /2027-0001/)).toContainText('1 day overdue');
  await getButton(page, /2027-0001/).click();
  await expect(getButton(page, 'Create reminder')).toBeEnabled();

  await getButton(page, 'Back').click();
  await getButton(page, /2027-0002/).click();
  await expect(getButton(page, /Create reminder.*not overdue yet/)).toBeDisabled();
});

test('each half of the strip opens its list', async ({ app, page }) => {
  await app.open({ path: '/more', records: RECORDS });

  await getButton(page, '1 overdue €214.20').click();
  await expect(getButton(page, /Müller/)).toHaveText([/2027-0001/]);
  await getButton(page, '2 unpaid €428.40').click();
  await expect(getButton(page, /Müller/)).toHaveText([/2027-0001/, /2027-0002/]);
});

test('sending marks an invoice as sent, which can be undone', async ({ app, page }) => {
  await openDocumentDetail(app, buildInvoice());

  await app.captureSharedFile(() => getButton(page, 'Send').click());
  await expect(getStatusCard(page)).toContainText('Sent');
  await getButton(page, 'Undo').click();
  await expect(getStatusCard(page)).not.toContainText('Sent');
});

test('an invoice whose PDF fails is finalised but not marked as sent', async ({ app, page }) => {
  await openDocumentDetail(app, buildDraft({ clientId: CLIENT.id }));
  await app.setFailure('printer', true);

  await getButton(page, 'Finalise').click();
  await getButton(page, 'Finalise and send').click();

  await expect(page.getByText('Saved, but not sent.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Invoice 2027-0001' })).toBeVisible();
  await expect(getStatusCard(page)).not.toContainText('Sent');
  await app.setFailure('printer', false);
  const { fileName } = await app.captureSharedFile(() => getButton(page, 'Send again').click());
  expect(fileName).toContain('2027-0001');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an invoice turns overdue at local midnight with the app open', async ({ app, page }) => {
      const records = { client: [CLIENT], document: [INVOICE_DUE_TODAY] };
      await app.open({ path: '/documents', today: '2027-01-07T23:55:00', records });
      await expect(getStrip(page)).toContainText('None overdue');

      await app.setNow('2027-01-07T23:59:59');

      await expect(getButton(page, '1 overdue €214.20')).toBeVisible();
      await expect(getButton(page, /2027-0002/)).toContainText('1 day overdue');
      await expect(page.getByRole('tab', { name: 'Documents, 1 overdue' })).toBeVisible();
    });
  });
}

test('a row that changed far above is current when the list scrolls back', async ({
  app,
  page,
}) => {
  const invoices = Array.from({ length: 160 }, (_, index) =>
    buildInvoice({ number: `2027-${1000 + index}`, sequence: index + 1, finalisedAt: index }),
  );
  const getRow = (invoice) => page.getByRole('button', { name: invoice.number });
  const scrollToRow = (invoice, stepPx) =>
    expect(async () => {
      await page.mouse.wheel(0, stepPx);
      expect(await getRow(invoice).isVisible()).toBe(true);
    }).toPass({ intervals: [50] });
  await app.open({ path: '/documents', records: { document: invoices } });
  await getRow(invoices.at(-1)).hover();
  await scrollToRow(invoices[0], 5000);
  const payments = [invoices[0], invoices.at(-1)].map(({ id, grossMinor }) =>
    buildPayment({ invoiceId: id, amountMinor: grossMinor }),
  );
  await app.saveRecords({ payment: payments });
  await expect(getRow(invoices[0])).toContainText('Paid');

  await scrollToRow(invoices.at(-1), -20_000);

  await expect(getRow(invoices.at(-1))).toContainText('Paid');
});
