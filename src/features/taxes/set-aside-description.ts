import { getTaxLabel } from '@/domain/countries';
import { sumBy } from '@/domain/decimal';
import { taxKindSchema } from '@/domain/records/tax-payment';

import type { ReserveSummary } from './repositories/reserve';
import type { Formatter } from '@/domain/formatter';

/** Returns what the reserve card's headline consists of. */
export function describeSetAside(
  { currentYear, unpaidYears }: ReserveSummary,
  country: string,
  { formatMoney }: Pick<Formatter, 'formatMoney'>,
): string {
  const { liabilities, outstandingMinor } = currentYear;
  if (unpaidYears.length > 0) {
    return `${formatMoney(outstandingMinor)} for this year, plus unpaid tax`;
  }

  const paidMinor = sumBy(Object.values(liabilities), (liability) => liability.paidMinor);
  if (outstandingMinor === 0) {
    return paidMinor > 0
      ? `Covered so far by the ${formatMoney(paidMinor)} you have paid`
      : 'Your tax reserve for earnings so far';
  }

  const labels = {
    income: 'income tax',
    corporate: 'corporate tax',
    sales: getTaxLabel(country, 'middle'),
  };
  const kinds = taxKindSchema.options.filter((kind) => liabilities[kind].outstandingMinor > 0);
  const breakdown = kinds
    .map((kind) =>
      kinds.length === 1
        ? `For ${labels[kind]} so far`
        : `${formatMoney(liabilities[kind].outstandingMinor)} ${labels[kind]}`,
    )
    .join(' + ');
  return paidMinor > 0
    ? `${breakdown}\nAfter the ${formatMoney(paidMinor)} you have paid`
    : breakdown;
}
