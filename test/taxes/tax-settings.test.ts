import { describe, expect, test } from 'vitest';

import { createTaxSettings } from '@/domain/tax/tax-settings';
import { getRatesSource } from '@/features/taxes/rates-description';
import { saveTaxCalendar } from '@/features/taxes/repositories/tax-calendar';
import {
  getTaxSettings,
  updateTaxRates,
  updateTaxSettings,
} from '@/features/taxes/repositories/tax-settings';
import { getProfile } from '@/storage/records';

import { CORPORATION_AT_15, openBooks } from './books';
import { buildProfile } from '../support/records';

function getSettings(books, taxYear) {
  return books.store.read((db) => getTaxSettings(db, taxYear));
}

async function getSource(books, taxYear) {
  return getRatesSource(await getSettings(books, taxYear), await books.store.read(getProfile));
}

describe('onboarding', () => {
  test.each([
    ['a country without a preset', 'FR', 'EUR'],
    ['a home currency other than the preset’s', 'DE', 'JPY'],
  ])('%s gets the flat rate', (_name, country, currency) => {
    const { rates } = createTaxSettings({
      country,
      currency,
      year: 2027,
      legalForm: 'sole',
      flatRateE3: 30_000,
    });

    expect(rates).toMatchObject({ incomeBrackets: [{ rateE3: 30_000 }], corporateRateE3: 30_000 });
  });
});

describe('a new year', () => {
  test('takes its preset when the rates are unedited', async () => {
    const books = await openBooks({ today: '2026-06-01' });

    expect((await getSettings(books, 2027)).rates.incomeBrackets[0].upToMinor).toBe(12_564_00);
    expect(await getSource(books, 2027)).toBe('Germany preset for 2027, provisional');
  });

  test('carries the last preset forward when it has none', async () => {
    expect(await getSource(await openBooks(), 2028)).toBe('Rates carried forward from 2027');
  });

  test('carries edited rates and the legal form forward', async () => {
    const books = await openBooks({ ...CORPORATION_AT_15, today: '2026-06-01' });

    expect(await getSettings(books, 2027)).toMatchObject(CORPORATION_AT_15);
    expect(await getSource(books, 2027)).toBe('Rates carried forward from 2026');
  });

  test('takes its preset and keeps a home-office rate that the preset lacks', async () => {
    const books = await openBooks({
      country: 'US',
      today: '2026-06-01',
      rates: { homeOfficeDailyRateMinor: 5_00 },
    });

    expect((await getSettings(books, 2027)).rates).toMatchObject({
      standardDeductionMinor: 16_600_00,
      homeOfficeDailyRateMinor: 5_00,
    });
  });

  test('inherits neither the opening profit nor the settled mark', async () => {
    const books = await openBooks();
    await books.store.write((tx) =>
      updateTaxSettings(tx, 2027, { openingProfitMinor: 100_00, isSettled: true }),
    );

    expect(await getSettings(books, 2028)).toMatchObject({
      openingProfitMinor: null,
      isSettled: false,
    });
  });

  test('follows the preset again after a reset', async () => {
    const books = await openBooks({ ...CORPORATION_AT_15, today: '2026-06-01' });

    await books.store.write((tx) => updateTaxRates(tx, 2026, { corporateRateE3: 29_825 }));

    expect((await getSettings(books, 2027)).rates.year).toBe(2027);
  });
});

test('edited rates do not replace an earlier year’s preset', async () => {
  const books = await openBooks(CORPORATION_AT_15);

  expect((await getSettings(books, 2026)).rates.corporateRateE3).toBe(29_825);
});

test('thresholds are not reused in another home currency', async () => {
  const books = await openBooks();

  await books.saveRecord('profile', buildProfile({ currency: 'JPY' }));

  expect((await getSettings(books, 2027)).rates.incomeBrackets).toMatchObject([{ rateE3: 25_000 }]);
});

test('brackets out of order cannot be stored', async () => {
  const books = await openBooks();
  const incomeBrackets = [200_00, 100_00, null].map((upToMinor) => ({
    upToMinor,
    rateE3: 10_000,
    rateToE3: null,
  }));

  await expect(
    books.store.write((tx) => updateTaxRates(tx, 2027, { incomeBrackets })),
  ).rejects.toThrow('upToMinor must increase');
});

test('a tax-year start that renumbers the current year keeps its rates and opening profit', async () => {
  const books = await openBooks(CORPORATION_AT_15);
  await books.store.write((tx) => updateTaxSettings(tx, 2027, { openingProfitMinor: 100_00 }));

  await books.store.write((tx) => saveTaxCalendar(tx, { taxYearStart: '07-01' }));

  expect(await getSettings(books, 2026)).toMatchObject({
    ...CORPORATION_AT_15,
    openingProfitMinor: 100_00,
  });
  expect((await getSettings(books, 2027)).openingProfitMinor).toBeNull();
});
