import { describe, expect, test } from 'vitest';

import { describeError } from '@/domain/errors';
import { createFormatter } from '@/domain/formatter';
import { getCashBalance } from '@/features/cashbook/repositories/cashbook-queries';
import { cancelInvoice } from '@/features/documents/repositories/cancellation';
import { listPayments } from '@/features/documents/repositories/document-lookup';
import {
  recordRefund,
  refundAndWriteOff,
  voidPayment,
  writeOffRemainder,
} from '@/features/documents/repositories/payments';
import { listOverpaidInvoices } from '@/features/documents/repositories/receivables';

import { openInvoicingStore } from '../support/invoicing';
import { buildPayment } from '../support/records';

const TODAY = '2027-01-07';

/** An invoice for 119.00. */
async function openInvoice(overrides = {}) {
  const app = await openInvoicingStore({ today: TODAY });
  const invoice = await app.issueDocument(overrides);
  const refundInvoice = (amountMinor, entry = {}) =>
    app.runCommand(recordRefund, invoice.id, {
      amountMinor,
      date: TODAY,
      method: 'bank',
      ...entry,
    });
  return { app, invoice, refundInvoice };
}

describe('payment', () => {
  test.each([
    [10_000, 'partially_paid', 1_900],
    [11_900, 'paid', 0],
  ])('%i leaves the invoice %s', async (amountMinor, status, openMinor) => {
    const { app, invoice } = await openInvoice();
    await app.payInvoice(invoice, amountMinor);

    expect(await app.getSummary(invoice)).toMatchObject({ status, openMinor });
  });

  test('the refusal of too large an amount names the open amount', async () => {
    const { app, invoice } = await openInvoice();
    await app.payInvoice(invoice, 10_000);
    const error = await app.payInvoice(invoice, 1_901).catch((reason) => reason);

    expect(describeError(error, createFormatter('en', 'EUR'))).toBe(
      'That is more than the open amount of €19.00.',
    );
  });

  test.each([
    ['amount', { amountMinor: 0 }],
    ['amount', { amountMinor: -1 }],
    ['homeAmount', { homeAmountMinor: 0 }],
    ['date', { date: '2027-01-08' }],
  ])('is refused at %s for %j', async (field, entry) => {
    const { app, invoice } = await openInvoice();

    await expect(app.payInvoice(invoice, 100, entry)).rejects.toMatchObject({ field });
  });

  test('a foreign payment is valued at the rate of the invoice by default', async () => {
    const { app, invoice } = await openInvoice({ currency: 'JPY', exchangeRate: '0.0061' });

    expect((await app.payInvoice(invoice, 119)).homeAmountMinor).toBe(73);
  });

  test('a foreign payment settles the invoice whatever arrives at home', async () => {
    const { app, invoice } = await openInvoice({ currency: 'USD', exchangeRate: '0.9' });
    await app.payInvoice(invoice, 11_900, { homeAmountMinor: 10_000 });

    expect(await app.getSummary(invoice)).toMatchObject({ status: 'paid', openHomeMinor: 0 });
  });
});

describe('refund', () => {
  test('reopens that much of the invoice', async () => {
    const { app, invoice, refundInvoice } = await openInvoice();
    await app.payInvoice(invoice, 11_900);
    await refundInvoice(900);

    expect(await app.getSummary(invoice)).toMatchObject({
      status: 'partially_paid',
      openMinor: 900,
    });
  });

  test.each([
    ['refund_exceeds_received_amount', 'amount', { amountMinor: 5_001 }],
    ['refund_before_payment', 'date', { date: '2027-01-06' }],
    ['cash_balance_negative', 'method', { method: 'cash' }],
  ])('is refused with %s at %s', async (code, field, entry) => {
    const { app, invoice, refundInvoice } = await openInvoice();
    await app.payInvoice(invoice, 5_000);

    await expect(refundInvoice(100, entry)).rejects.toMatchObject({ code, field });
  });
});

describe('remainder', () => {
  test.each([
    ['bank_fee', 'paid'],
    ['bad_debt', 'written_off'],
  ])('a %s leaves the invoice %s', async (kind, status) => {
    const { app, invoice } = await openInvoice();
    await app.payInvoice(invoice, 11_000);
    const entry = await app.runCommand(writeOffRemainder, invoice.id, { kind });

    expect(entry.amountMinor).toBe(900);
    expect(await app.getSummary(invoice)).toMatchObject({ status, openMinor: 0 });
  });

  test.each(['bank_fee', 'bad_debt'])('voiding a %s reopens the remainder', async (kind) => {
    const { app, invoice } = await openInvoice();
    await app.payInvoice(invoice, 11_000);
    const entry = await app.runCommand(writeOffRemainder, invoice.id, { kind });
    await app.runCommand(voidPayment, entry.id);

    expect((await app.getSummary(invoice)).openMinor).toBe(900);
  });

  test('a bank fee needs a payment', async () => {
    const { app, invoice } = await openInvoice();

    await expect(
      app.runCommand(writeOffRemainder, invoice.id, { kind: 'bank_fee' }),
    ).rejects.toThrow('bank_fee_without_payment');
  });
});

describe('void', () => {
  test('reopens the invoice and keeps the payment in its history', async () => {
    const { app, invoice } = await openInvoice();
    await app.runCommand(voidPayment, (await app.payInvoice(invoice, 11_900)).id);

    expect((await app.getSummary(invoice)).status).toBe('open');
    expect(await app.runQuery(listPayments, invoice.id)).toMatchObject([
      { amountMinor: 11_900, voidedAt: expect.any(Number) },
    ]);
  });

  test('removes the cash entry of a cash payment', async () => {
    const { app, invoice } = await openInvoice();
    const payment = await app.payInvoice(invoice, 5_000, { method: 'cash' });
    expect(await app.runQuery(getCashBalance, TODAY)).toBe(5_000);
    await app.runCommand(voidPayment, payment.id);

    expect(await app.runQuery(getCashBalance, TODAY)).toBe(0);
  });

  test('is refused for a payment that was refunded', async () => {
    const { app, invoice, refundInvoice } = await openInvoice();
    const payment = await app.payInvoice(invoice, 5_000);
    await refundInvoice(100);

    await expect(app.runCommand(voidPayment, payment.id)).rejects.toThrow('void_refused');
  });

  test('is refused for a refund whose amount was paid again', async () => {
    const { app, invoice, refundInvoice } = await openInvoice();
    await app.payInvoice(invoice, 11_900);
    const refund = await refundInvoice(100);
    await app.payInvoice(invoice, 100);

    await expect(app.runCommand(voidPayment, refund.id)).rejects.toThrow('void_refused');
  });

  test('is refused for the refund of a cancelled invoice', async () => {
    const { app, invoice } = await openInvoice();
    await app.payInvoice(invoice, 5_000);
    await app.runCommand(cancelInvoice, invoice.id);
    const [, refund] = await app.runQuery(listPayments, invoice.id);

    await expect(app.runCommand(voidPayment, refund.id)).rejects.toThrow('void_refused');
  });
});

describe('a payment that was recorded on two phones', () => {
  async function openOverpaidInvoice() {
    const context = await openInvoice();
    const { app, invoice } = context;
    await app.payInvoice(invoice, 11_900);
    const duplicate = buildPayment({ invoiceId: invoice.id, amountMinor: 11_900 });
    await app.store.write((tx) => tx.saveRecord('payment', duplicate));
    return { ...context, duplicate };
  }

  test('shows as an overpayment, not as a negative open amount', async () => {
    const { app } = await openOverpaidInvoice();

    expect(await app.runQuery(listOverpaidInvoices)).toMatchObject([
      { openMinor: 0, overpaidMinor: 11_900 },
    ]);
  });

  test('is corrected by voiding one', async () => {
    const { app, duplicate } = await openOverpaidInvoice();
    await app.runCommand(voidPayment, duplicate.id);

    expect(await app.runQuery(listOverpaidInvoices)).toEqual([]);
  });

  test('is corrected by a refund', async () => {
    const { app, invoice, refundInvoice } = await openOverpaidInvoice();
    await refundInvoice(11_900);

    expect(await app.getSummary(invoice)).toMatchObject({ status: 'paid', overpaidMinor: 0 });
  });
});

test('a refund that is written off does not reopen the invoice', async () => {
  const app = await openInvoicingStore();
  const invoice = await app.issueDocument();
  await app.payInvoice(invoice, 11_900);
  await app.runCommand(refundAndWriteOff, invoice.id, {
    amountMinor: 1_190,
    date: '2027-01-07',
    method: 'bank',
  });

  expect(await app.getSummary(invoice)).toMatchObject({ openMinor: 0, receivedMinor: 10_710 });
});
