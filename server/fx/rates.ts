import { and, desc, eq, gte, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { computeCrossRate } from './cross-rate';
import { referenceRates, type ReferenceRate } from './tables';
import { HttpError } from '../http/errors';

import type { Database } from '../database/connection';
import type { CurrencyPair, DatedRate } from '@/protocol/fx';

/** A currency without a rate this close to the newest loaded date is no longer published. */
const MAX_GAP_DAYS = 30;

/** Inserts or replaces `rates` in one statement. Each currency and date may occur only once. */
export async function saveReferenceRates(db: Database, rates: ReferenceRate[]): Promise<void> {
  const dates = new Set(rates.map((rate) => rate.date));
  const rows = [
    ...rates.filter((rate) => rate.currency !== 'EUR'),
    ...[...dates].map((date) => ({ currency: 'EUR', date, unitsPerEuro: '1' })),
  ];
  await db.execute(sql`
    insert into ${referenceRates} (currency, date, units_per_euro)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as loaded (currency text, date date, "unitsPerEuro" numeric)
    on conflict (currency, date) do update set units_per_euro = excluded.units_per_euro
      where ${referenceRates.unitsPerEuro} <> excluded.units_per_euro`);
}

/** Returns the rate of the latest date on which both currencies have one. */
export async function getExchangeRate(db: Database, pair: CurrencyPair): Promise<DatedRate> {
  const base = alias(referenceRates, 'base');
  const quote = alias(referenceRates, 'quote');
  const newestDate = db
    .select({ date: max(referenceRates.date) })
    .from(referenceRates)
    .where(eq(referenceRates.currency, 'EUR'));
  const [row] = await db
    .select()
    .from(base)
    .innerJoin(quote, and(eq(quote.currency, pair.quote), eq(quote.date, base.date)))
    .where(
      and(
        eq(base.currency, pair.base),
        gte(base.date, sql`${newestDate} - ${MAX_GAP_DAYS}::integer`),
      ),
    )
    .orderBy(desc(base.date))
    .limit(1);
  if (!row) {
    throw new HttpError('unknown_currency', `No rate is loaded for ${pair.base} to ${pair.quote}`);
  }
  return {
    rate: computeCrossRate(row.base.unitsPerEuro, row.quote.unitsPerEuro),
    asOf: row.base.date,
  };
}
