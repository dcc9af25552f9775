/** Rates rarely move this far between an invoice and its payment. A slipped decimal mark does. */
const MAX_PLAUSIBLE_RATIO = 1.25;

/** Whether `homeAmountMinor` is near `convertedMinor`, the payment at the invoice's rate. */
export function isHomeAmountPlausible(homeAmountMinor: number, convertedMinor: number): boolean {
  const amounts = [homeAmountMinor, convertedMinor];
  return Math.max(...amounts) <= Math.min(...amounts) * MAX_PLAUSIBLE_RATIO;
}
