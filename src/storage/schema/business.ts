import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createJsonColumn, partyColumns } from './columns';

import type { Language, TaxTreatment } from '@/domain/records/fields';
import type { DocumentStyle, NumberStart, Profile } from '@/domain/records/profile';

export const profiles = sqliteTable('profiles', {
  id: text().$type<Profile['id']>().primaryKey(),
  ...partyColumns,
  printsTaxId: integer({ mode: 'boolean' }).notNull(),
  accountHolder: text().notNull(),
  iban: text().notNull(),
  bic: text().notNull(),
  paymentDetails: text().notNull(),
  currency: text().notNull(),
  language: text().$type<Language>().notNull(),
  taxMode: text().$type<Profile['taxMode']>().notNull(),
  defaultVatRateE3: integer().notNull(),
  exemptionNote: text().notNull(),
  vatBasis: text().$type<Profile['vatBasis']>().notNull(),
  vatPeriod: text().$type<Profile['vatPeriod']>().notNull(),
  taxYearStart: text().notNull(),
  paymentTermDays: integer().notNull(),
  numberPattern: text().notNull(),
  numberStarts: createJsonColumn<NumberStart[]>().notNull(),
  documentStyle: createJsonColumn<DocumentStyle>().notNull(),
});

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    ...partyColumns,
    language: text().$type<Language>(),
    currency: text(),
    paymentTermDays: integer(),
    taxTreatment: text().$type<TaxTreatment>(),
    createdAt: integer().notNull(),
    archivedAt: integer(),
    /** Derived. It starts with the name, so it is also the sort key. */
    searchText: text().notNull(),
  },
  (table) => [index('clients_by_name').on(table.searchText, table.id)],
);

export const catalogItems = sqliteTable(
  'catalog_items',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    unit: text().notNull(),
    unitPriceE4: integer().notNull(),
    vatRateE3: integer().notNull(),
    /** Derived from the name, and also the sort key. */
    searchText: text().notNull(),
  },
  (table) => [index('catalog_items_by_name').on(table.searchText, table.id)],
);
