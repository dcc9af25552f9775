import { beforeEach, expect, test } from 'vitest';

import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { buildReminderDraft } from '@/features/documents/repositories/reminders';
import { buildEmailDraft } from '@/features/email/repositories/email-draft';

import { openInvoicingStore } from '../support/invoicing';

let books;
beforeEach(async () => {
  books = await openInvoicingStore({ client: { email: 'old@example.com' } });
});

const buildDraftFor = (document) => books.runQuery(buildEmailDraft, document.id);

test('words an invoice in English', async () => {
  expect(await buildDraftFor(await books.issueDocument())).toEqual({
    to: 'old@example.com',
    subject: 'Invoice 2027-0001 from Lindner Tischlerei',
    text: 'Hello,\n\nPlease find invoice 2027-0001 attached. The open amount is €119.00, due on 21 Jan 2027.\n\nKind regards,\nLindner Tischlerei',
  });
});

test('words a German document in German', async () => {
  expect(await buildDraftFor(await books.issueDocument({ language: 'de' }))).toMatchObject({
    subject: 'Rechnung 2027-0001 von Lindner Tischlerei',
    text: expect.stringContaining('119,00\u00a0€, fällig am 21.01.2027.'),
  });
});

test('asks for no payment on a paid invoice', async () => {
  const invoice = await books.issueDocument();
  await books.payInvoice(invoice, 11_900);
  expect((await buildDraftFor(invoice)).text).toContain('attached.\n\nKind regards');
});

test('states the validity of an estimate', async () => {
  const { text } = await buildDraftFor(await books.issueDocument({ type: 'estimate' }));
  expect(text).toContain('attached. It is valid until 21 Jan 2027.\n');
});

test('names the invoice and its open amount in a reminder', async () => {
  const invoice = await books.issueDocument();
  await books.payInvoice(invoice, 1900);
  books.clock.setToday('2027-02-01');
  const reminderDraft = await books.runQuery(buildReminderDraft, invoice.id, {
    id: 'reminder',
    now: books.clock.getNow(),
  });
  const { text } = await buildDraftFor(await books.runCommand(finaliseDraft, reminderDraft));
  expect(text).toContain('reminder for invoice 2027-0001. The open amount is €100.00');
});

test('uses the current address of the client', async () => {
  const invoice = await books.issueDocument();
  await books.store.write((tx) =>
    tx.saveRecord('client', { ...books.client, email: 'new@example.com' }),
  );
  expect((await buildDraftFor(invoice)).to).toBe('new@example.com');
});
