import { SALES_CATEGORIES, sumAccount, type LedgerTotal, type SalesCategory } from './ledger';

import type { Profile } from '../records/profile';

export interface SalesLine {
  category: SalesCategory;
  vatRateE3: number;
  netMinor: number;
  vatMinor: number;
}

export interface VatReturn {
  sales: SalesLine[];
  outputVatMinor: number;
  purchasesMinor: number;
  inputVatMinor: number;
  /** Negative for a refund. */
  payableMinor: number;
}

export function calculateVatReturn(
  totals: readonly LedgerTotal[],
  basis: Profile['vatBasis'],
): VatReturn {
  const sales = SALES_CATEGORIES.flatMap((category) =>
    totals
      .filter((total) => total.account === basis && total.category === category)
      .sort((first, second) => second.vatRateE3 - first.vatRateE3)
      .map(({ vatRateE3, taxableMinor, vatMinor }) => ({
        category,
        vatRateE3,
        netMinor: taxableMinor,
        vatMinor,
      })),
  );
  const outputVatMinor = sumAccount(totals, basis, 'vatMinor');
  const inputVatMinor = sumAccount(totals, 'expense', 'vatMinor');
  return {
    sales,
    outputVatMinor,
    purchasesMinor: sumAccount(totals, 'expense', 'taxableMinor'),
    inputVatMinor,
    payableMinor: outputVatMinor - inputVatMinor,
  };
}
