import Big from 'big.js';

/*
 * Decimals are stored as scaled integers, and a name's suffix gives the scale:
 * `E4` is value × 10⁴, `E3` is value × 10³, and `Minor` is the currency's minor unit.
 */
export const QUANTITY_SCALE = 4;
export const UNIT_PRICE_SCALE = 4;
export const PERCENT_SCALE = 3;
export const DISTANCE_SCALE = 3;
export const EXCHANGE_RATE_SCALE = 10;

export const ONE_E4 = 10_000;
export const HUNDRED_PERCENT_E3 = 100_000;

/** Converts a scaled integer to its exact decimal value. */
export function toDecimal(scaledValue: number, scale: number): Big {
  return new Big(`${scaledValue}e-${scale}`);
}

/** Converts a percentage to a fraction: 19000 becomes 0.19. */
export function toFraction(percentE3: number): Big {
  return toDecimal(percentE3, PERCENT_SCALE + 2);
}

/** Rounds `value` half away from zero to `scale` decimals and returns the scaled integer. */
export function roundToScale(value: Big, scale: number): number {
  // Adding 0 normalises negative zero.
  return Number(value.times(`1e${scale}`).toFixed(0, Big.roundHalfUp)) + 0;
}

/** Returns `amount × numerator ÷ denominator`, rounded half away from zero. */
export function prorateAmount(amount: number, numerator: number, denominator: number): number {
  return roundToScale(new Big(amount).times(numerator).div(denominator), 0);
}

/** Negates `amount` without producing negative zero. */
export function negateAmount(amount: number): number {
  return 0 - amount;
}

export function sumBy<T>(items: readonly T[], getAmount: (item: T) => number): number {
  return items.reduce((total, item) => total + getAmount(item), 0);
}
