import { NEUTRAL_RATES, type TaxPreset } from './tax-preset';

import type { TaxRates } from '../../records/tax-settings';

const SELF_EMPLOYMENT_RATES = {
  earningsShareE3: 92_350,
  minimumEarningsMinor: 400_00,
  socialSecurityRateE3: 12_400,
  medicareRateE3: 2_900,
  additionalRateE3: 900,
  additionalThresholdMinor: 200_000_00,
};

const COMMON_RATES = {
  ...NEUTRAL_RATES,
  currency: 'USD',
  localTax: { rateE3: null },
  corporateRateE3: 21_000,
  distanceUnit: 'mi',
  distanceRateE4: 7600,
} satisfies Partial<TaxRates>;

/*
 * The law phases the business-income deduction out from about the top of the 24% bracket. The
 * preset drops all of it there, which errs towards a larger reserve.
 */
export const UNITED_STATES_PRESET: TaxPreset = {
  country: 'US',
  currency: COMMON_RATES.currency,
  name: 'United States (federal)',
  provisionalYears: [],
  omissions: 'other income, credits and joint filing',
  corporateRateHint: 'The federal rate. Add your state’s rate to it.',
  ratesByYear: [
    {
      ...COMMON_RATES,
      year: 2026,
      incomeBrackets: [
        { upToMinor: 12_400_00, rateE3: 10_000, rateToE3: null },
        { upToMinor: 50_400_00, rateE3: 12_000, rateToE3: null },
        { upToMinor: 105_700_00, rateE3: 22_000, rateToE3: null },
        { upToMinor: 201_775_00, rateE3: 24_000, rateToE3: null },
        { upToMinor: 256_225_00, rateE3: 32_000, rateToE3: null },
        { upToMinor: 640_600_00, rateE3: 35_000, rateToE3: null },
        { upToMinor: null, rateE3: 37_000, rateToE3: null },
      ],
      standardDeductionMinor: 16_100_00,
      businessIncomeDeduction: { rateE3: 20_000, limitMinor: 201_775_00 },
      selfEmployment: { ...SELF_EMPLOYMENT_RATES, wageBaseMinor: 184_500_00 },
    },
    {
      ...COMMON_RATES,
      year: 2027,
      incomeBrackets: [
        { upToMinor: 12_800_00, rateE3: 10_000, rateToE3: null },
        { upToMinor: 52_025_00, rateE3: 12_000, rateToE3: null },
        { upToMinor: 109_125_00, rateE3: 22_000, rateToE3: null },
        { upToMinor: 208_325_00, rateE3: 24_000, rateToE3: null },
        { upToMinor: 264_550_00, rateE3: 32_000, rateToE3: null },
        { upToMinor: 661_375_00, rateE3: 35_000, rateToE3: null },
        { upToMinor: null, rateE3: 37_000, rateToE3: null },
      ],
      standardDeductionMinor: 16_600_00,
      businessIncomeDeduction: { rateE3: 20_000, limitMinor: 208_325_00 },
      selfEmployment: { ...SELF_EMPLOYMENT_RATES, wageBaseMinor: 192_300_00 },
    },
  ],
};
