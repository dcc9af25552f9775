import { randomUUID } from 'node:crypto';

import { fillFields, getButton, getTextField } from './support/controls';
import { finaliseInEditor, openNewInvoice, typeLine } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';
import { REFUSED_DOMAIN } from '../../dev/mail/smtp-sink';
import { getDevUrl } from '../../dev/ports';
import { readPdfText } from '../support/pdf-text';
import { drawReceipt, GERMAN_RECEIPT } from '../support/receipt-image';
import { buildClient, buildFinalisedDocument } from '../support/records';

async function openSignedIn({ app, page }, records = {}) {
  await app.open({ path: '/settings/account', records });
  await signIn(page);
}

test('a scanned receipt is read by the real OCR', async ({ app, page }) => {
  await openSignedIn({ app, page });
  await app.relaunch('/scan-receipt');
  const file = {
    name: 'receipt.png',
    mimeType: 'image/png',
    buffer: await drawReceipt(GERMAN_RECEIPT),
  };
  await app.pickFile(() => getButton(page, 'Choose from library').click(), file);
  await getButton(page, 'Use these details').click({ timeout: 60_000 });

  await expect(getTextField(page, 'Vendor')).toHaveValue('Eisenwaren Krüger');
  await expect(getTextField(page, 'Total')).toHaveValue('28.56');
  await expect(getButton(page, 'Date: Mar 14, 2025')).toBeVisible();
});

test.describe('e-mail', () => {
  const client = buildClient({ email: 'client@example.com' });
  const invoice = buildFinalisedDocument({ clientId: client.id });

  test.beforeEach(async ({ app, page }) => {
    await openSignedIn({ app, page }, { client: [client], document: [invoice] });
    await app.relaunch(`/documents/${invoice.id}`);
    await getButton(page, 'Send by e-mail').click();
  });

  test('the PDF arrives over SMTP', async ({ page, request }) => {
    const to = `${randomUUID()}@example.com`;
    await fillFields(page, { To: to, Message: 'Thank you for the job.' });
    await getButton(page, 'Send e-mail').click();
    await expect(page.getByText('Sent by e-mail')).toBeVisible({ timeout: 60_000 });

    const emails = await (await request.get(`${getDevUrl('inbox')}/emails`)).json();
    const email = emails.find((candidate) => candidate.to === to);
    expect(email).toMatchObject({
      replyTo: 'post@lindner.example',
      text: 'Thank you for the job.',
    });
    const attachment = await request.get(getDevUrl('inbox') + email.attachmentPath);
    expect(await readPdfText(await attachment.body())).toContain(invoice.number);
  });

  test('a refused address is explained, and the message is kept', async ({ page }) => {
    await fillFields(page, { To: `client@${REFUSED_DOMAIN}`, Message: 'Thank you for the job.' });
    await getButton(page, 'Send e-mail').click();

    await expect(page.getByText('The mail server refused this address.')).toBeVisible({
      timeout: 60_000,
    });
    await expect(getTextField(page, 'Message')).toHaveValue('Thank you for the job.');
  });
});

test.describe('the exchange rate', () => {
  const client = buildClient({ name: 'Harbor Inc.', currency: 'USD' });

  test.beforeEach(async ({ app, page }) => {
    await openSignedIn({ app, page }, { client: [client] });
    await openNewInvoice(page);
  });

  test('is looked up, shown with its date and used by the invoice', async ({ app, page }) => {
    await getButton(page, client.name).click();
    await expect(page.getByText('ECB reference rate of Jan 2, 2026.')).toBeVisible();
    await typeLine(page, { Description: 'Shelf', 'Unit price': '100' });
    await finaliseInEditor(page);

    await expect
      .poll(() => app.executeSql('select exchange_rate from documents where number is not null'))
      .toEqual([['0.8']]);
  });

  test('that the user typed is kept when the lookup arrives later', async ({ page }) => {
    const heldRoute = new Promise((resolve) => page.route('**/fx?*', resolve));
    await getButton(page, client.name).click();
    await fillFields(page, { 'Exchange rate': '0.91' });
    await (await heldRoute).continue();

    await expect(getButton(page, 'Use this rate')).toBeVisible();
    await expect(getTextField(page, 'Exchange rate')).toHaveValue('0.91');
  });
});
