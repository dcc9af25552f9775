import { Banner } from '@/components/banner';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { getReserveSummary } from '../repositories/reserve';

import type { TaxKind } from '@/domain/records/tax-payment';
import type { ReactNode } from 'react';

interface UnpaidYearSuggestionProps {
  kind: TaxKind;
  taxYear: number;
  onAccept(taxYear: number): void;
}

/** Offers to book a payment to the latest year before `taxYear` that still owes this tax. */
export function UnpaidYearSuggestion({
  kind,
  taxYear,
  onAccept,
}: UnpaidYearSuggestionProps): ReactNode {
  const today = useToday();
  const { taxYearStart } = useProfile();
  const { formatMoney } = useFormatter();
  const { data: summary } = useLiveQuery(['reserveSummary', today], (db) =>
    getReserveSummary(db, today),
  );
  const unpaidYear = summary?.unpaidYears.find(
    (year) => year.taxYear < taxYear && year.liabilities[kind].outstandingMinor > 0,
  );
  if (unpaidYear === undefined) return null;

  const yearLabel = formatTaxYear(unpaidYear.taxYear, taxYearStart);
  return (
    <Banner
      tone="warning"
      message={`${formatMoney(unpaidYear.liabilities[kind].outstandingMinor)} of this tax is still unpaid for ${yearLabel}.`}
      action={{
        label: `This payment is for ${yearLabel}`,
        onPress: () => onAccept(unpaidYear.taxYear),
      }}
    />
  );
}
