import { NEUTRAL_RATES, type TaxPreset } from './tax-preset';

import type { TaxRates } from '../../records/tax-settings';

const COMMON_RATES = {
  ...NEUTRAL_RATES,
  currency: 'GBP',
  incomeBrackets: [
    { upToMinor: 12_570_00, rateE3: 0, rateToE3: null },
    { upToMinor: 50_270_00, rateE3: 20_000, rateToE3: null },
    { upToMinor: 100_000_00, rateE3: 40_000, rateToE3: null },
    // The personal allowance tapers away in this range, which makes the marginal rate 60%.
    { upToMinor: 125_140_00, rateE3: 60_000, rateToE3: null },
    { upToMinor: null, rateE3: 45_000, rateToE3: null },
  ],
  class4Brackets: [
    { upToMinor: 12_570_00, rateE3: 0, rateToE3: null },
    { upToMinor: 50_270_00, rateE3: 6_000, rateToE3: null },
    { upToMinor: null, rateE3: 2_000, rateToE3: null },
  ],
  corporateRateE3: 25_000,
  distanceUnit: 'mi',
  secondDistanceTier: { aboveDistanceE3: 10_000_000, rateE4: 2500 },
} satisfies Partial<TaxRates>;

export const UNITED_KINGDOM_PRESET: TaxPreset = {
  country: 'GB',
  currency: COMMON_RATES.currency,
  name: 'United Kingdom',
  provisionalYears: [],
  omissions: 'Scottish rates, other income, student loans and payments on account',
  corporateRateHint: '19% applies with profits up to £50,000.',
  ratesByYear: [
    { ...COMMON_RATES, year: 2025, distanceRateE4: 4500 },
    { ...COMMON_RATES, year: 2026, distanceRateE4: 5500 },
  ],
};
