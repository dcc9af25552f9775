import { expect, test } from 'vitest';

import { createDistanceRateField } from '@/domain/validation/distance-rate-field';

function parseRate(text, currency) {
  const { data, error } = createDistanceRateField({ decimalMark: '.', currency }).safeParse(text);
  return data ?? error.issues.map(({ message }) => message);
}

test.each([
  ['0.45', 'GBP', 4_500],
  ['0', 'EUR', 0],
  ['15', 'JPY', 150_000],
])('accepts %s %s', (text, currency, expectedRateE4) => {
  expect(parseRate(text, currency)).toBe(expectedRateE4);
});

test.each([
  ['45', 'GBP', 'Enter the rate in GBP. Did you mean 0.45?'],
  ['72.5', 'USD', 'Enter the rate in USD. Did you mean 0.725?'],
])('refuses %s %s as a rate in hundredths', (text, currency, expectedMessage) => {
  expect(parseRate(text, currency)).toEqual([expectedMessage]);
});

test('requires a rate', () => {
  expect(parseRate('', 'GBP')).toEqual(['Enter a rate, or 0.']);
});
