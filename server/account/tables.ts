import { bigint, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

/** Every write to an account's data locks this row until commit. */
export const accounts = pgTable('accounts', {
  /** The `sub` claim of the Google ID token. */
  id: text().primaryKey(),
  epoch: bigint({ mode: 'number' }).notNull().default(1),
  historyId: uuid().notNull().defaultRandom(),
  /** The highest record version. A sequence would hand out versions that commit out of order. */
  lastVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** The highest protocol version that has written a record. */
  protocolVersion: integer().notNull().default(1),
  /** The size of all records and files. */
  storedBytes: bigint({ mode: 'number' }).notNull().default(0),
});
export type AccountRow = typeof accounts.$inferSelect;

export const numberSeries = pgTable(
  'number_series',
  {
    accountId: text().notNull(),
    letter: text().notNull(),
    /** Null once its installation has taken over another series. */
    installationId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.letter] }),
    unique('number_series_installation').on(table.accountId, table.installationId),
  ],
);
