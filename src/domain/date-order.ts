import type { Formatter } from './formatter';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
/** How a locale orders a date such as 03/04/2027. */
export type DateOrder = (typeof DATE_ORDERS)[number];

export function getDateOrder(formatter: Formatter): DateOrder {
  const text = formatter.formatDate('2000-11-22', { day: 'numeric', month: 'numeric' });
  return /11.*22/.test(text) ? 'month_first' : 'day_first';
}
