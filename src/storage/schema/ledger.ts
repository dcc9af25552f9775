import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LedgerAccount, LedgerCategory, LedgerSourceKind } from '@/domain/tax/ledger';

// These tables are derived from documents, payments and expenses, and are never synced.

const ledgerColumns = {
  account: text().$type<LedgerAccount>().notNull(),
  date: text().notNull(),
  category: text().$type<LedgerCategory>().notNull(),
  vatRateE3: integer().notNull(),
  netMinor: integer().notNull(),
  taxableMinor: integer().notNull(),
  vatMinor: integer().notNull(),
};

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    ...ledgerColumns,
    sourceKind: text().$type<LedgerSourceKind>().notNull(),
    sourceId: text().notNull(),
    groupId: text().notNull(),
  },
  (table) => [
    index('ledger_entries_by_date').on(table.account, table.date, table.sourceId, table.vatRateE3),
    index('ledger_entries_by_group').on(table.groupId),
  ],
);

/**
 * The sums of `ledger_entries` per day and per calendar month, which triggers maintain. A month's
 * `date` is its first day.
 */
export const ledgerTotals = sqliteTable(
  'ledger_totals',
  {
    granularity: text().$type<'day' | 'month'>().notNull(),
    ...ledgerColumns,
    entryCount: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.granularity, table.date, table.account, table.category, table.vatRateE3],
    }),
  ],
);
