import { describe, expect, test } from 'vitest';

import { listRecentReturns } from '@/features/taxes/repositories/reports';
import { getReserveWorking } from '@/features/taxes/repositories/reserve';
import { listApplicableTaxKinds } from '@/features/taxes/repositories/tax-payments';
import { getTaxSettings, updateTaxSettings } from '@/features/taxes/repositories/tax-settings';

import { openBooks } from './books';

// On a profit of 50,000 in 2026: 7,064.78 self-employment tax and 2,667.29 by bracket.
const FEDERAL_TAX_MINOR = 9_732_07;
const SALES_TAX_MINOR = 4_437_50;

/** Opens books on 2026-12-31 with 50,000.00 of paid sales at 8.875%. */
async function openContractorBooks(options) {
  const books = await openBooks({ country: 'US', today: '2026-12-31', ...options });
  await books.addPaidInvoice({ netMinor: 50_000_00, vatRateE3: 8_875 });
  return books;
}

describe('state and local income tax', () => {
  const rates = { localTax: { rateE3: 6_000 } };

  test('adds its share of the profit to the federal tax', async () => {
    const books = await openContractorBooks({ rates });

    expect((await books.getReserve()).incomeTax.totalMinor).toBe(FEDERAL_TAX_MINOR + 3_000_00);
  });

  test('carries into a new year, which still takes its federal preset', async () => {
    const books = await openContractorBooks({ rates });

    const settings = await books.store.read((db) => getTaxSettings(db, 2027));

    expect(settings.rates).toMatchObject({ ...rates, standardDeductionMinor: 16_600_00 });
  });

  test.each([
    ['is asked for until it is entered', {}, true],
    ['is not asked for once it is 0', { rates: { localTax: { rateE3: 0 } } }, false],
    ['is not asked of a corporation', { legalForm: 'corporation' }, false],
    ['is not asked for in another country', { country: 'DE' }, false],
  ])('%s', async (_name, options, expected) => {
    const books = await openContractorBooks(options);

    expect((await books.getSummary()).needsLocalTaxRate).toBe(expected);
  });
});

test('the new year’s working includes last year’s unpaid tax', async () => {
  const books = await openContractorBooks();

  const { unpaidYears } = await books.store.read((db) => getReserveWorking(db, 2027, '2027-01-10'));

  expect(unpaidYears).toMatchObject([
    { taxYear: 2026, outstandingMinor: FEDERAL_TAX_MINOR + SALES_TAX_MINOR },
  ]);
});

test.each([
  ['while it is likely to be unfiled', '2027-01-15', [SALES_TAX_MINOR, 0]],
  ['no longer after that', '2027-03-01', [0]],
  ['not when it is empty', '2027-04-15', [0]],
])('the last quarter’s return is listed %s', async (_name, today, expectedAmounts) => {
  const books = await openContractorBooks();

  const returns = await books.store.read((db) => listRecentReturns(db, today));

  expect(returns.map(({ vatReturn }) => vatReturn.payableMinor)).toEqual(expectedAmounts);
});

describe('a tax payment', () => {
  test('cannot be corporate tax for a sole proprietor', async () => {
    const books = await openContractorBooks();

    expect(await books.store.read(listApplicableTaxKinds)).toEqual(['income', 'sales']);
  });

  test('can be of any kind after a change of legal form', async () => {
    const books = await openContractorBooks();
    await books.store.write((tx) => updateTaxSettings(tx, 2027, { legalForm: 'corporation' }));

    expect(await books.store.read(listApplicableTaxKinds)).toEqual([
      'income',
      'corporate',
      'sales',
    ]);
  });
});
