import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CashMovement } from '@/domain/cash/movements';

// The cashbook projection derives both tables. They are never synced.

export const cashMovements = sqliteTable(
  'cash_movements',
  {
    sourceEntity: text().$type<CashMovement['sourceEntity']>().notNull(),
    sourceId: text().notNull(),
    invoiceId: text(),
    date: text().notNull(),
    direction: text().$type<CashMovement['direction']>().notNull(),
    changeMinor: integer().notNull(),
    description: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceEntity, table.sourceId] }),
    index('cash_movements_by_date').on(
      table.date,
      table.direction,
      table.createdAt,
      table.sourceId,
      table.changeMinor,
    ),
  ],
);

/** The net change of each day that has movements, so that a balance sums days and not rows. */
export const cashDays = sqliteTable('cash_days', {
  date: text().primaryKey(),
  changeMinor: integer().notNull(),
});
