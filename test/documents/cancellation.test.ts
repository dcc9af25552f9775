import { describe, expect, test } from 'vitest';

import {
  cancelAndReissueInvoice,
  cancelInvoice,
} from '@/features/documents/repositories/cancellation';
import { listPayments } from '@/features/documents/repositories/document-lookup';
import { deleteDraft } from '@/features/documents/repositories/drafts';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { voidPayment, writeOffRemainder } from '@/features/documents/repositories/payments';
import { getReceivables } from '@/features/documents/repositories/receivables';

import { openInvoicingStore } from '../support/invoicing';
import { buildLine, buildPayment } from '../support/records';

async function listEntries(app, invoice) {
  const payments = await app.runQuery(listPayments, invoice.id);
  return payments.map(({ kind, amountMinor, date }) => `${date} ${kind} ${amountMinor}`).sort();
}

/** An invoice for 119.00, of which 100.00 was paid in January. Today is in April. */
async function openPartlyPaidInvoice(overrides = {}, paymentOverrides = {}) {
  const app = await openInvoicingStore();
  const invoice = await app.issueDocument(overrides);
  await app.payInvoice(invoice, 10_000, paymentOverrides);
  app.clock.setToday('2027-04-02');
  return { app, invoice };
}

describe('cancel', () => {
  test('the cancellation negates the stored amounts although the tax mode changed', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument();
    await app.updateProfile({ taxMode: 'exempt' });

    expect(await app.runCommand(cancelInvoice, invoice.id)).toMatchObject({
      number: 'CAN-2027-0001',
      sourceDocumentId: invoice.id,
      lines: [{ quantityE4: -10_000, netMinor: -10_000, vatMinor: -1_900 }],
      grossMinor: -11_900,
    });
  });

  test('a cancelled invoice is no longer owed', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument();
    await app.runCommand(cancelInvoice, invoice.id);

    expect(await app.getSummary(invoice)).toMatchObject({ status: 'cancelled', openMinor: 0 });
    expect(await app.runQuery(getReceivables, '2027-03-01')).toMatchObject({ unpaidCount: 0 });
  });

  test('an invoice is cancelled only once', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument();
    await app.runCommand(cancelInvoice, invoice.id);

    await expect(app.runCommand(cancelInvoice, invoice.id)).rejects.toThrow('cancel_refused');
  });

  test('the cancellation of a post-dated invoice takes the date of that invoice', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument({ issueDate: '2027-01-15' });

    expect((await app.runCommand(cancelInvoice, invoice.id)).issueDate).toBe('2027-01-15');
  });

  test('received money is refunded today, and the payment keeps its date', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    await app.runCommand(cancelInvoice, invoice.id);

    expect(await listEntries(app, invoice)).toEqual([
      '2027-01-07 payment 10000',
      '2027-04-02 refund -10000',
    ]);
  });

  test('a bad debt is offset today instead of being voided', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument();
    await app.runCommand(writeOffRemainder, invoice.id, { kind: 'bad_debt' });
    app.clock.setToday('2027-04-02');
    await app.runCommand(cancelInvoice, invoice.id);

    expect(await listEntries(app, invoice)).toEqual([
      '2027-01-07 bad_debt 11900',
      '2027-04-02 bad_debt -11900',
    ]);
  });
});

describe('cancel and reissue', () => {
  test('an unpaid invoice is cancelled at once and yields a prefilled draft', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument({ supplyDate: '2026-12-20' });
    app.clock.setToday('2027-02-01');
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);

    expect((await app.getSummary(invoice)).status).toBe('cancelled');
    expect(draft).toMatchObject({
      number: null,
      issueDate: '2027-02-01',
      supplyDate: '2026-12-20',
      grossMinor: 11_900,
    });
  });

  test('deleting the replacement draft leaves a partly paid invoice as it was', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const summaryBefore = await app.getSummary(invoice);
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);
    await app.runCommand(deleteDraft, draft.id);

    expect(await app.getSummary(invoice)).toEqual(summaryBefore);
  });

  test('a second request returns the same replacement draft', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);

    expect((await app.runCommand(cancelAndReissueInvoice, invoice.id)).id).toBe(draft.id);
  });

  test('finalising the replacement cancels the invoice and moves its money', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);
    const replacement = await app.runCommand(finaliseDraft, draft);

    expect(await app.getSummary(invoice)).toMatchObject({ status: 'cancelled', receivedMinor: 0 });
    expect(await listEntries(app, replacement)).toEqual(['2027-04-02 transfer 10000']);
    expect((await app.getSummary(replacement)).openMinor).toBe(1_900);
  });

  test('the replacement freezes the moved amount for its PDF', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);

    expect((await app.runCommand(finaliseDraft, draft)).snapshot.prepaidMinor).toBe(10_000);
  });

  test('money beyond the total of the replacement is refunded', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);
    await app.runCommand(finaliseDraft, { ...draft, lines: [buildLine({ quantityE4: 5_000 })] });

    expect(await listEntries(app, invoice)).toEqual([
      '2027-01-07 payment 10000',
      '2027-04-02 refund -4050',
      '2027-04-02 transfer -5950',
    ]);
  });

  test('moved money cannot be voided', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);
    const replacement = await app.runCommand(finaliseDraft, draft);
    const [transfer] = await app.runQuery(listPayments, replacement.id);

    await expect(app.runCommand(voidPayment, transfer.id)).rejects.toThrow('void_refused');
  });

  test('a move that a second phone repeated is voided on both of its invoices', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);
    const replacement = await app.runCommand(finaliseDraft, draft);
    const otherReplacement = await app.issueDocument({ sourceDocumentId: invoice.id });
    const transfer = { kind: 'transfer', method: null, date: '2027-04-02' };
    const outgoing = buildPayment({ ...transfer, invoiceId: invoice.id, amountMinor: -10_000 });
    const incoming = buildPayment({
      ...transfer,
      invoiceId: otherReplacement.id,
      amountMinor: 10_000,
    });
    await app.store.write((tx) => tx.saveRecords('payment', [outgoing, incoming]));
    await app.runCommand(voidPayment, outgoing.id);

    const summaries = await Promise.all(
      [invoice, replacement, otherReplacement].map(app.getSummary),
    );
    expect(summaries.map((summary) => summary.receivedMinor)).toEqual([0, 10_000, 0]);
  });

  test('foreign money moves at the value that was received', async () => {
    const { app, invoice } = await openPartlyPaidInvoice(
      { currency: 'USD', exchangeRate: '0.9' },
      { homeAmountMinor: 8_765 },
    );
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);
    const replacement = await app.runCommand(finaliseDraft, draft);

    expect(await app.runQuery(listPayments, replacement.id)).toMatchObject([
      { amountMinor: 10_000, homeAmountMinor: 8_765 },
    ]);
  });

  test('money does not move to a replacement in another currency', async () => {
    const { app, invoice } = await openPartlyPaidInvoice();
    const draft = await app.runCommand(cancelAndReissueInvoice, invoice.id);

    await expect(
      app.runCommand(finaliseDraft, { ...draft, currency: 'USD', exchangeRate: '0.9' }),
    ).rejects.toMatchObject({ code: 'replacement_currency_differs', field: 'currency' });
  });
});
