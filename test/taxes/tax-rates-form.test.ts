import { expect, test } from 'vitest';

import { GERMANY_PRESET } from '@/domain/tax/presets/germany';
import { TAX_PRESETS } from '@/domain/tax/tax-settings';
import { createTaxRatesSchema } from '@/features/taxes/validation/tax-rates-form';
import { toTaxRatesValues } from '@/features/taxes/validation/tax-rates-values';

/** Returns the error messages by field path, after `editValues` has changed a valid form. */
function getErrors(editValues) {
  const format = { decimalMark: '.', currency: 'EUR' };
  const values = toTaxRatesValues('sole', GERMANY_PRESET.ratesByYear[1], format);
  editValues(values);
  const issues = createTaxRatesSchema(format).safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

test.each(TAX_PRESETS.flatMap((preset) => preset.ratesByYear))(
  'the $currency rates of $year pass through the form unchanged',
  (rates) => {
    const { year, currency } = rates;
    const format = { decimalMark: ',', currency };

    const output = createTaxRatesSchema(format).parse(toTaxRatesValues('sole', rates, format));

    expect({ ...output, year, currency }).toEqual({ ...rates, legalForm: 'sole' });
  },
);

test.each(['12000', '12348'])('a limit of %s after 12,348 is refused at its field', (text) => {
  const errors = getErrors((values) => (values.incomeBrackets.brackets[1].upToMinor = text));

  expect(errors).toEqual({
    'incomeBrackets.brackets.1.upToMinor': 'Enter more than 12348.00, where bracket 1 ends.',
  });
});

test('a rate above 100% is refused at its field', () => {
  expect(getErrors((values) => (values.corporateRateE3 = '100.001'))).toEqual({
    corporateRateE3: 'Enter 100 or less.',
  });
});

test('a limit out of order and a rate above 100% are reported together', () => {
  const errors = getErrors(({ incomeBrackets }) => {
    incomeBrackets.brackets[1].upToMinor = '100';
    incomeBrackets.brackets[3].rateE3 = '142';
  });

  expect(Object.keys(errors).sort()).toEqual([
    'incomeBrackets.brackets.1.upToMinor',
    'incomeBrackets.brackets.3.rateE3',
  ]);
});

test('a limit that is not a number causes no error at the next bracket', () => {
  const errors = getErrors((values) => (values.incomeBrackets.brackets[0].upToMinor = 'abc'));

  expect(errors).toEqual({
    'incomeBrackets.brackets.0.upToMinor': 'Enter a number, using digits.',
  });
});

test('a rising rate cannot end below its start', () => {
  const errors = getErrors((values) => (values.incomeBrackets.brackets[1].rateToE3 = '10'));

  expect(Object.keys(errors)).toEqual(['incomeBrackets.brackets.1.rateToE3']);
});

test('a second distance tier needs its rate', () => {
  expect(getErrors((values) => (values.secondDistanceTier.aboveDistanceE3 = '10000'))).toEqual({
    'secondDistanceTier.rateE4': 'Fill in both fields, or neither.',
  });
});
