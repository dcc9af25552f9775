import { UNIT_PRICE_SCALE } from '../decimal';
import { createUnitPriceField, formatUnitPriceField, type FieldFormat } from './number-fields';

/** Rates in these currencies are quoted in hundredths, such as 45p or 30 cents. */
const CENT_RATE_CURRENCIES = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'SGD', 'USD'];
const IMPLAUSIBLE_RATE_E4 = 5 * 10 ** UNIT_PRICE_SCALE;

/** Parses a rate per kilometre or mile, and refuses one that was evidently typed in hundredths. */
export function createDistanceRateField(format: FieldFormat) {
  return createUnitPriceField(format, { requiredMessage: 'Enter a rate, or 0.' }).superRefine(
    (rateE4, context) => {
      if (!CENT_RATE_CURRENCIES.includes(format.currency) || rateE4 < IMPLAUSIBLE_RATE_E4) return;
      const suggestion = formatUnitPriceField(Math.round(rateE4 / 100), format);
      context.addIssue({
        code: 'custom',
        message: `Enter the rate in ${format.currency}. Did you mean ${suggestion}?`,
      });
    },
  );
}
