import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { deriveAmountFields } from '@/features/expenses/validation/amount-fields';
import {
  createExpenseFormSchema,
  formatExpenseValues,
  getNewExpenseValues,
} from '@/features/expenses/validation/expense-form';

import { buildExpense, buildProfile } from '../support/records';

const FORMAT = { decimalMark: '.', currency: 'EUR' };

/** Returns the values of a new expense's form after `input` has been typed. */
function buildValues(input, format = FORMAT) {
  const defaults = getNewExpenseValues(buildProfile(), { date: '2027-01-07', method: 'card' });
  const values = { ...defaults, vendor: 'Timber yard', ...input };
  return { ...values, ...deriveAmountFields(values, format) };
}

const parseValues = (values) => createExpenseFormSchema(FORMAT).safeParse(values);

describe('derived amounts', () => {
  test.each([
    ['a total at the default rate', { total: '238' }, ['238', '200.00', '38.00']],
    ['a pasted total', { total: '€1.070,00', vatRateE3: 7_000 }, ['€1.070,00', '1000.00', '70.00']],
    ['a net amount', { typedAmount: 'net', net: '200' }, ['238.00', '200', '38.00']],
    ['a total and typed VAT', { total: '50', vatRateE3: null, vat: '5.2' }, ['50', '44.80', '5.2']],
    [
      'net and typed VAT',
      { typedAmount: 'net', net: '200', vatRateE3: null, vat: '30' },
      ['230.00', '200', '30'],
    ],
    ['a total and erased VAT', { total: '50', vatRateE3: null }, ['50', '50.00', '']],
    ['an invalid total', { total: '2x', net: '1.68', vat: '0.32' }, ['2x', '', '']],
  ])('follow from %s', (_name, input, [total, net, vat]) => {
    expect(buildValues(input)).toMatchObject({ total, net, vat });
  });

  test.each([
    [{ decimalMark: '.', currency: 'JPY' }, '840', '160'],
    [{ decimalMark: ',', currency: 'KWD' }, '840,336', '159,664'],
  ])('use the format %o', (format, net, vat) => {
    expect(buildValues({ total: '1000' }, format)).toMatchObject({ net, vat });
  });
});

describe('validation', () => {
  test.each([
    ['no amount', {}, 'total', 'Enter an amount.'],
    ['a total of 0', { total: '0' }, 'total', 'Enter more than 0.'],
    [
      'an invalid net amount',
      { typedAmount: 'net', net: 'x' },
      'net',
      'Enter a number, using digits.',
    ],
    [
      'VAT above the total',
      { total: '10', vatRateE3: null, vat: '11' },
      'vat',
      'VAT can’t be more than the total.',
    ],
    [
      'invalid VAT',
      { total: '10', vatRateE3: null, vat: 'x' },
      'vat',
      'Enter a number, using digits.',
    ],
    [
      'a derived total past the limit',
      { typedAmount: 'net', net: '99999999999' },
      'total',
      'Enter a number below 100 billion.',
    ],
  ])('reports %s once, at its field', (_name, input, field, message) => {
    expect(parseValues(buildValues(input)).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  test('saving an unedited expense changes neither its net amount nor its VAT', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.nat(1e8),
      (netMinor, vatMinor) => {
        const values = formatExpenseValues(
          buildExpense({ netMinor, vatMinor }),
          buildProfile(),
          FORMAT,
        );
        expect(parseValues(buildValues(values)).data).toMatchObject({ netMinor, vatMinor });
      },
    );
    fc.assert(property, { numRuns: 50 });
  });
});
