import { ne, or } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createJsonColumn } from './columns';

import type { TaxPayment } from '@/domain/records/tax-payment';
import type { TaxRates, TaxSettings } from '@/domain/records/tax-settings';

export const taxSettings = sqliteTable('tax_settings', {
  id: text().primaryKey(),
  legalForm: text().$type<TaxSettings['legalForm']>().notNull(),
  rates: createJsonColumn<TaxRates>().notNull(),
  hasEditedRates: integer({ mode: 'boolean' }).notNull(),
  openingProfitMinor: integer(),
  openingVatMinor: integer().notNull().default(0),
  isSettled: integer({ mode: 'boolean' }).notNull(),
});

export const HAS_OPENING_AMOUNT = or(
  ne(taxSettings.openingProfitMinor, 0),
  ne(taxSettings.openingVatMinor, 0),
);

export const taxPayments = sqliteTable('tax_payments', {
  id: text().primaryKey(),
  kind: text().$type<TaxPayment['kind']>().notNull(),
  taxYear: integer().notNull(),
  date: text().notNull(),
  amountMinor: integer().notNull(),
  createdAt: integer().notNull(),
});
