import { getCurrencyScale } from './currency';
import { PERCENT_SCALE, UNIT_PRICE_SCALE } from './decimal';

import type { IsoDate } from './dates';

/** Formats values for display in one locale. `currency` defaults to the formatter's own. */
export interface Formatter {
  formatMoney(amountMinor: number, currency?: string): string;
  /** Shows the currency's decimals, and up to 4 where the price has them. */
  formatUnitPrice(unitPriceE4: number, currency?: string): string;
  formatNumber(scaledValue: number, scale?: number): string;
  formatPercent(percentE3: number): string;
  formatDate(date: IsoDate, options?: Intl.DateTimeFormatOptions): string;
  /** Formats milliseconds since the Unix epoch as a date and time in the device's time zone. */
  formatInstant(instant: number): string;
}

const MEDIUM_DATE: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

/** Caches Intl instances by their arguments, because constructing one is slow on Hermes. */
function cacheInstances<Options, Instance>(
  IntlConstructor: new (locale: string, options: Options) => Instance,
): (locale: string, options: Options) => Instance {
  const instances = new Map<string, Instance>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const instance = instances.get(key) ?? new IntlConstructor(locale, options);
    instances.set(key, instance);
    return instance;
  };
}

const getNumberFormat = cacheInstances(Intl.NumberFormat);
const getDateFormat = cacheInstances(Intl.DateTimeFormat);

// Scaled integers have at most 15 digits, so the floating-point divisions here print exactly.
export function createFormatter(locale: string, defaultCurrency: string): Formatter {
  function formatCurrency(scaledValue: number, scale: number, currency: string): string {
    return getNumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: getCurrencyScale(currency),
      maximumFractionDigits: scale,
    }).format(scaledValue / 10 ** scale + 0);
  }

  return {
    formatMoney: (amountMinor, currency = defaultCurrency) =>
      formatCurrency(amountMinor, getCurrencyScale(currency), currency),
    formatUnitPrice: (unitPriceE4, currency = defaultCurrency) =>
      formatCurrency(unitPriceE4, UNIT_PRICE_SCALE, currency),
    formatNumber: (scaledValue, scale = 0) =>
      getNumberFormat(locale, { maximumFractionDigits: scale }).format(scaledValue / 10 ** scale),
    formatPercent: (percentE3) =>
      getNumberFormat(locale, { style: 'percent', maximumFractionDigits: PERCENT_SCALE }).format(
        percentE3 / 10 ** (PERCENT_SCALE + 2),
      ),
    formatDate: (date, options = MEDIUM_DATE) =>
      getDateFormat(locale, { ...options, timeZone: 'UTC' }).format(new Date(date)),
    // Not cached, because an instance keeps the time zone in which it was created.
    formatInstant: (instant) =>
      new Date(instant).toLocaleString(locale, {
        ...MEDIUM_DATE,
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
