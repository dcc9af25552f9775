import { CATEGORY_LABELS } from './labels';

import type { DateRange } from '@/domain/dates';
import type { CostCategory, LedgerSelection } from '@/domain/tax/ledger';
import type { Href } from 'expo-router';

export function getRecordsHref(
  { startDate, endDate }: DateRange,
  selection: LedgerSelection & { title: string },
): Href {
  return {
    pathname: '/taxes/records',
    params: { ...selection, categories: selection.categories?.join(','), startDate, endDate },
  };
}

export function getRevenueHref(range: DateRange): Href {
  return getRecordsHref(range, { title: 'Revenue', account: 'paid', amount: 'netMinor' });
}

export function getExpensesHref(range: DateRange, category?: CostCategory): Href {
  return getRecordsHref(range, {
    title: category ? CATEGORY_LABELS[category] : 'Expenses',
    account: 'expense',
    amount: 'netMinor',
    categories: category && [category],
  });
}

export function getDeductionHref(
  { startDate, endDate }: DateRange,
  kind: 'trips' | 'home-office',
): Href {
  return { pathname: '/taxes/deductions', params: { kind, startDate, endDate } };
}

export function getReserveHref(year: number): Href {
  return { pathname: '/taxes/reserve', params: { year } };
}

export function getTaxPaymentsHref(year: number): Href {
  return { pathname: '/taxes/payments', params: { year } };
}

export function getRateEditorHref(year: number): Href {
  return { pathname: '/edit-tax-rates', params: { year } };
}
