import Big from 'big.js';
import { describe, expect, test } from 'vitest';

import { getCountry } from '@/domain/countries';
import { roundToScale } from '@/domain/decimal';
import { calculateIncomeTax } from '@/domain/tax/income-tax';
import { createTaxSettings } from '@/domain/tax/tax-settings';

import { loadCases } from './load-cases';

const cases = loadCases('income-tax.json');

function parseAmount(text) {
  return roundToScale(new Big(text), 2);
}

describe.skipIf(cases.length === 0)('income-tax.json', () => {
  test.each(cases)(
    '$country $year on $profit',
    ({ country, year, profit, expected, tolerance }) => {
      const { currency } = getCountry(country);
      const { rates } = createTaxSettings({ country, currency, year, legalForm: 'sole' });

      const { bracketTaxMinor, levies } = calculateIncomeTax(parseAmount(profit), rates);

      const actualMinor = {
        incomeTax: bracketTaxMinor,
        solidarity: 0,
        class4: 0,
        selfEmployment: 0,
        ...Object.fromEntries(levies.map(({ kind, taxMinor }) => [kind, taxMinor])),
      };
      for (const [key, expectedText] of Object.entries(expected)) {
        expect(
          Math.abs(actualMinor[key] - parseAmount(expectedText)),
          `${key} is ${actualMinor[key] / 100}, expected ${expectedText}`,
        ).toBeLessThanOrEqual(parseAmount(tolerance));
      }
    },
  );
});
