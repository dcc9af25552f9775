import { getCountry } from './countries';
import { HUNDRED_PERCENT_E3, prorateAmount } from './decimal';

import type { Expense } from './records/expense';
import type { Profile } from './records/profile';

export type ExpenseAmounts = Pick<Expense, 'netMinor' | 'vatMinor'>;

/** An expense keeps the answer from its first save, whatever the profile says later. */
export function canReclaimVat(profile: Profile, storedExpense: Expense | null): boolean {
  if (storedExpense !== null) return storedExpense.isVatReclaimable;
  const { isPurchaseTaxReclaimable } = getCountry(profile.address.country);
  return profile.taxMode === 'regular' && isPurchaseTaxReclaimable;
}

/** Splits `grossMinor` so that the two parts sum to it exactly. */
export function splitGrossAmount(grossMinor: number, vatRateE3: number): ExpenseAmounts {
  const vatMinor = prorateAmount(grossMinor, vatRateE3, HUNDRED_PERCENT_E3 + vatRateE3);
  return { netMinor: grossMinor - vatMinor, vatMinor };
}

/** Returns the rates to offer for a purchase, highest first. The last one is 0. */
export function listPurchaseVatRates(profile: Profile): number[] {
  const { standardVatRateE3, reducedVatRatesE3 } = getCountry(profile.address.country);
  const ratesE3 = [profile.defaultVatRateE3, standardVatRateE3 ?? 0, ...reducedVatRatesE3, 0];
  return [...new Set(ratesE3)].sort((first, second) => second - first);
}

/** Returns the first of `ratesE3` that splits the total into `amounts`, or null if none does. */
export function findMatchingVatRate(
  { netMinor, vatMinor }: ExpenseAmounts,
  ratesE3: readonly number[],
): number | null {
  // The VAT on a few cents rounds to 0 at every rate.
  if (vatMinor === 0) return 0;
  const grossMinor = netMinor + vatMinor;
  return (
    ratesE3.find((rateE3) => splitGrossAmount(grossMinor, rateE3).vatMinor === vatMinor) ?? null
  );
}
