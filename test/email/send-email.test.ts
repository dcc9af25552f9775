import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { sendDocumentEmail } from '@/features/email/repositories/send-email';

import { PDF_BYTES } from './email-account';
import { REFUSED_DOMAIN, startSmtpSink } from '../../dev/mail/smtp-sink';
import { startLocalServer } from '../../dev/server/local-server';
import { openSyncedPhone } from '../support/phone';
import { printFonts } from '../support/print-fonts';
import { buildFinalisedDocument } from '../support/records';

let sink, server, phone, invoice;
beforeAll(async () => {
  sink = await startSmtpSink();
  server = await startLocalServer({ environment: sink.environment });
});
afterAll(() => server.close().finally(sink.close));
beforeEach(async () => {
  sink.emails.length = 0;
  phone = await openSyncedPhone(server);
  invoice = buildFinalisedDocument();
  await phone.saveRecord('document', invoice);
});

function sendInvoice(to = 'client@example.com') {
  const runtime = { ...phone, printFonts, printer: { renderPdf: async () => PDF_BYTES } };
  return sendDocumentEmail(runtime, invoice.id, {
    to,
    replyTo: phone.email,
    subject: 'Invoice',
    text: 'Hello',
  });
}

test('a document counts as sent by e-mail once SMTP accepts it', async () => {
  await sendInvoice();
  expect(await phone.findRecord('dispatch', invoice.id)).toMatchObject({ channel: 'email' });
});

test('a document stays unsent when SMTP refuses it', async () => {
  await expect(sendInvoice(`a@${REFUSED_DOMAIN}`)).rejects.toMatchObject({
    code: 'email_recipient_refused',
  });
  expect(await phone.findRecord('dispatch', invoice.id)).toBeNull();
});

test('a retry after a lost reply and a relaunch sends no second copy', async () => {
  phone.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/email')) throw new Error('Connection lost');
    return response;
  };
  await expect(sendInvoice()).rejects.toMatchObject({ code: 'offline' });
  phone.fetch = fetch;
  await phone.restart();

  expect(await sendInvoice()).toEqual({ wasAlreadySent: true });
  expect(sink.emails).toHaveLength(1);
});

test('a document can be sent again after a confirmed e-mail', async () => {
  await sendInvoice();
  await sendInvoice();
  expect(sink.emails).toHaveLength(2);
});
