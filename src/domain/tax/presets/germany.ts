import { NEUTRAL_RATES, type TaxPreset } from './tax-preset';

import type { TaxRates } from '../../records/tax-settings';

const SOLIDARITY_RATES = { rateE3: 5_500, phaseInRateE3: 11_900 };

const COMMON_RATES = {
  ...NEUTRAL_RATES,
  currency: 'EUR',
  roundsTaxDown: true,
  corporateRateE3: 29_825,
  distanceUnit: 'km',
  distanceRateE4: 3000,
  homeOfficeDailyRateMinor: 6_00,
  homeOfficeCapMinor: 1_260_00,
} satisfies Partial<TaxRates>;

export const GERMANY_PRESET: TaxPreset = {
  country: 'DE',
  currency: COMMON_RATES.currency,
  name: 'Germany',
  provisionalYears: [2027],
  omissions: 'church tax, a sole trader’s trade tax, health insurance and joint filing',
  corporateRateHint: 'Corporation tax of 15%, its surcharge, and trade tax at a 400% multiplier.',
  ratesByYear: [
    {
      ...COMMON_RATES,
      year: 2025,
      incomeBrackets: [
        { upToMinor: 12_096_00, rateE3: 0, rateToE3: null },
        { upToMinor: 17_443_00, rateE3: 14_000, rateToE3: 23_970 },
        { upToMinor: 68_480_00, rateE3: 23_970, rateToE3: 42_000 },
        { upToMinor: 277_825_00, rateE3: 42_000, rateToE3: null },
        { upToMinor: null, rateE3: 45_000, rateToE3: null },
      ],
      solidarity: { ...SOLIDARITY_RATES, freeTaxMinor: 19_950_00 },
    },
    {
      ...COMMON_RATES,
      year: 2026,
      incomeBrackets: [
        { upToMinor: 12_348_00, rateE3: 0, rateToE3: null },
        { upToMinor: 17_799_00, rateE3: 14_000, rateToE3: 23_970 },
        { upToMinor: 69_878_00, rateE3: 23_970, rateToE3: 42_000 },
        { upToMinor: 277_825_00, rateE3: 42_000, rateToE3: null },
        { upToMinor: null, rateE3: 45_000, rateToE3: null },
      ],
      solidarity: { ...SOLIDARITY_RATES, freeTaxMinor: 20_350_00 },
    },
    {
      ...COMMON_RATES,
      year: 2027,
      incomeBrackets: [
        { upToMinor: 12_564_00, rateE3: 0, rateToE3: null },
        { upToMinor: 17_799_00, rateE3: 14_000, rateToE3: 23_970 },
        { upToMinor: 70_600_00, rateE3: 23_970, rateToE3: 42_000 },
        { upToMinor: 249_999_00, rateE3: 42_000, rateToE3: null },
        { upToMinor: 279_999_00, rateE3: 45_000, rateToE3: null },
        { upToMinor: null, rateE3: 47_000, rateToE3: null },
      ],
      solidarity: { ...SOLIDARITY_RATES, freeTaxMinor: 20_350_00 },
    },
  ],
};
