import { getTaxLabel } from '@/domain/countries';

import type { Formatter } from '@/domain/formatter';
import type { TaxKind } from '@/domain/records/tax-payment';
import type { Levy } from '@/domain/tax/income-tax';
import type { CostCategory, SalesCategory } from '@/domain/tax/ledger';
import type { SalesLine } from '@/domain/tax/vat-return';

export const COST_LABELS: Record<CostCategory, string> = {
  material: 'Material',
  travel: 'Travel',
  office: 'Office',
  software: 'Software',
  other: 'Other',
  bank_fee: 'Bank fees',
};

export const LEVY_LABELS: Record<Levy['kind'], string> = {
  solidarity: 'Solidarity surcharge',
  class4: 'Class 4 National Insurance',
  selfEmployment: 'Self-employment tax',
};

const UNTAXED_SALES_LABELS: Record<Exclude<SalesCategory, 'standard'>, string> = {
  exempt: 'Exempt sales',
  reverse_charge: 'Reverse charge, EU',
  domestic_reverse_charge: 'Reverse charge, domestic',
  non_eu_reverse_charge: 'Reverse charge, outside the EU',
  outside_scope: 'Outside the scope',
};

export function getSalesLabel({ category, vatRateE3 }: SalesLine, formatter: Formatter): string {
  return category === 'standard'
    ? `Sales at ${formatter.formatPercent(vatRateE3)}`
    : UNTAXED_SALES_LABELS[category];
}

export function getTaxKindLabel(kind: TaxKind, country: string): string {
  if (kind === 'sales') return getTaxLabel(country);
  return kind === 'income' ? 'Income tax' : 'Corporate tax';
}
