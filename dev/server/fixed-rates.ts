import { computeCrossRate } from '../../server/fx/cross-rate';
import { HttpError } from '../../server/http/errors';

import type { ReferenceRate } from '../../server/fx/tables';
import type { CurrencyPair, DatedRate } from '@/protocol/fx';

const FIXED_DATE = '2026-01-02';
const UNITS_PER_EURO: Record<string, string> = {
  EUR: '1',
  USD: '1.25',
  GBP: '0.8',
  CHF: '0.96',
  JPY: '160',
};

/** Invented round rates, which the development server loads at start. */
export const FIXED_RATES: ReferenceRate[] = Object.entries(UNITS_PER_EURO).map(
  ([currency, unitsPerEuro]) => ({ currency, date: FIXED_DATE, unitsPerEuro }),
);

/** Stands in for `GET /fx` without a database: a fixed rate, or an error for other currencies. */
export function getFixedRate({ base, quote }: CurrencyPair): DatedRate {
  const [baseUnits, quoteUnits] = [UNITS_PER_EURO[base], UNITS_PER_EURO[quote]];
  if (!baseUnits || !quoteUnits) {
    throw new HttpError('unknown_currency', `There is no fixed rate for ${base} to ${quote}`);
  }
  return { rate: computeCrossRate(baseUnits, quoteUnits), asOf: FIXED_DATE };
}
