import { sql } from 'drizzle-orm';

import { getPeriod, type Period } from '@/domain/periods';
import { getProfile } from '@/storage/records';
import { homeOfficeDays, trips } from '@/storage/schema/books';
import { cashDays } from '@/storage/schema/cashbook';
import { ledgerEntries } from '@/storage/schema/ledger';
import { taxPayments } from '@/storage/schema/taxes';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';

const DATE_COLUMNS = [
  ledgerEntries.date,
  cashDays.date,
  trips.date,
  homeOfficeDays.id,
  taxPayments.date,
];

/** Returns a range of whole tax years that contains `today` and every exportable record. */
export async function getFullPeriod(db: Database, today: IsoDate): Promise<Period> {
  let firstDate = today;
  let lastDate = today;
  for (const column of DATE_COLUMNS) {
    const row = await db
      .select({
        minDate: sql<IsoDate | null>`min(${column})`,
        maxDate: sql<IsoDate | null>`max(${column})`,
      })
      .from(column.table)
      .get();
    if (row?.minDate && row.minDate < firstDate) firstDate = row.minDate;
    if (row?.maxDate && row.maxDate > lastDate) lastDate = row.maxDate;
  }

  const { taxYearStart } = await getProfile(db);
  return {
    unit: 'custom',
    startDate: getPeriod('year', firstDate, taxYearStart).startDate,
    endDate: getPeriod('year', lastDate, taxYearStart).endDate,
  };
}
