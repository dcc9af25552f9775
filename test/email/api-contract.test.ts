import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { openEmailAccount } from './email-account';
import { startSmtpSink } from '../../dev/mail/smtp-sink';
import { startLocalServer } from '../../dev/server/local-server';
import { createMemoryBackend } from '../support/memory-backend';
import { buildDraft } from '../support/records';

async function startServerWithSink() {
  const sink = await startSmtpSink();
  const server = await startLocalServer({ environment: sink.environment });
  return { ...server, emails: sink.emails, close: () => server.close().finally(sink.close) };
}

describe.each([
  ['HTTP', startServerWithSink],
  ['in-memory', createMemoryBackend],
])('e-mail through the %s ApiClient', (_name, startBackend) => {
  let backend, account;
  beforeAll(async () => void (backend = await startBackend()));
  afterAll(() => backend.close?.());
  beforeEach(async () => {
    backend.emails.length = 0;
    account = await openEmailAccount(backend);
  });

  const listRecipients = () => backend.emails.flatMap((email) => email.recipients);

  test('is available', async () => {
    expect(await account.api.isEmailAvailable()).toBe(true);
  });

  test('sends no second copy on a retry', async () => {
    expect(await account.sendEmail()).toEqual({ wasAlreadySent: false });
    expect(await account.sendEmail()).toEqual({ wasAlreadySent: true });
    expect(listRecipients()).toEqual(['client@example.com']);
  });

  test('sends again under a new idempotency key', async () => {
    await account.sendEmail();
    await account.sendEmail({ idempotencyKey: 'second' });
    expect(backend.emails).toHaveLength(2);
  });

  test('sends a retry that has a corrected recipient', async () => {
    await account.sendEmail();
    await account.sendEmail({ to: 'accounts@example.com' });
    expect(listRecipients()).toEqual(['client@example.com', 'accounts@example.com']);
  });

  test('accepts a pasted address with a name', async () => {
    await account.sendEmail({ to: ' Anna Müller <anna@example.com> ' });
    expect(listRecipients()).toEqual(['anna@example.com']);
  });

  test.each([
    ['to', 'client@example.com\r\nBcc: other@example.com'],
    ['to', 'client@example.com, other@example.com'],
    ['replyTo', 'owner@example.com\nBcc: other@example.com'],
  ])('refuses the %s address %j', async (field, address) => {
    await expect(account.sendEmail({ [field]: address })).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(backend.emails).toEqual([]);
  });

  test('refuses a draft', async () => {
    const draftAccount = await openEmailAccount(backend, { document: buildDraft() });
    await expect(draftAccount.sendEmail()).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses the file of another account', async () => {
    const other = await openEmailAccount(backend, { bytes: Buffer.from('%PDF-other') });
    await expect(account.sendEmail({ fileId: other.request.fileId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
