import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { getReceivables } from '@/features/documents/repositories/receivables';
import { buildReminderDraft } from '@/features/documents/repositories/reminders';

import { openInvoicingStore } from '../support/invoicing';

async function openOverdueInvoice(overrides = {}) {
  const app = await openInvoicingStore();
  const invoice = await app.issueDocument(overrides);
  app.clock.setToday('2027-01-22');
  const draftReminder = () =>
    app.runQuery(buildReminderDraft, invoice.id, { id: randomUUID(), now: app.clock.getNow() });
  const issueReminder = async () => app.runCommand(finaliseDraft, await draftReminder());
  return { app, invoice, draftReminder, issueReminder };
}

test('an invoice that is due today gets no reminder', async () => {
  const { app, draftReminder } = await openOverdueInvoice();
  app.clock.setToday('2027-01-21');

  await expect(draftReminder()).rejects.toMatchObject({
    userMessage: 'This invoice is not overdue yet.',
  });
});

test('a reminder names the invoice and the amount that is open when it is issued', async () => {
  const { app, invoice, draftReminder } = await openOverdueInvoice();
  const draft = await draftReminder();
  await app.payInvoice(invoice, 10_000);

  expect(await app.runCommand(finaliseDraft, draft)).toMatchObject({
    number: 'REM-2027-0001',
    reminder: { openMinor: 1_900 },
    snapshot: { source: { number: '2027-0001', dueDate: '2027-01-21' } },
  });
});

test('a reminder is refused when the invoice was paid after it was drafted', async () => {
  const { app, invoice, draftReminder } = await openOverdueInvoice();
  const draft = await draftReminder();
  await app.payInvoice(invoice, 11_900);

  await expect(app.runCommand(finaliseDraft, draft)).rejects.toThrow('remind_refused');
});

test('levels count up to the final reminder and stay there', async () => {
  const { issueReminder } = await openOverdueInvoice();
  const levels = [];
  while (levels.length < 4) levels.push((await issueReminder()).reminder.level);

  expect(levels).toEqual([1, 2, 3, 3]);
});

test('the wording is in the language of the invoice', async () => {
  const { issueReminder } = await openOverdueInvoice({ language: 'de' });

  expect((await issueReminder()).notes).toContain('offenen Betrag');
});

test('a reminder adds nothing to what is owed', async () => {
  const { app, issueReminder } = await openOverdueInvoice();
  await issueReminder();

  expect(await app.runQuery(getReceivables, '2027-06-01')).toMatchObject({
    unpaidCount: 1,
    unpaidMinor: 11_900,
  });
});
