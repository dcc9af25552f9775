import { describe, expect, test } from 'vitest';

import { findFiledPeriod, findSwitchDate } from '@/features/taxes/repositories/period-notices';
import { updateTaxSettings } from '@/features/taxes/repositories/tax-settings';

import { createRange, openBooks } from './books';

const THIRD_QUARTER = createRange('2026-07-01', '2026-09-30');
const FOURTH_QUARTER = createRange('2026-10-01', '2026-12-31');

describe('findSwitchDate, with a first record on 3 September', () => {
  test.each([
    ['an opening profit', { openingProfitMinor: 1 }, THIRD_QUARTER, '2026-09-03'],
    [
      'opening VAT only',
      { openingProfitMinor: 0, openingVatMinor: 1 },
      THIRD_QUARTER,
      '2026-09-03',
    ],
    ['an opening profit that is not entered yet', {}, THIRD_QUARTER, '2026-09-03'],
    ['a new business', { openingProfitMinor: 0 }, THIRD_QUARTER, null],
    ['a period after the switch', { openingProfitMinor: 1 }, FOURTH_QUARTER, null],
  ])('%s', async (_name, settings, range, expected) => {
    const books = await openBooks({ today: '2026-12-01' });
    await books.addInvoice({ issueDate: '2026-09-03' });
    await books.store.write((tx) => updateTaxSettings(tx, 2026, settings));

    expect(await books.store.read((db) => findSwitchDate(db, range))).toBe(expected);
  });
});

describe('findFiledPeriod', () => {
  test.each([
    ['sales', '2027-01-07', { kind: 'vat', period: { unit: 'quarter', ...FOURTH_QUARTER } }],
    ['sales', '2026-12-31', null],
    ['income', '2027-01-07', null],
  ])('30 December, after %s tax was paid on %s', async (kind, date, expected) => {
    const books = await openBooks({ profile: { vatPeriod: 'quarter' } });
    await books.addTaxPayment({ kind, date, taxYear: 2026, amountMinor: 100 });

    expect(await books.store.read((db) => findFiledPeriod(db, '2026-12-30'))).toEqual(expected);
  });

  test('returns a tax year that is marked as settled', async () => {
    const books = await openBooks();
    await books.store.write((tx) => updateTaxSettings(tx, 2026, { isSettled: true }));

    expect(await books.store.read((db) => findFiledPeriod(db, '2026-12-30'))).toEqual({
      kind: 'tax_year',
      taxYear: 2026,
    });
  });
});
