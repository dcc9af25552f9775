import { between } from 'drizzle-orm';

import { getMonthsRange, type IsoDate } from '@/domain/dates';
import { RuleError } from '@/domain/errors';
import { splitByTaxYear } from '@/domain/tax/tax-years';
import { getYearDeductions, type Deductions } from '@/features/taxes/repositories/deductions';
import { findRecord, getProfile } from '@/storage/records';
import { homeOfficeDays } from '@/storage/schema/books';

import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export type HomeOfficeYear = Deductions & { taxYear: number };

export interface HomeOfficeMonth {
  markedDates: IsoDate[];
  /** The tax years that the month lies in: two when a tax year starts in mid-month. */
  years: HomeOfficeYear[];
}

export async function getHomeOfficeMonth(
  db: Database,
  monthStart: IsoDate,
): Promise<HomeOfficeMonth> {
  const range = getMonthsRange(monthStart, 1);
  const days = await db
    .select()
    .from(homeOfficeDays)
    .where(between(homeOfficeDays.id, range.startDate, range.endDate))
    .orderBy(homeOfficeDays.id);

  const { taxYearStart } = await getProfile(db);
  const years: HomeOfficeYear[] = [];
  for (const { taxYear } of splitByTaxYear(range, taxYearStart)) {
    years.push({ ...(await getYearDeductions(db, taxYear)), taxYear });
  }
  return { markedDates: days.map(({ id }) => id), years };
}

/** Marks `date` as worked from home, or clears its mark. A future date cannot be marked. */
export async function toggleHomeOfficeDay(tx: Transaction, date: IsoDate): Promise<void> {
  const storedDay = await findRecord(tx.db, 'homeOfficeDay', date);
  if (storedDay !== null) return tx.deleteRecord('homeOfficeDay', date);
  if (date > tx.today) {
    throw new RuleError('home_office_day_in_future', 'You can only mark today and earlier days.');
  }
  return tx.saveRecord('homeOfficeDay', { id: date });
}
