import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { openEmailAccount, PDF_BYTES } from './email-account';
import { REFUSED_DOMAIN, startSmtpSink } from '../../dev/mail/smtp-sink';
import { startLocalServer } from '../../dev/server/local-server';
import { deliveries } from '../../server/mail/tables';
import { buildFinalisedDocument } from '../support/records';
import { signInClient } from '../support/server';

const HOUR_MS = 60 * 60 * 1000;

let sink, server, account;
beforeAll(async () => {
  sink = await startSmtpSink();
  server = await startLocalServer({
    environment: { ...sink.environment, MAIL_DAILY_LIMIT: '1', LOG_LEVEL: 'silent' },
  });
});
afterAll(() => server.close().finally(sink.close));
beforeEach(async () => {
  sink.emails.length = 0;
  account = await openEmailAccount(server);
});

/** Starts a second instance on the same database, and returns the account's client for it. */
async function connectToNewInstance(environment) {
  const instance = await startLocalServer({
    databaseName: server.databaseName,
    idTokenIssuer: server.idTokenIssuer,
    environment: { LOG_LEVEL: 'silent', ...environment },
  });
  onTestFinished(instance.close);
  const { api } = await signInClient(instance, { email: account.email });
  return api;
}

async function startCustomSink(options) {
  const customSink = await startSmtpSink(0, options);
  onTestFinished(customSink.close);
  return customSink;
}

function setDeliveryAge(ageMs, fields = {}) {
  return server.db.update(deliveries).set({ createdAt: new Date(Date.now() - ageMs), ...fields });
}

describe('the received message', () => {
  test('has the PDF attached', async () => {
    await account.sendEmail({ fileName: 'Rechnung-Müller.pdf' });
    expect(sink.emails[0].attachments).toMatchObject([
      { filename: 'Rechnung-Müller.pdf', contentType: 'application/pdf', content: PDF_BYTES },
    ]);
  });

  test('is from the server, with replies going to the user', async () => {
    await account.sendEmail();
    expect(sink.emails[0]).toMatchObject({
      from: {
        value: [{ name: 'Lindner Tischlerei via Billwren', address: 'documents@billwren.test' }],
      },
      replyTo: { value: [{ name: 'Lindner Tischlerei', address: 'owner@example.com' }] },
    });
  });

  test('keeps the body as plain text', async () => {
    const text = 'Grüße <b>&amp;</b>\n.\nQUIT';
    await account.sendEmail({ text });
    expect(sink.emails[0]).toMatchObject({ text, html: false });
  });

  test.each([
    ['Invoice\r\nBcc: other@example.com', 'Invoice Bcc: other@example.com'],
    ['Größe 請求書', 'Größe 請求書'],
    ['=?utf-8?B?SGk=?=', '= ?utf-8?B?SGk= ?='],
  ])('keeps the subject %j as text', async (subject, expected) => {
    await account.sendEmail({ subject });
    expect(sink.emails[0]).toMatchObject({ subject: expected, recipients: ['client@example.com'] });
  });

  test('keeps the business name as text', async () => {
    const document = buildFinalisedDocument();
    document.snapshot.seller.name = 'A "B", <c@example.com>\nX-Test: 1';
    await (await openEmailAccount(server, { document })).sendEmail();
    expect(sink.emails[0].replyTo.value).toEqual([
      { name: 'A "B", <c@example.com> X-Test: 1', address: 'owner@example.com' },
    ]);
  });

  test('has a file name without a path', async () => {
    await account.sendEmail({ fileName: '../a\r\n.exe.pdf' });
    expect(sink.emails[0].attachments[0].filename).toBe('a-exe.pdf');
  });
});

describe('a failure', () => {
  test('names a refused recipient', async () => {
    await expect(account.sendEmail({ to: `a@${REFUSED_DOMAIN}` })).rejects.toMatchObject({
      code: 'email_recipient_refused',
    });
  });

  test('names a file that is not a PDF', async () => {
    const other = await openEmailAccount(server, { bytes: Buffer.from('plain text') });
    await expect(other.sendEmail()).rejects.toMatchObject({ code: 'unsupported_media_type' });
  });

  test.each([
    ['the connection', { onConnect: (_session, callback) => callback(new Error('Busy')) }],
    [
      'the message',
      {
        onData: (stream, _session, callback) =>
          stream.resume().on('end', () => callback(new Error('Full'))),
      },
    ],
  ])('can be retried after SMTP refused %s', async (_name, options) => {
    const api = await connectToNewInstance((await startCustomSink(options)).environment);
    await expect(api.sendEmail(account.request)).rejects.toMatchObject({ code: 'email_failed' });
    expect(await account.sendEmail()).toEqual({ wasAlreadySent: false });
  });

  test('is not retried when the connection was lost after the message', async () => {
    const closingSink = await startCustomSink({
      onData: (stream) => stream.resume().on('end', closingSink.dropConnections),
    });
    const api = await connectToNewInstance(closingSink.environment);
    await expect(api.sendEmail(account.request)).rejects.toMatchObject({
      code: 'email_unconfirmed',
    });
    await expect(account.sendEmail()).rejects.toMatchObject({ code: 'email_unconfirmed' });
  });

  test('is not retried when an instance stopped while sending', async () => {
    await account.sendEmail();
    await setDeliveryAge(HOUR_MS, { state: 'sending' });
    await expect(account.sendEmail()).rejects.toMatchObject({ code: 'email_unconfirmed' });
  });
});

test('concurrent requests on two instances send one copy', async () => {
  const otherApi = await connectToNewInstance(sink.environment);
  await Promise.allSettled(
    [account.api, otherApi, account.api, otherApi].map((api) => api.sendEmail(account.request)),
  );
  expect(sink.emails).toHaveLength(1);
});

describe('the daily limit', () => {
  test('refuses the next e-mail', async () => {
    await account.sendEmail();
    await expect(account.sendEmail({ idempotencyKey: 'second' })).rejects.toMatchObject({
      code: 'email_limit',
    });
  });

  test('ends after 24 hours', async () => {
    await account.sendEmail();
    await setDeliveryAge(24 * HOUR_MS);
    await account.sendEmail({ idempotencyKey: 'second' });
    expect(sink.emails).toHaveLength(2);
  });
});

describe('the settings', () => {
  test('offer no e-mail without SMTP_URL', async () => {
    const api = await connectToNewInstance({});
    expect(await api.isEmailAvailable()).toBe(false);
    await expect(api.sendEmail(account.request)).rejects.toMatchObject({
      code: 'email_unavailable',
    });
  });

  test('need MAIL_FROM beside SMTP_URL', async () => {
    await expect(connectToNewInstance({ ...sink.environment, MAIL_FROM: '' })).rejects.toThrow(
      'MAIL_FROM: must be set together with SMTP_URL',
    );
  });

  test('never send the SMTP password without TLS', async () => {
    const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: 'user' }));
    const { environment } = await startCustomSink({ disabledCommands: ['STARTTLS'], onAuth });
    const api = await connectToNewInstance({
      ...environment,
      SMTP_URL: environment.SMTP_URL.replace('//', '//user:secret@'),
    });
    await expect(api.sendEmail(account.request)).rejects.toMatchObject({ code: 'email_failed' });
    expect(onAuth).not.toHaveBeenCalled();
  });
});
