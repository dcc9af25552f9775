import { getTaxYear } from '@/domain/dates';
import { updateProfile } from '@/features/settings/repositories/profile';
import { findRecord, getProfile } from '@/storage/records';

import type { Profile } from '@/domain/records/profile';
import type { Transaction } from '@/storage/transaction';

export type TaxCalendar = Pick<Profile, 'taxYearStart' | 'vatBasis' | 'vatPeriod'>;

/**
 * A new start can put today in a tax year with another number. If that year has no settings of
 * its own, it takes the current ones, so that edited rates stay in force.
 */
export async function saveTaxCalendar(tx: Transaction, calendar: TaxCalendar): Promise<void> {
  const previousYear = getTaxYear(tx.today, (await getProfile(tx.db)).taxYearStart);
  const year = getTaxYear(tx.today, calendar.taxYearStart);
  await updateProfile(tx, calendar);

  const settings = await findRecord(tx.db, 'taxSettings', String(previousYear));
  if (settings === null || (await findRecord(tx.db, 'taxSettings', String(year)))) return;
  await tx.saveRecords('taxSettings', [
    { ...settings, id: String(year), rates: { ...settings.rates, year } },
    { ...settings, openingProfitMinor: null, openingVatMinor: 0 },
  ]);
}
