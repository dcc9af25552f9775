import { getCurrencyScale } from '@/domain/currency';
import { DISTANCE_SCALE } from '@/domain/decimal';
import {
  formatDecimalField,
  formatMoneyField,
  formatPercentField,
  formatUnitPriceField,
  type FieldFormat,
} from '@/domain/validation/number-fields';

import type { TaxRatesValues } from './tax-rates-form';
import type { Bracket, LegalForm, TaxRates } from '@/domain/records/tax-settings';

/** Returns the rate editor's field values for stored settings. */
export function toTaxRatesValues(
  legalForm: LegalForm,
  rates: TaxRates,
  format: FieldFormat,
): TaxRatesValues {
  const { businessIncomeDeduction, solidarity, selfEmployment, secondDistanceTier } = rates;
  const formatPercent = (percentE3: number | null): string => formatPercentField(percentE3, format);
  // Thresholds are whole amounts, which read better without decimals.
  const formatThreshold = (amountMinor: number | null): string =>
    formatDecimalField(amountMinor, format, getCurrencyScale(format.currency));
  const formatBrackets = (brackets: Bracket[]): TaxRatesValues['incomeBrackets'] => ({
    brackets: brackets.slice(0, -1).map((bracket) => ({
      upToMinor: formatThreshold(bracket.upToMinor),
      rateE3: formatPercent(bracket.rateE3),
      rateToE3: formatPercent(bracket.rateToE3),
    })),
    topRateE3: formatPercent(brackets.at(-1)?.rateE3 ?? null),
  });

  return {
    legalForm,
    incomeBrackets: formatBrackets(rates.incomeBrackets),
    roundsTaxDown: rates.roundsTaxDown,
    standardDeductionMinor: formatThreshold(rates.standardDeductionMinor),
    businessIncomeDeduction: businessIncomeDeduction && {
      rateE3: formatPercent(businessIncomeDeduction.rateE3),
      limitMinor: formatThreshold(businessIncomeDeduction.limitMinor),
    },
    solidarity: solidarity && {
      ...solidarity,
      rateE3: formatPercent(solidarity.rateE3),
      freeTaxMinor: formatThreshold(solidarity.freeTaxMinor),
    },
    class4Brackets: rates.class4Brackets && formatBrackets(rates.class4Brackets),
    selfEmployment: selfEmployment && {
      ...selfEmployment,
      socialSecurityRateE3: formatPercent(selfEmployment.socialSecurityRateE3),
      wageBaseMinor: formatThreshold(selfEmployment.wageBaseMinor),
      medicareRateE3: formatPercent(selfEmployment.medicareRateE3),
      additionalRateE3: formatPercent(selfEmployment.additionalRateE3),
      additionalThresholdMinor: formatThreshold(selfEmployment.additionalThresholdMinor),
    },
    localTax: rates.localTax && { rateE3: formatPercent(rates.localTax.rateE3) },
    corporateRateE3: formatPercent(rates.corporateRateE3),
    distanceUnit: rates.distanceUnit,
    distanceRateE4: formatUnitPriceField(rates.distanceRateE4, format),
    secondDistanceTier: {
      aboveDistanceE3: formatDecimalField(
        secondDistanceTier?.aboveDistanceE3 ?? null,
        format,
        DISTANCE_SCALE,
      ),
      rateE4: formatUnitPriceField(secondDistanceTier?.rateE4 ?? null, format),
    },
    homeOfficeDailyRateMinor: formatMoneyField(rates.homeOfficeDailyRateMinor, format),
    homeOfficeCapMinor: formatThreshold(rates.homeOfficeCapMinor),
  };
}
