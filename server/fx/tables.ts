import { date, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Shared by all accounts. Each date also has a row for EUR, so that every pair is a cross rate. */
export const referenceRates = pgTable(
  'reference_rates',
  {
    currency: text().notNull(),
    date: date().notNull(),
    unitsPerEuro: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);
export type ReferenceRate = typeof referenceRates.$inferSelect;
