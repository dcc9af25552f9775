import type { LedgerFilter } from './repositories/ledger-entries';
import type { DateRange } from '@/domain/dates';
import type { LedgerAmounts } from '@/domain/tax/ledger';
import type { Href } from 'expo-router';

/** The records behind one figure, and which of their amounts it sums. */
export interface RecordsQuery extends LedgerFilter {
  title: string;
  amount: keyof LedgerAmounts;
}

export function getRecordsHref(
  { startDate, endDate }: DateRange,
  query: Omit<RecordsQuery, keyof DateRange>,
): Href {
  return { pathname: '/taxes/records', params: { ...query, startDate, endDate } };
}

export function getDeductionHref(
  { startDate, endDate }: DateRange,
  kind: 'trips' | 'home-office',
): Href {
  return { pathname: `/taxes/${kind}`, params: { startDate, endDate } };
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
