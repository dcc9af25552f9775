import { describe, expect, test } from 'vitest';

import { updateTaxSettings } from '@/features/taxes/repositories/tax-settings';

import { CORPORATION_AT_15, createYearRange, openBooks } from './books';

describe('the current year', () => {
  test('acceptance 8: adds corporate tax on the annualised profit to the VAT payable', async () => {
    const books = await openBooks(CORPORATION_AT_15);
    await books.addPaidInvoice();
    await books.addExpense();

    expect(await books.getReserve()).toMatchObject({
      profitMinor: 800_00,
      liabilities: {
        income: { yearMinor: 0 },
        corporate: { yearMinor: 6_257_14, outstandingMinor: 120_00 },
        sales: { yearMinor: 152_00, outstandingMinor: 152_00 },
      },
      totalMinor: 6_409_14,
      outstandingMinor: 272_00,
    });
  });

  test('an unpaid invoice adds nothing when VAT is due on payment', async () => {
    const books = await openBooks(CORPORATION_AT_15);
    await books.addInvoice();

    expect((await books.getReserve()).totalMinor).toBe(0);
  });

  test('an unpaid invoice adds only its VAT when VAT is due on invoicing', async () => {
    const books = await openBooks({ ...CORPORATION_AT_15, profile: { vatBasis: 'invoiced' } });
    await books.addInvoice();

    expect(await books.getReserve()).toMatchObject({ profitMinor: 0, totalMinor: 190_00 });
  });

  test('a VAT surplus does not lower the tax on profit', async () => {
    const books = await openBooks(CORPORATION_AT_15);
    await books.addPaidInvoice({ taxTreatment: 'outside_scope' });
    await books.addExpense();

    expect(await books.getReserve()).toMatchObject({
      totalMinor: 6_257_14,
      outstandingMinor: 120_00,
    });
  });

  test('records dated after today are not annualised', async () => {
    const books = await openBooks(CORPORATION_AT_15);
    await books.addPaidInvoice();
    await books.addExpense({ date: '2027-01-08' });
    await books.addHomeOfficeDays(['2027-01-08']);

    expect((await books.getReserve()).profitMinor).toBe(1_000_00);
  });

  test('a leap year has 366 days', async () => {
    const books = await openBooks({ ...CORPORATION_AT_15, today: '2028-03-01' });
    await books.addPaidInvoice({ issueDate: '2028-02-29', netMinor: 6_100_00 });

    expect(await books.getReserve()).toMatchObject({
      elapsedDays: 61,
      yearDays: 366,
      projectedProfitMinor: 36_600_00,
    });
  });

  test.each([
    ['2027-03-31', true],
    ['2027-04-01', false],
  ])('on %s isEarlyEstimate is %s', async (today, expected) => {
    const books = await openBooks({ today });

    expect((await books.getReserve()).isEarlyEstimate).toBe(expected);
  });

  test('opening profit feeds the reserve and not the profit and loss', async () => {
    const books = await openBooks({ today: '2026-09-30' });
    await books.addPaidInvoice({ netMinor: 5_000_00, taxTreatment: 'exempt' });
    expect((await books.getReserve()).totalMinor).toBe(0);

    await books.store.write((tx) => updateTaxSettings(tx, 2026, { openingProfitMinor: 40_000_00 }));

    // 45,000 ÷ 273 × 365 = 60,164.84, on which section 32a of the German income tax act gives 14,296.
    expect((await books.getReserve()).totalMinor).toBe(14_296_00);
    expect((await books.getProfitAndLoss(createYearRange(2026))).profitMinor).toBe(5_000_00);
  });
});

describe('tax payments', () => {
  test('lower the amount to set aside and leave the total', async () => {
    const books = await openBooks(CORPORATION_AT_15);
    await books.addPaidInvoice();
    await books.addExpense();

    await books.addTaxPayment({ kind: 'sales', amountMinor: 100_00 });

    expect(await books.getReserve()).toMatchObject({
      totalMinor: 6_409_14,
      outstandingMinor: 172_00,
    });
  });

  test('prepaid income tax does not hide VAT that is owed', async () => {
    const books = await openBooks();
    await books.addPaidInvoice();

    await books.addTaxPayment({ kind: 'income', amountMinor: 5_000_00 });

    expect((await books.getReserve()).outstandingMinor).toBe(190_00);
  });

  test('a VAT refund received leaves nothing to set aside', async () => {
    const books = await openBooks({ today: '2027-04-20' });
    await books.addExpense({ date: '2027-02-01' });

    await books.addTaxPayment({ kind: 'sales', amountMinor: -38_00 });

    expect((await books.getReserve()).outstandingMinor).toBe(0);
  });

  test('input VAT that was refunded does not also offset later VAT', async () => {
    const books = await openBooks({ today: '2027-05-20' });
    await books.addExpense({ date: '2027-02-01' });
    await books.addTaxPayment({ kind: 'sales', amountMinor: -38_00 });

    await books.addPaidInvoice();

    expect((await books.getReserve()).liabilities.sales.outstandingMinor).toBe(190_00);
  });
});

describe('earlier years', () => {
  async function openBooksWithProfitIn2026() {
    const books = await openBooks({ ...CORPORATION_AT_15, today: '2026-06-30' });
    await books.addPaidInvoice();
    return books;
  }

  test('on 1 January, last year’s unpaid tax stays and is not annualised', async () => {
    const books = await openBooksWithProfitIn2026();

    expect(await books.getSummary('2027-01-01')).toMatchObject({
      currentYear: { taxYear: 2027, elapsedDays: 1, totalMinor: 0 },
      unpaidYears: [{ taxYear: 2026, projectedProfitMinor: 1_000_00, outstandingMinor: 340_00 }],
      setAsideMinor: 340_00,
    });
  });

  test('unpaid tax stays past the following year', async () => {
    const books = await openBooksWithProfitIn2026();

    expect((await books.getSummary('2028-02-01')).setAsideMinor).toBe(340_00);
  });

  test('a payment counts for its tax year, whatever its date', async () => {
    const books = await openBooksWithProfitIn2026();

    await books.addTaxPayment({ kind: 'sales', date: '2027-01-10', amountMinor: 190_00 });
    await books.addTaxPayment({ kind: 'corporate', date: '2027-01-10', amountMinor: 150_00 });

    expect((await books.getSummary('2027-01-10')).unpaidYears).toEqual([]);
  });

  test('a year marked settled is dropped', async () => {
    const books = await openBooksWithProfitIn2026();

    await books.store.write((tx) => updateTaxSettings(tx, 2026, { isSettled: true }));

    expect((await books.getSummary('2027-01-10')).setAsideMinor).toBe(0);
  });

  test('a refund for a year without records is not unpaid tax', async () => {
    const books = await openBooks();

    await books.addTaxPayment({ kind: 'income', taxYear: 2025, amountMinor: -800_00 });

    expect((await books.getSummary()).setAsideMinor).toBe(0);
  });
});

describe('the UK tax year', () => {
  async function openBooksAroundApril() {
    const books = await openBooks({ country: 'GB', today: '2027-04-05' });
    const exempt = { taxTreatment: 'exempt' };
    await books.addPaidInvoice({ ...exempt, issueDate: '2027-04-05', netMinor: 20_000_00 });
    await books.addPaidInvoice({ ...exempt, issueDate: '2027-04-06', netMinor: 100_00 });
    return books;
  }

  test('5 April is its last day', async () => {
    const books = await openBooksAroundApril();

    expect(await books.getReserve('2027-04-05')).toMatchObject({
      taxYear: 2026,
      elapsedDays: 365,
      projectedProfitMinor: 20_000_00,
      totalMinor: 1_486_00 + 445_80,
    });
  });

  test('6 April starts the next', async () => {
    const books = await openBooksAroundApril();

    expect(await books.getSummary('2027-04-06')).toMatchObject({
      currentYear: { taxYear: 2027, elapsedDays: 1, yearDays: 366, profitMinor: 100_00 },
      unpaidYears: [{ taxYear: 2026, outstandingMinor: 1_931_80 }],
    });
  });
});
