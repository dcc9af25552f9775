import { desc } from 'drizzle-orm';

import { selectPage, type Cursor, type Page } from '@/storage/paging';
import { findRecord } from '@/storage/records';
import { trips } from '@/storage/schema/books';
import { isInRange } from '@/storage/sql-helpers';

import type { DateRange } from '@/domain/dates';
import type { Trip } from '@/domain/records/trip';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

const SORT_COLUMNS = [trips.date, trips.createdAt, trips.id];

export type TripInput = Omit<Trip, 'createdAt'>;

export async function saveTrip(tx: Transaction, input: TripInput): Promise<void> {
  const storedTrip = await findRecord(tx.db, 'trip', input.id);
  await tx.saveRecord('trip', { ...input, createdAt: storedTrip?.createdAt ?? tx.now });
}

/** Returns one page of the trips in `range`, newest first. */
export function listTrips(db: Database, range: DateRange, cursor: Cursor): Promise<Page<Trip>> {
  return selectPage(db.select().from(trips), {
    where: isInRange(trips.date, range),
    sortColumns: SORT_COLUMNS,
    direction: 'desc',
    getSortKey: ({ date, createdAt, id }) => [date, createdAt, id],
    cursor,
  });
}

export async function findLatestTrip(db: Database): Promise<Trip | null> {
  const trip = await db
    .select()
    .from(trips)
    .orderBy(...SORT_COLUMNS.map(desc))
    .limit(1)
    .get();
  return trip ?? null;
}
