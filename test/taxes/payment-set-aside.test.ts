import { expect, test } from 'vitest';

import { getPaymentSetAside } from '@/features/taxes/repositories/payment-set-aside';

import { CORPORATION_AT_15, openBooks } from './books';

function getSetAside(books, invoice, { today = '2027-01-07', date = today } = {}) {
  const amounts = { amountMinor: invoice.grossMinor, homeAmountMinor: invoice.grossMinor };
  return books.store.read((db) =>
    getPaymentSetAside(db, { invoiceId: invoice.id, date, ...amounts }, today),
  );
}

test('is the payment’s VAT plus the tax on its net', async () => {
  const books = await openBooks(CORPORATION_AT_15);

  expect(await getSetAside(books, await books.addInvoice())).toEqual({
    salesTaxMinor: 190_00,
    profitTaxMinor: 150_00,
    totalMinor: 340_00,
    needsOpeningProfit: false,
  });
});

test('is marked as uncertain in books that begin in mid-year', async () => {
  const today = '2027-09-15';
  const books = await openBooks({ today });

  const setAside = await getSetAside(books, await books.addInvoice(), { today });

  expect(setAside.needsOpeningProfit).toBe(true);
});

test.each(['2027-01-07', '2026-12-30'])(
  'equals the rise in the reserve for a payment dated %s',
  async (date) => {
    const books = await openBooks();
    await books.addPaidInvoice({ issueDate: '2026-05-01', netMinor: 40_000_00 });
    await books.addExpense();
    const invoice = await books.addInvoice({ issueDate: '2026-12-01' });
    const before = await books.getSummary();

    const { totalMinor } = await getSetAside(books, invoice, { date });
    await books.addPayment(invoice, { date });

    expect(totalMinor).toBe((await books.getSummary()).setAsideMinor - before.setAsideMinor);
  },
);

test('leaves out tax that is already prepaid', async () => {
  const books = await openBooks(CORPORATION_AT_15);
  await books.addTaxPayment({ kind: 'corporate', amountMinor: 100_00 });

  expect((await getSetAside(books, await books.addInvoice())).profitTaxMinor).toBe(50_00);
});

test('includes VAT that fell due on invoicing as far as it is unpaid', async () => {
  const books = await openBooks({ profile: { vatBasis: 'invoiced' } });
  const invoice = await books.addInvoice({ issueDate: '2026-12-01' });
  await books.addTaxPayment({ kind: 'sales', taxYear: 2026, amountMinor: 100_00 });

  expect((await getSetAside(books, invoice)).salesTaxMinor).toBe(90_00);
});

test('never exceeds the payment, even where a deduction ends', async () => {
  const today = '2026-12-31';
  const books = await openBooks({ country: 'US', today });
  await books.addPaidInvoice({ netMinor: 232_000_00, vatRateE3: 0 });

  const { totalMinor } = await getSetAside(books, await books.addInvoice({ vatRateE3: 0 }), {
    today,
  });

  expect(totalMinor).toBe(1_000_00);
});
