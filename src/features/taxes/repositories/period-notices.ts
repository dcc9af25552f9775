import { getTaxYear, getTaxYearRange, type DateRange, type IsoDate } from '@/domain/dates';
import { getPeriod, type Period } from '@/domain/periods';
import { hasOpeningAmount, isOpeningProfitMissing } from '@/domain/tax/opening-amounts';
import { CALENDAR_YEAR_START } from '@/domain/tax/tax-years';

import { findFirstLedgerDate } from './ledger-totals';
import { listTaxPayments } from './tax-payments';
import { loadTaxContext } from './tax-settings';

import type { Database } from '@/storage/database';

/** Returns the date of the first record, if `range` begins earlier, in books that were kept elsewhere. */
export async function findSwitchDate(db: Database, range: DateRange): Promise<IsoDate | null> {
  const firstDate = await findFirstLedgerDate(db);
  if (firstDate === null || firstDate <= range.startDate) return null;
  const { profile, getSettings } = await loadTaxContext(db);
  const taxYear = getTaxYear(firstDate, profile.taxYearStart);
  const settings = getSettings(taxYear);
  const yearRange = getTaxYearRange(taxYear, profile.taxYearStart);
  const hasEarlierBooks =
    hasOpeningAmount(settings) || isOpeningProfitMissing({ settings, yearRange }, firstDate);
  return hasEarlierBooks ? firstDate : null;
}

export type FiledPeriod = { kind: 'tax_year'; taxYear: number } | { kind: 'vat'; period: Period };

/**
 * Returns the period around `date` whose return has probably been filed: a settled tax year, or a
 * VAT period after whose end VAT was paid or refunded.
 */
export async function findFiledPeriod(db: Database, date: IsoDate): Promise<FiledPeriod | null> {
  const { profile, getSettings } = await loadTaxContext(db);
  const taxYear = getTaxYear(date, profile.taxYearStart);
  if (getSettings(taxYear).isSettled) return { kind: 'tax_year', taxYear };

  const period = getPeriod(profile.vatPeriod, date, CALENDAR_YEAR_START);
  const taxPayments = await listTaxPayments(db, [taxYear]);
  const isPaid = taxPayments.some(
    (payment) => payment.kind === 'sales' && payment.date > period.endDate,
  );
  return isPaid ? { kind: 'vat', period } : null;
}
