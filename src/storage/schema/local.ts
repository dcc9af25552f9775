import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName } from '@/protocol/entities';

// These tables describe this installation and are never synced.

/** One row per record ever written. A row with `deleted` set is the record's tombstone. */
export const syncStates = sqliteTable(
  'sync_states',
  {
    entity: text().$type<EntityName>().notNull(),
    recordId: text().notNull(),
    updatedAt: integer().notNull(),
    installationId: text().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    dirty: integer({ mode: 'boolean' }).notNull(),
    /** 0 until the server has accepted the record. */
    remoteVersion: integer().notNull(),
    /** The server's reason for refusing this revision. The next write clears it. */
    rejection: text(),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.recordId] }),
    index('sync_states_dirty')
      .on(table.updatedAt)
      .where(sql`dirty = 1`),
  ],
);

export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/** The files that this phone holds in its file store. */
export const storedFiles = sqliteTable(
  'stored_files',
  {
    id: text().primaryKey(),
    mimeType: text().notNull(),
    byteLength: integer().notNull(),
    uploadState: text().$type<'pending' | 'uploaded' | 'rejected'>().notNull(),
    savedAt: integer().notNull(),
  },
  (table) => [index('stored_files_by_upload_state').on(table.uploadState)],
);

/** Derived: the file that each record refers to. */
export const fileReferences = sqliteTable(
  'file_references',
  {
    entity: text().$type<EntityName>().notNull(),
    recordId: text().notNull(),
    fileId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.recordId] }),
    index('file_references_by_file').on(table.fileId),
  ],
);
