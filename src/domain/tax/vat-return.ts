import { sumBy } from '../decimal';
import { SALES_CATEGORIES, sumAccount, type LedgerTotal, type SalesCategory } from './ledger';
import { findTaxPreset, type Jurisdiction } from './tax-settings';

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

/** A numbered field of a country's official return. */
export interface ReturnBox {
  number: number;
  label: string;
  amountMinor: number;
}

function sumNetSales({ sales }: VatReturn, isIncluded: (line: SalesLine) => boolean): number {
  return sumBy(sales.filter(isIncluded), (line) => line.netMinor);
}

function listGermanBoxes(vatReturn: VatReturn): ReturnBox[] {
  const sumRate = (vatRateE3: number): number =>
    sumNetSales(vatReturn, (line) => line.vatRateE3 === vatRateE3);
  const sumCategories = (...categories: SalesCategory[]): number =>
    sumNetSales(vatReturn, (line) => categories.includes(line.category));
  return [
    { number: 81, label: 'Net sales at 19%', amountMinor: sumRate(19_000) },
    { number: 86, label: 'Net sales at 7%', amountMinor: sumRate(7_000) },
    {
      number: 60,
      label: 'Reverse charge in Germany',
      amountMinor: sumCategories('domestic_reverse_charge'),
    },
    {
      number: 21,
      label: 'EU reverse-charge services',
      amountMinor: sumCategories('reverse_charge'),
    },
    {
      number: 45,
      label: 'Sales outside the scope',
      amountMinor: sumCategories('outside_scope', 'non_eu_reverse_charge'),
    },
    { number: 66, label: 'Input VAT', amountMinor: vatReturn.inputVatMinor },
    { number: 83, label: 'Payable or refund', amountMinor: vatReturn.payableMinor },
  ];
}

function listBritishBoxes(vatReturn: VatReturn): ReturnBox[] {
  return [
    { number: 1, label: 'VAT due on sales', amountMinor: vatReturn.outputVatMinor },
    { number: 3, label: 'Total VAT due', amountMinor: vatReturn.outputVatMinor },
    { number: 4, label: 'VAT reclaimed on purchases', amountMinor: vatReturn.inputVatMinor },
    { number: 5, label: 'Net VAT to pay or reclaim', amountMinor: vatReturn.payableMinor },
    {
      number: 6,
      label: 'Sales without VAT',
      // The exempt treatment marks sales made before registration, which no return covers.
      amountMinor: sumNetSales(vatReturn, (line) => line.category !== 'exempt'),
    },
    { number: 7, label: 'Purchases without VAT', amountMinor: vatReturn.purchasesMinor },
  ];
}

/** Returns no boxes where the form is not known, or is filed in another currency. */
export function listReturnBoxes(vatReturn: VatReturn, jurisdiction: Jurisdiction): ReturnBox[] {
  const country = findTaxPreset(jurisdiction)?.country;
  if (country === 'DE') return listGermanBoxes(vatReturn);
  return country === 'GB' ? listBritishBoxes(vatReturn) : [];
}
