import {
  SALES_CATEGORIES,
  sumSelection,
  type LedgerSelection,
  type LedgerTotal,
  type SalesCategory,
} from './ledger';
import { findTaxPreset, type Jurisdiction } from './tax-settings';
import { calculateVatReturn } from './vat-return';

import type { Profile } from '../records/profile';

/** A numbered field of a country's official return. */
interface BoxDefinition {
  number: number;
  label: string;
  /** The entries that the box sums. Null for the box that holds the amount payable. */
  selection: LedgerSelection | null;
}

export type ReturnBox = BoxDefinition & { amountMinor: number };

const INPUT_VAT: LedgerSelection = { account: 'expense', amount: 'vatMinor' };

function defineGermanBoxes(account: Profile['vatBasis']): BoxDefinition[] {
  const selectSales = (categories: SalesCategory[], vatRateE3?: number): LedgerSelection => ({
    account,
    amount: 'taxableMinor',
    categories,
    vatRateE3,
  });
  return [
    { number: 81, label: 'Net sales at 19%', selection: selectSales(['standard'], 19_000) },
    { number: 86, label: 'Net sales at 7%', selection: selectSales(['standard'], 7_000) },
    {
      number: 60,
      label: 'Reverse charge in Germany',
      selection: selectSales(['domestic_reverse_charge']),
    },
    {
      number: 21,
      label: 'EU reverse-charge services by invoice date, paid or not',
      // This box must match the EC sales list, which ignores the VAT basis (UStAE 18a.3).
      selection: { ...selectSales(['reverse_charge']), account: 'invoiced' },
    },
    {
      number: 45,
      label: 'Sales outside the scope',
      selection: selectSales(['outside_scope', 'non_eu_reverse_charge']),
    },
    { number: 66, label: 'Input VAT', selection: INPUT_VAT },
    { number: 83, label: 'Payable or refund', selection: null },
  ];
}

function defineBritishBoxes(account: Profile['vatBasis']): BoxDefinition[] {
  // The exempt treatment marks sales made before registration, which no return covers.
  const categories = SALES_CATEGORIES.filter((category) => category !== 'exempt');
  return [
    { number: 1, label: 'VAT due on sales', selection: { account, amount: 'vatMinor' } },
    { number: 3, label: 'Total VAT due', selection: { account, amount: 'vatMinor' } },
    { number: 4, label: 'VAT reclaimed on purchases', selection: INPUT_VAT },
    { number: 5, label: 'Net VAT to pay or reclaim', selection: null },
    { number: 6, label: 'Net sales', selection: { account, amount: 'taxableMinor', categories } },
    {
      number: 7,
      label: 'Net purchases',
      selection: { account: 'expense', amount: 'taxableMinor' },
    },
  ];
}

const BOX_DEFINITIONS: Record<string, typeof defineGermanBoxes> = {
  DE: defineGermanBoxes,
  GB: defineBritishBoxes,
};

/** Returns no boxes where the form is not known, or is filed in another currency. */
export function listReturnBoxes(
  totals: readonly LedgerTotal[],
  basis: Profile['vatBasis'],
  jurisdiction: Jurisdiction,
): ReturnBox[] {
  const defineBoxes = BOX_DEFINITIONS[jurisdiction.country];
  if (defineBoxes === undefined || findTaxPreset(jurisdiction) === null) return [];
  const { payableMinor } = calculateVatReturn(totals, basis);
  return defineBoxes(basis).map((box) => ({
    ...box,
    amountMinor: box.selection ? sumSelection(totals, box.selection) : payableMinor,
  }));
}
