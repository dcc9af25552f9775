import { prorateAmount } from '../decimal';
import { sumLineAmounts, type RateTotal } from '../documents/totals';

/**
 * Returns the part of `amountMinor` that falls on `totals[index]`, in proportion to its gross.
 * Running sums are rounded instead of parts, so the parts sum to `amountMinor`.
 */
export function allocateByGross(
  amountMinor: number,
  totals: readonly RateTotal[],
  index: number,
): number {
  const sumGross = (count: number): number => sumLineAmounts(totals.slice(0, count)).grossMinor;
  const grossMinor = sumGross(totals.length);
  if (grossMinor === 0) return index === 0 ? amountMinor : 0;
  return (
    prorateAmount(amountMinor, sumGross(index + 1), grossMinor) -
    prorateAmount(amountMinor, sumGross(index), grossMinor)
  );
}

/**
 * Splits the amount settled so far into net and VAT for each of an invoice's rates. Settling the
 * whole gross yields `invoiceTotals` exactly.
 */
export function splitSettledAmount(
  invoiceTotals: readonly RateTotal[],
  settledMinor: number,
): RateTotal[] {
  const { grossMinor } = sumLineAmounts(invoiceTotals);
  return invoiceTotals.map((total, index) => {
    const vatMinor = grossMinor === 0 ? 0 : prorateAmount(total.vatMinor, settledMinor, grossMinor);
    const netMinor = allocateByGross(settledMinor, invoiceTotals, index) - vatMinor;
    return { vatRateE3: total.vatRateE3, netMinor, vatMinor };
  });
}

/** Returns `minuend − subtrahend` by index. Both list the same rates in the same order. */
export function subtractRateTotals(
  minuend: readonly RateTotal[],
  subtrahend: readonly RateTotal[],
): RateTotal[] {
  return minuend.map((total, index) => ({
    vatRateE3: total.vatRateE3,
    netMinor: total.netMinor - (subtrahend[index]?.netMinor ?? 0),
    vatMinor: total.vatMinor - (subtrahend[index]?.vatMinor ?? 0),
  }));
}
