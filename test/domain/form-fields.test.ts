import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { textSchema } from '@/domain/records/fields';
import {
  createExchangeRateField,
  createMoneyField,
  createPercentField,
  createQuantityField,
  createUnitPriceField,
  formatExchangeRateField,
  formatMoneyField,
  formatPercentField,
  formatQuantityField,
  formatUnitPriceField,
} from '@/domain/validation/number-fields';
import {
  createEmailField,
  createOptionalField,
  createRequiredTextField,
  createTextField,
} from '@/domain/validation/text-fields';

const FORMAT = { decimalMark: '.', currency: 'EUR' };

function getFirstError(field, text) {
  return field.safeParse(text).error?.issues[0].message;
}

describe('number fields', () => {
  test.each([
    ['12,50', 'EUR', 1_250],
    ['€1.234,50', 'EUR', 123_450],
    ['1200', 'JPY', 1_200],
    ['1.234', 'KWD', 1_234],
  ])('%s in %s is %i minor units', (text, currency, expected) => {
    expect(createMoneyField({ ...FORMAT, currency }).parse(text)).toBe(expected);
  });

  test.each([
    [' ', {}, 'Enter an amount.'],
    ['-1', {}, 'Enter 0 or more.'],
    ['0', { sign: 'positive' }, 'Enter more than 0.'],
    ['10.01', { max: 10 }, 'Enter 10 or less.'],
  ])('%j with the rules %j is refused', (text, rules, expected) => {
    expect(getFirstError(createMoneyField(FORMAT, rules), text)).toBe(expected);
  });

  test('a percentage above 100 is refused', () => {
    expect(getFirstError(createPercentField(FORMAT), '100.001')).toBe('Enter 100 or less.');
  });

  test('a blank optional field is null', () => {
    expect(createOptionalField(createMoneyField(FORMAT)).parse(' ')).toBeNull();
  });

  test('a very small exchange rate is not written with an exponent', () => {
    const format = { decimalMark: ',' };
    expect(
      createExchangeRateField(format).parse(formatExchangeRateField('0.00000002', format)),
    ).toBe('0.00000002');
  });

  test.each([
    ['money', createMoneyField, formatMoneyField, 2_000_000_000],
    ['unit price', createUnitPriceField, formatUnitPriceField, 2_000_000_000],
    ['quantity', createQuantityField, formatQuantityField, 2_000_000_000],
    ['percent', createPercentField, formatPercentField, 100_000],
  ])('a formatted %s parses to the same value', (_name, createField, formatField, max) => {
    const formats = fc.record({
      decimalMark: fc.constantFrom('.', ','),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    });
    fc.assert(
      fc.property(fc.integer({ min: -max, max }), formats, (value, format) => {
        expect(createField(format, { sign: 'any' }).parse(formatField(value, format))).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

describe('text fields', () => {
  test('unstorable characters are removed and emoji are kept', () => {
    expect(textSchema.parse(createTextField().parse('a\0b\ud83d 🐦'))).toBe('ab 🐦');
  });

  test('white space alone does not fill a required field', () => {
    expect(getFirstError(createRequiredTextField('Enter a name.'), ' \n')).toBe('Enter a name.');
  });

  test('text over the limit is refused', () => {
    expect(getFirstError(createTextField(), 'a'.repeat(10_001))).toContain('10,000');
  });

  test.each([
    ' ann@müller.example ',
    'mailto:ann@müller.example',
    'Ann Müller <ann@müller.example>',
  ])('%j is one e-mail address', (text) => {
    expect(createEmailField().parse(text)).toBe('ann@müller.example');
  });

  test.each([
    'ann',
    'ann@example',
    'a@one.example, b@two.example',
    'a@one.example\nBcc: b@two.example',
  ])('%j is refused as an e-mail address', (text) => {
    expect(getFirstError(createEmailField(), text)).toContain('one e-mail address');
  });
});
