import Big from 'big.js';

import { EXCHANGE_RATE_SCALE } from '@/domain/decimal';

/** Returns the units of the quote currency per unit of the base currency, as decimal text. */
export function computeCrossRate(baseUnitsPerEuro: string, quoteUnitsPerEuro: string): string {
  const rate = new Big(quoteUnitsPerEuro).div(baseUnitsPerEuro);
  return rate.round(EXCHANGE_RATE_SCALE, Big.roundHalfUp).toFixed();
}
