import { expect, test } from 'vitest';

import { cancelInvoice } from '@/features/documents/repositories/cancellation';
import { saveDraft } from '@/features/documents/repositories/drafts';
import { EXPORT_PAGE_SIZE } from '@/features/export/repositories/ledger-rows';

import { exportArchive, exportJournal, sumColumn } from './exports';
import { buildCashEntry, buildTrip } from '../support/books';
import { openPrintingStore } from '../support/printing';
import { buildExpense, buildLine, buildProfile } from '../support/records';

const TWO_RATE_LINES = [buildLine(), buildLine({ vatRateE3: 7_000 })];

async function exportRows(runtime, path) {
  return (await exportArchive(runtime)).readRows(path);
}

test('an invoice has a row per VAT rate, and its open amount on the first only', async () => {
  const { runtime, issueDocument } = await openPrintingStore();
  await issueDocument({ lines: TWO_RATE_LINES });

  expect(await exportRows(runtime, 'invoices.csv')).toMatchObject([
    { Number: '2027-0001', 'VAT rate': '7', Net: '100,00', VAT: '7,00', 'Open amount': '226,00' },
    { Number: '2027-0001', 'VAT rate': '19', Net: '100,00', VAT: '19,00', 'Open amount': '' },
  ]);
});

test('an invoice whose rows span two query pages is counted once', async () => {
  const { runtime, issueDocument } = await openPrintingStore();
  const lines = Array.from({ length: EXPORT_PAGE_SIZE * 0.6 }, (_, index) =>
    buildLine({ vatRateE3: index * 10 }),
  );
  const { grossMinor } = await issueDocument({ lines });
  await issueDocument({ lines });

  const rows = await exportRows(runtime, 'invoices.csv');

  expect(sumColumn(rows, 'Gross')).toBe(2 * grossMinor);
  expect(sumColumn(rows, 'Open amount')).toBe(2 * grossMinor);
});

test('drafts, estimates and invoices of other periods are left out', async () => {
  const { runtime, issueDocument, runCommand, buildClientDraft } = await openPrintingStore();
  await runCommand(saveDraft, buildClientDraft());
  await issueDocument({ type: 'estimate' });
  await issueDocument({ issueDate: '2026-12-31' });

  expect(await exportRows(runtime, 'invoices.csv')).toEqual([]);
});

test('a cancellation is a negative row that names its invoice', async () => {
  const { runtime, issueDocument, runCommand } = await openPrintingStore();
  await runCommand(cancelInvoice, (await issueDocument()).id);

  expect(await exportRows(runtime, 'invoices.csv')).toMatchObject([
    { Type: 'Invoice', Gross: '119,00', Status: 'Cancelled' },
    { Type: 'Cancellation', Gross: '-119,00', 'Cancelled invoice': '2027-0001' },
  ]);
});

test('a part payment is split into net and VAT per rate', async () => {
  const { runtime, issueDocument, payInvoice } = await openPrintingStore();
  await payInvoice(await issueDocument({ lines: TWO_RATE_LINES }), 11_300);

  expect(await exportRows(runtime, 'payments.csv')).toMatchObject([
    { 'VAT rate': '7', Net: '50,00', VAT: '3,50', Method: 'Bank' },
    { 'VAT rate': '19', Net: '50,00', VAT: '9,50', Method: 'Bank' },
  ]);
});

test('a foreign payment is in the home currency, beside its original amount', async () => {
  const { runtime, issueDocument, payInvoice } = await openPrintingStore();
  const invoice = await issueDocument({ currency: 'USD', exchangeRate: '0.9' });
  await payInvoice(invoice, 11_900, { homeAmountMinor: 11_000 });

  expect(await exportRows(runtime, 'payments.csv')).toMatchObject([
    {
      Net: '92,90',
      VAT: '17,10',
      Gross: '110,00',
      Currency: 'EUR',
      'Original amount': '119,00',
      'Original currency': 'USD',
      'Exchange rate': '0,9',
      'Exchange gain': '2,90',
    },
  ]);
});

test('the cashbook starts with the balance from before the period', async () => {
  const { runtime, store } = await openPrintingStore();
  await store.write(async (tx) => {
    await tx.saveRecord('cashEntry', buildCashEntry({ date: '2026-06-01', amountMinor: 30_000 }));
    await tx.saveRecord('expense', buildExpense({ method: 'cash' }));
  });

  expect(await exportRows(runtime, 'cashbook.csv')).toMatchObject([
    {
      Date: '2027-01-01',
      Description: 'Balance brought forward',
      'Cash in': '',
      Balance: '300,00',
    },
    { Description: 'Timber yard', 'Cash in': '', 'Cash out': '238,00', Balance: '62,00' },
  ]);
});

test('a tax year that spans two calendar years is named by both', async () => {
  const { runtime, store } = await openPrintingStore();
  const taxPayment = { id: 'tax', kind: 'income', taxYear: 2025, amountMinor: 900, createdAt: 0 };
  await store.write(async (tx) => {
    await tx.saveRecord('profile', buildProfile({ taxYearStart: '04-06' }));
    await tx.saveRecord('taxPayment', { ...taxPayment, date: '2027-01-05' });
  });

  expect(await exportRows(runtime, 'tax-payments.csv')).toMatchObject([{ 'Tax year': '2025/26' }]);
  expect(await exportJournal(runtime)).toMatchObject([{ Description: 'Income tax 2025/26' }]);
});

test('the journal gives a trip’s distance beside its deduction', async () => {
  const { runtime, store } = await openPrintingStore();
  await store.write((tx) => tx.saveRecord('trip', buildTrip({ distanceE3: 12_500 })));

  expect(await exportJournal(runtime)).toMatchObject([
    { Distance: '12,5', Unit: 'km', Profit: '-3,75' },
  ]);
});

test('the journal lists each record once, by date', async () => {
  const { runtime, store, issueDocument, payInvoice } = await openPrintingStore();
  await payInvoice(await issueDocument({ issueDate: '2027-01-02' }), 11_900, { method: 'cash' });
  const taxPayment = { id: 'tax', kind: 'sales', taxYear: 2026, amountMinor: 900, createdAt: 0 };
  await store.write(async (tx) => {
    await tx.saveRecord('cashEntry', buildCashEntry({ date: '2027-01-01' }));
    await tx.saveRecord('taxPayment', { ...taxPayment, date: '2027-01-05' });
  });

  expect(await exportJournal(runtime)).toMatchObject([
    { Date: '2027-01-01', Type: 'Cash in', Gross: '50,00', Profit: '' },
    { Date: '2027-01-02', Type: 'Invoice', Gross: '119,00', Profit: '' },
    { Date: '2027-01-05', Type: 'Tax payment', Gross: '9,00', Profit: '' },
    { Date: '2027-01-07', Type: 'Payment', Gross: '119,00', Profit: '100,00' },
  ]);
});
