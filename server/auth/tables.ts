import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const sessions = pgTable(
  'sessions',
  {
    /** The hash of the prefix that all refresh tokens of this session share. */
    id: text().primaryKey(),
    accountId: text().notNull(),
    installationId: text().notNull(),
    email: text().notNull(),
    /** The account's epoch at sign-in. */
    epoch: bigint({ mode: 'number' }).notNull(),
    sessionTokenHash: text().notNull().unique('sessions_session_token'),
    sessionTokenExpiresAt: timestamp({ withTimezone: true }).notNull(),
    refreshTokenHash: text().notNull(),
    refreshTokenExpiresAt: timestamp({ withTimezone: true }).notNull(),
    /** The previous refresh token, while it may still be retried once. */
    retryTokenHash: text(),
  },
  (table) => [index('sessions_by_installation').on(table.accountId, table.installationId)],
);
