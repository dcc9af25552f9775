import { expect, test } from 'vitest';

import { COUNTRY_CODES, getCountry, getCountryName, getTaxLabel } from '@/domain/countries';
import { COUNTRIES_BY_CURRENCY } from '@/domain/country-data';
import { CURRENCY_NAMES } from '@/domain/currency-names';

test('every country has exactly one currency', () => {
  const listedCodes = Object.values(COUNTRIES_BY_CURRENCY).flatMap((codes) => codes.split(' '));
  expect(listedCodes.sort()).toEqual([...COUNTRY_CODES].sort());
});

test('every currency has a name', () => {
  expect(Object.keys(CURRENCY_NAMES)).toEqual(Object.keys(COUNTRIES_BY_CURRENCY));
});

test('fractional VAT rates become exact integers', () => {
  expect(getCountry('CH')).toMatchObject({
    standardVatRateE3: 8_100,
    reducedVatRatesE3: [3_800, 2_600],
  });
});

test('the United States has a sales tax with no single rate, which is not reclaimable', () => {
  expect(getTaxLabel('US')).toBe('Sales tax');
  expect(getCountry('US')).toMatchObject({
    standardVatRateE3: null,
    isPurchaseTaxReclaimable: false,
  });
});

test.each([
  ['US', 'en', 'United States'],
  ['CN', 'en', 'China'],
  ['GB', 'en', 'United Kingdom'],
  ['AT', 'de', 'Österreich'],
])('%s in %s is named %s', (code, language, expected) => {
  expect(getCountryName(code, language)).toBe(expected);
});

test.each([
  ['DE', ',', ';'],
  ['CH', '.', ';'],
  ['GB', '.', ','],
])(
  'spreadsheets in %s use the decimal mark %j and the separator %j',
  (code, decimalMark, csvSeparator) => {
    expect(getCountry(code)).toMatchObject({ decimalMark, csvSeparator });
  },
);

test.each(['GB', 'IE', 'US'])('a tax id in %s is not printed by default', (code) => {
  expect(getCountry(code).printsTaxId).toBe(false);
});
