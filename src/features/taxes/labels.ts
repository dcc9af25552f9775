import { getCountry, getTaxLabel } from '@/domain/countries';

import type { IsoDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { Profile } from '@/domain/records/profile';
import type { TaxKind } from '@/domain/records/tax-payment';
import type { Levy } from '@/domain/tax/income-tax';
import type { LedgerCategory } from '@/domain/tax/ledger';
import type { SalesLine, VatReturn } from '@/domain/tax/vat-return';

export const CATEGORY_LABELS: Record<LedgerCategory, string> = {
  material: 'Material',
  travel: 'Travel',
  office: 'Office',
  software: 'Software',
  other: 'Other',
  bank_fee: 'Bank fees',
  standard: 'Sales',
  exempt: 'Exempt sales',
  reverse_charge: 'Reverse charge, EU',
  domestic_reverse_charge: 'Reverse charge, domestic',
  non_eu_reverse_charge: 'Reverse charge, outside the EU',
  outside_scope: 'Outside the scope',
};

export const LEVY_LABELS: Record<Levy['kind'], string> = {
  solidarity: 'Solidarity surcharge',
  class4: 'Class 4 National Insurance',
  selfEmployment: 'Self-employment tax',
  localTax: 'State and local income tax',
};

export function getSalesLabel({ category, vatRateE3 }: SalesLine, formatter: Formatter): string {
  return category === 'standard'
    ? `${CATEGORY_LABELS.standard} at ${formatter.formatPercent(vatRateE3)}`
    : CATEGORY_LABELS[category];
}

export function getTaxKindLabel(kind: TaxKind, country: string): string {
  if (kind === 'sales') return getTaxLabel(country);
  return kind === 'income' ? 'Income tax' : 'Corporate tax';
}

export function getProfitLabel(profitMinor: number): string {
  return profitMinor < 0 ? 'Loss' : 'Profit';
}

export function getRevenueHint({ taxMode, address }: Profile): string {
  if (taxMode === 'exempt') return 'What clients paid you';
  return `What clients paid you, without ${getTaxLabel(address.country, 'middle')}`;
}

/** `input` is null where purchase tax cannot be reclaimed and none was recorded. */
export function getVatLabels(
  { payableMinor, inputVatMinor }: VatReturn,
  country: string,
): { output: string; input: string | null; payable: string } {
  const payable = `${getTaxLabel(country)} ${payableMinor < 0 ? 'refund' : 'payable'}`;
  return getCountry(country).isPurchaseTaxReclaimable
    ? { output: 'Output VAT', input: 'Input VAT', payable }
    : { output: 'Tax on sales', input: inputVatMinor === 0 ? null : 'Tax reclaimed', payable };
}

export function describeSwitchDate(switchDate: IsoDate, { formatDate }: Formatter): string {
  return `These records begin on ${formatDate(switchDate)}. Earlier sales and expenses are not included.`;
}
