import { sumBy } from '../decimal';
import { expenseCategorySchema, type Expense } from '../records/expense';

import type { IsoDate } from '../dates';
import type { Payment } from '../records/payment';
import type { Profile } from '../records/profile';

/**
 * Sales are booked twice: under `paid` as money arrives, and under `invoiced` as documents are
 * issued. Revenue always reads `paid`. VAT reads the account that the profile's basis names.
 */
export type LedgerAccount = Profile['vatBasis'] | 'expense';

/** The tax treatments, with plain `reverse_charge` kept for a client in another EU country. */
export const SALES_CATEGORIES = [
  'standard',
  'reverse_charge',
  'domestic_reverse_charge',
  'non_eu_reverse_charge',
  'outside_scope',
  'exempt',
] as const;
export type SalesCategory = (typeof SALES_CATEGORIES)[number];

export const COST_CATEGORIES = [...expenseCategorySchema.options, 'bank_fee'] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

export type LedgerCategory = SalesCategory | CostCategory;

export type LedgerSourceKind = Payment['kind'] | 'invoice' | 'cancellation' | 'expense';

/** Amounts in the home currency. */
export interface LedgerAmounts {
  /** The revenue or the cost. */
  netMinor: number;
  /** The net that a VAT return reports. It excludes exchange gains and losses. */
  taxableMinor: number;
  vatMinor: number;
}

export interface LedgerTotal extends LedgerAmounts {
  account: LedgerAccount;
  category: LedgerCategory;
  /** 0 on the expense account. */
  vatRateE3: number;
}

/** What one record books to one account at one VAT rate. */
export interface LedgerEntry extends LedgerTotal {
  sourceKind: LedgerSourceKind;
  /** The id of the payment, document or expense. */
  sourceId: string;
  /** The id of the invoice or expense whose entries are rebuilt together. */
  groupId: string;
  date: IsoDate;
}

export function createExpenseEntry(expense: Expense): LedgerEntry {
  return {
    account: 'expense',
    sourceKind: 'expense',
    sourceId: expense.id,
    groupId: expense.id,
    date: expense.date,
    category: expense.category,
    vatRateE3: 0,
    netMinor: expense.netMinor,
    taxableMinor: expense.isVatReclaimable ? expense.netMinor : 0,
    vatMinor: expense.vatMinor,
  };
}

/** The entries behind one figure, and which of their amounts it sums. */
export interface LedgerSelection {
  account: LedgerAccount;
  amount: keyof LedgerAmounts;
  categories?: LedgerCategory[];
  vatRateE3?: number;
}

export function sumSelection(totals: readonly LedgerTotal[], selection: LedgerSelection): number {
  const { account, amount, categories, vatRateE3 } = selection;
  const selectedTotals = totals.filter(
    (total) =>
      total.account === account &&
      (categories === undefined || categories.includes(total.category)) &&
      (vatRateE3 === undefined || total.vatRateE3 === vatRateE3),
  );
  return sumBy(selectedTotals, (total) => total[amount]);
}

export function sumAccount(
  totals: readonly LedgerTotal[],
  account: LedgerAccount,
  amount: keyof LedgerAmounts,
): number {
  return sumSelection(totals, { account, amount });
}
