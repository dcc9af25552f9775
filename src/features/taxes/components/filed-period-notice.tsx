import { Banner } from '@/components/banner';
import { getTaxLabel } from '@/domain/countries';
import { formatPeriod } from '@/domain/periods';
import { CALENDAR_YEAR_START, formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { findFiledPeriod } from '../repositories/period-notices';

import type { IsoDate } from '@/domain/dates';
import type { ReactNode } from 'react';

interface FiledPeriodNoticeProps {
  /** The date of the record that is being entered. */
  date: IsoDate;
  affectsVat: boolean;
}

/** Warns that a backdated record changes a return. It renders nothing for an open period. */
export function FiledPeriodNotice({ date, affectsVat }: FiledPeriodNoticeProps): ReactNode {
  const { address, taxYearStart } = useProfile();
  const formatter = useFormatter();
  const today = useToday();
  const { data: filed } = useLiveQuery(['filedPeriod', date], (db) => findFiledPeriod(db, date), {
    enabled: date < today,
  });
  if (!filed || (filed.kind === 'vat' && !affectsVat)) return null;

  const title =
    filed.kind === 'vat'
      ? `This changes your ${getTaxLabel(address.country, 'middle')} return for ${formatPeriod(filed.period, CALENDAR_YEAR_START, formatter)}`
      : `You marked ${formatTaxYear(filed.taxYear, taxYearStart)} as settled`;
  return (
    <Banner
      tone="warning"
      title={title}
      message="Check the date. If it is right, you may need to correct a return that you have filed."
    />
  );
}
