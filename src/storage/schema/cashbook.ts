import { sql } from 'drizzle-orm';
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

/** The net change and closing balance of each day that has movements. */
export const cashDays = sqliteTable(
  'cash_days',
  {
    date: text().primaryKey(),
    changeMinor: integer().notNull(),
    balanceMinor: integer().notNull(),
  },
  (table) => [
    index('cash_days_negative')
      .on(table.date)
      .where(sql`balance_minor < 0`),
  ],
);
