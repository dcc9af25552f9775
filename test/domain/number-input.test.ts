import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { roundToScale } from '@/domain/decimal';
import { formatNumberInput, parseNumberInput } from '@/domain/number-input';

function parseText(text, options = {}) {
  const result = parseNumberInput(text, { scale: 4, decimalMark: '.', ...options });
  return result.ok ? result.value.toFixed() : result.message;
}

describe.each(['.', ','])('with the decimal mark "%s"', (decimalMark) => {
  test.each([
    ['12,50', '12.5'],
    ['12.50', '12.5'],
    ['1.234,50', '1234.5'],
    ['1,234.50', '1234.5'],
    ['1 234,50', '1234.5'],
    ['1\u202f234,50\u00a0€', '1234.5'],
    ['1’234.50', '1234.5'],
    ['€12.50', '12.5'],
    ['US$ 12.50', '12.5'],
    [' 12,50 EUR ', '12.5'],
    ['-€12.50', '-12.5'],
    ['\u221212,5', '-12.5'],
    ['12,-', '12'],
    ['2.000,-', '2000'],
    ['2,000.-', '2000'],
    [',5', '0.5'],
    ['12.', '12'],
    ['0,125', '0.125'],
    ['0.125', '0.125'],
    ['1.234.567', '1234567'],
    ['12,34,567.50', '1234567.5'],
    ['１２．５', '12.5'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseText(text, { decimalMark })).toBe(expected);
  });

  test.each(['', '-', '.', 'abc', '1e5', '5k', '1,2,3', '12 50', '1.23,4', '--1', '1-2', '2x100'])(
    'refuses %j',
    (text) => {
      expect(parseText(text, { decimalMark })).toBe('Enter a number, using digits.');
    },
  );

  test('reads a lone mark in a percentage as a decimal', () => {
    expect(parseText('8,875%', { decimalMark, isPercentage: true })).toBe('8.875');
  });

  test('reads back every formatted value', () => {
    const options = { scale: 4, decimalMark };
    fc.assert(
      fc.property(fc.integer({ min: 1 - 1e15, max: 1e15 - 1 }), (scaledValue) => {
        const result = parseNumberInput(formatNumberInput(scaledValue, options), options);
        expect(roundToScale(result.value, 4)).toBe(scaledValue);
      }),
    );
  });
});

test('reads the device decimal mark before three digits as a decimal', () => {
  expect(parseText('1,234', { decimalMark: ',' })).toBe('1.234');
});

test('refuses the other mark before three digits as ambiguous', () => {
  expect(parseText('1,234')).toBe('Type 1234 without the separator, or 1.234 for a decimal.');
});

test.each([
  ['45,120', '.'],
  ['45.120', ','],
])('reads %s as grouped in a field without decimals', (text, decimalMark) => {
  expect(parseText(text, { scale: 0, decimalMark })).toBe('45120');
});

test('refuses more decimals than the scale', () => {
  expect(parseText('1.2345', { scale: 2 })).toBe('Use at most 2 decimals.');
});

test('refuses an amount of 10^11', () => {
  expect(parseText('100000000000')).toBe('Enter a number below 100 billion.');
});
