import { customType, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const mediaFiles = pgTable(
  'media_files',
  {
    accountId: text().notNull(),
    /** The SHA-256 hash of `content`. */
    id: text().notNull(),
    mimeType: text().notNull(),
    byteLength: integer().notNull(),
    /** When garbage collection first found no record that refers to the file. */
    unreferencedAt: timestamp({ withTimezone: true }),
    content: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);
