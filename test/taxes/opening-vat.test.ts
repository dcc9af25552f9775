import { expect, test } from 'vitest';

import { taxSettingsSchema } from '@/domain/records/tax-settings';
import { createTaxSettings } from '@/domain/tax/tax-settings';
import { saveTaxCalendar } from '@/features/taxes/repositories/tax-calendar';
import { updateTaxSettings } from '@/features/taxes/repositories/tax-settings';

import { createYearRange, openBooks } from './books';

/** 1,480.00 of VAT from July and August is unpaid, and September adds 190.00. */
async function openSwitchedBooks() {
  const books = await openBooks({ today: '2026-12-01' });
  await books.store.write((tx) => updateTaxSettings(tx, 2026, { openingVatMinor: 1_480_00 }));
  await books.addPaidInvoice({ issueDate: '2026-09-03' });
  return books;
}

async function getVatToKeep(books, date) {
  return (await books.getReserve(date)).liabilities.sales.outstandingMinor;
}

test('opening VAT is set aside until it is paid', async () => {
  expect(await getVatToKeep(await openSwitchedBooks())).toBe(1_670_00);
});

test('paying the quarter of the switch does not cover the next quarter’s VAT', async () => {
  const books = await openSwitchedBooks();
  await books.addTaxPayment({ kind: 'sales', amountMinor: 1_670_00, date: '2026-10-08' });
  await books.addPaidInvoice({ issueDate: '2026-11-03' });

  expect(await getVatToKeep(books)).toBe(190_00);
});

test('opening VAT is in no return', async () => {
  const books = await openSwitchedBooks();

  expect((await books.getVatReturn(createYearRange(2026))).payableMinor).toBe(190_00);
});

test('the next year does not inherit opening VAT', async () => {
  expect(await getVatToKeep(await openSwitchedBooks(), '2027-02-01')).toBe(0);
});

test('opening VAT counts once after the tax year’s start moves', async () => {
  const books = await openBooks({ today: '2026-02-01' });
  await books.store.write((tx) => updateTaxSettings(tx, 2026, { openingVatMinor: 100_00 }));
  const calendar = { taxYearStart: '04-06', vatBasis: 'paid', vatPeriod: 'quarter' };

  await books.store.write((tx) => saveTaxCalendar(tx, calendar));

  expect((await books.getSummary()).setAsideMinor).toBe(100_00);
});

test('a record from protocol 1 has no opening VAT', () => {
  const settings = createTaxSettings({
    country: 'DE',
    currency: 'EUR',
    year: 2026,
    legalForm: 'sole',
  });

  expect(taxSettingsSchema.parse({ ...settings, openingVatMinor: undefined })).toEqual(settings);
});
