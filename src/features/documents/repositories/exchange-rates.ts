import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { documents } from '@/storage/schema/documents';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';

export interface StoredExchangeRate {
  rate: string;
  /** The issue date of the document that used the rate. */
  asOf: IsoDate;
}

/** Returns the rate of the most recently finalised invoice or estimate in `currency`. */
export async function findLastExchangeRate(
  db: Database,
  currency: string,
  homeCurrency: string,
): Promise<StoredExchangeRate | null> {
  if (currency === homeCurrency) return null;
  const row = await db
    .select({ rate: documents.exchangeRate, asOf: documents.issueDate })
    .from(documents)
    .where(
      and(
        eq(documents.currency, currency),
        isNotNull(documents.exchangeRate),
        // Reminders and cancellations repeat the rate of an older invoice.
        sql`${documents.type} in ('invoice', 'estimate')`,
        sql`json_extract(${documents.snapshot}, '$.homeCurrency') = ${homeCurrency}`,
      ),
    )
    .orderBy(desc(documents.finalisedAt))
    .limit(1)
    .get();
  return row?.rate ? { rate: row.rate, asOf: row.asOf } : null;
}
