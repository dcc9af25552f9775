import type { TaxRates } from '../../records/tax-settings';

export interface TaxPreset {
  country: string;
  /** The preset applies only where this is the home currency. */
  currency: string;
  name: string;
  /** In ascending order of year. */
  ratesByYear: [TaxRates, ...TaxRates[]];
  /** Years whose rates are not final. */
  provisionalYears: number[];
  /** What the estimate leaves out, as text for the user. */
  omissions: string;
  corporateRateHint: string;
}

/** The values that turn off every country-specific rule. */
export const NEUTRAL_RATES = {
  roundsTaxDown: false,
  standardDeductionMinor: 0,
  businessIncomeDeduction: null,
  solidarity: null,
  class4Brackets: null,
  selfEmployment: null,
  localTax: null,
  distanceRateE4: 0,
  secondDistanceTier: null,
  homeOfficeDailyRateMinor: 0,
  homeOfficeCapMinor: null,
} satisfies Partial<TaxRates>;
