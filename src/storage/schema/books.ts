import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CashEntry } from '@/domain/records/cash-entry';
import type { ExpenseCategory } from '@/domain/records/expense';
import type { DistanceUnit, PaymentMethod } from '@/domain/records/fields';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    vendor: text().notNull(),
    category: text().$type<ExpenseCategory>().notNull(),
    isVatReclaimable: integer({ mode: 'boolean' }).notNull(),
    netMinor: integer().notNull(),
    vatMinor: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    receiptFileId: text(),
    createdAt: integer().notNull(),
  },
  // The trailing columns let monthly totals read the index alone.
  (table) => [
    index('expenses_by_date').on(
      table.date,
      table.createdAt,
      table.id,
      table.netMinor,
      table.vatMinor,
    ),
  ],
);

export const cashEntries = sqliteTable('cash_entries', {
  id: text().primaryKey(),
  date: text().notNull(),
  direction: text().$type<CashEntry['direction']>().notNull(),
  amountMinor: integer().notNull(),
  description: text().notNull(),
  createdAt: integer().notNull(),
});

export const trips = sqliteTable(
  'trips',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    start: text().notNull(),
    destination: text().notNull(),
    purpose: text().notNull(),
    vehicle: text().notNull(),
    odometerStart: integer(),
    odometerEnd: integer(),
    distanceE3: integer().notNull(),
    distanceUnit: text().$type<DistanceUnit>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('trips_by_date').on(table.date, table.createdAt, table.id)],
);

export const homeOfficeDays = sqliteTable('home_office_days', { id: text().primaryKey() });
