import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/**
 * One row per e-mail that was or may have been sent. It holds no address or text, and it outlives
 * the deletion of the account's data, which would otherwise reset the daily limit.
 */
export const deliveries = pgTable(
  'email_deliveries',
  {
    accountId: text().notNull(),
    /** The SHA-256 hash of the idempotency key and the recipient. */
    id: text().notNull(),
    state: text({ enum: ['sending', 'accepted', 'unconfirmed'] }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);
export type Delivery = typeof deliveries.$inferSelect;
