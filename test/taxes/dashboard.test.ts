import { describe, expect, test } from 'vitest';

import { listMonthTotals } from '@/features/taxes/repositories/reports';
import { updateTaxSettings } from '@/features/taxes/repositories/tax-settings';
import { describeSetAside } from '@/features/taxes/set-aside-description';

import { CORPORATION_AT_15, openBooks } from './books';

test('the chart has the tax year’s calendar months and stops at today', async () => {
  const books = await openBooks({ country: 'GB', today: '2026-05-10' });
  await books.addPaidInvoice({ issueDate: '2026-04-05' });
  await books.addPaidInvoice({ issueDate: '2026-05-05' });
  await books.addExpense({ date: '2026-05-06' });
  await books.addExpense({ date: '2026-05-11' });
  await books.addExpense({ date: '2026-08-11' });

  const months = await books.store.read((db) => listMonthTotals(db, '2026-05-10', '04-06'));

  expect(months.map((month) => [month.revenueMinor, month.expensesMinor])).toEqual([
    [0, 0],
    [1_000_00, 200_00],
    ...Array(11).fill([0, 0]),
  ]);
});

test.each([
  [{}, '150 corporate tax + 190 VAT'],
  [{ sales: 190_00 }, 'For corporate tax so far\nAfter the 190 you have paid'],
  [{ sales: 190_00, corporate: 200_00 }, 'Covered so far by the 390 you have paid'],
])('the reserve card explains its headline after tax payments of %o', async (paid, expected) => {
  const books = await openBooks(CORPORATION_AT_15);
  await books.addPaidInvoice();
  for (const [kind, amountMinor] of Object.entries(paid)) {
    await books.addTaxPayment({ kind, amountMinor });
  }
  const formatMoney = (amountMinor) => String(amountMinor / 100);

  expect(describeSetAside(await books.getSummary(), 'DE', { formatMoney })).toBe(expected);
});

describe('the opening profit prompt', () => {
  async function openBooksFrom(firstDate) {
    const books = await openBooks({ today: '2026-09-30' });
    await books.addInvoice({ issueDate: firstDate });
    return books;
  }

  test.each([
    ['2026-09-01', true],
    ['2026-01-31', false],
    ['2025-09-01', false],
  ])('for books that begin on %s is %s', async (firstDate, expected) => {
    const books = await openBooksFrom(firstDate);

    expect((await books.getSummary()).needsOpeningProfit).toBe(expected);
  });

  test('ends once the user enters 0', async () => {
    const books = await openBooksFrom('2026-09-01');

    await books.store.write((tx) => updateTaxSettings(tx, 2026, { openingProfitMinor: 0 }));

    expect((await books.getSummary()).needsOpeningProfit).toBe(false);
  });
});
