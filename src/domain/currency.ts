import { roundToScale, toDecimal, UNIT_PRICE_SCALE } from './decimal';

// ISO 4217 exponents other than 2. Stored amounts depend on these, so they are not read from
// Intl, whose values differ between ICU versions.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** Returns the number of decimals in the minor unit of `currency`. */
export function getCurrencyScale(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export interface CurrencyConversion {
  currency: string;
  homeCurrency: string;
  /** Units of `homeCurrency` per unit of `currency`. Ignored when the two are equal. */
  exchangeRate: string | null;
}

/** Converts minor units of `conversion.currency` to minor units of the home currency. */
export function convertToHomeCurrency(amountMinor: number, conversion: CurrencyConversion): number {
  const { currency, homeCurrency, exchangeRate } = conversion;
  if (currency === homeCurrency) return amountMinor;
  if (exchangeRate === null) {
    throw new Error(`exchangeRate is null for a conversion from ${currency} to ${homeCurrency}`);
  }
  const amount = toDecimal(amountMinor, getCurrencyScale(currency));
  return roundToScale(amount.times(exchangeRate), getCurrencyScale(homeCurrency));
}

/**
 * Converts a unit price from the home currency, or returns null when the rate is missing. The
 * result has the currency's decimals, unless the home price is finer than its own minor unit.
 */
export function convertUnitPriceFromHome(
  homePriceE4: number,
  conversion: CurrencyConversion,
): number | null {
  const { currency, homeCurrency, exchangeRate } = conversion;
  if (currency === homeCurrency) return homePriceE4;
  if (exchangeRate === null) return null;
  const homePrice = toDecimal(homePriceE4, UNIT_PRICE_SCALE);
  const isWholeMinorUnits = homePrice.round(getCurrencyScale(homeCurrency)).eq(homePrice);
  const scale = isWholeMinorUnits ? getCurrencyScale(currency) : UNIT_PRICE_SCALE;
  return roundToScale(homePrice.div(exchangeRate).round(scale), UNIT_PRICE_SCALE);
}
