import { between } from 'drizzle-orm';

import { RuleError } from '@/domain/errors';
import { findRecord } from '@/storage/records';
import { homeOfficeDays } from '@/storage/schema/books';

import type { DateRange, IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export async function listHomeOfficeDates(db: Database, range: DateRange): Promise<IsoDate[]> {
  const days = await db
    .select()
    .from(homeOfficeDays)
    .where(between(homeOfficeDays.id, range.startDate, range.endDate))
    .orderBy(homeOfficeDays.id);
  return days.map(({ id }) => id);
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
