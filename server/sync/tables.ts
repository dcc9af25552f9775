import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import type { EntityName } from '@/protocol/entities';

/** The winning revision of each record. */
export const records = pgTable(
  'records',
  {
    accountId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    recordId: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    installationId: text().notNull(),
    isFinalised: boolean().notNull(),
    fileId: text(),
    byteLength: integer().notNull(),
    /** Null for a tombstone. */
    data: jsonb().$type<object>(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.recordId, table.entity] }),
    uniqueIndex('records_by_version').on(table.accountId, table.version),
    index('records_by_file')
      .on(table.accountId, table.fileId)
      .where(sql`file_id is not null`),
  ],
);
