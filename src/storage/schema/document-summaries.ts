import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DocumentStatus } from '@/domain/documents/status';
import type { DocumentType } from '@/domain/records/fields';

/** The list in which a document appears. Cancellations are listed with the invoices. */
export type DocumentListType = Exclude<DocumentType, 'cancellation'>;

/** Derived: one narrow row per document, from which every list, status and balance is read. */
export const documentSummaries = sqliteTable(
  'document_summaries',
  {
    id: text().primaryKey(),
    type: text().$type<DocumentType>().notNull(),
    listType: text().$type<DocumentListType>().notNull(),
    status: text().$type<DocumentStatus>().notNull(),
    isSent: integer({ mode: 'boolean' }).notNull(),
    number: text(),
    seriesLetter: text(),
    sequence: integer(),
    clientId: text(),
    /** The frozen name on a finalised document, and the client's current name on a draft. */
    clientName: text(),
    issueDate: text().notNull(),
    issueYear: integer().notNull(),
    dueDate: text(),
    /** When the document was finalised, or when a draft was created. */
    recordedAt: integer().notNull(),
    currency: text().notNull(),
    exchangeRate: text(),
    /** The gross total; on a reminder, the amount that it asks for. */
    totalMinor: integer().notNull(),
    // These five are 0 on anything but a finalised invoice.
    receivedMinor: integer().notNull(),
    writtenOffMinor: integer().notNull(),
    openMinor: integer().notNull(),
    openHomeMinor: integer().notNull(),
    overpaidMinor: integer().notNull(),
    reminderLevel: integer(),
    searchText: text().notNull(),
  },
  (table) => {
    // searchText is in the list indexes so that a search skips rows without reading the table.
    const listColumns = [table.issueDate, table.recordedAt, table.id, table.searchText] as const;
    return [
      index('document_summaries_by_type').on(table.listType, ...listColumns),
      index('document_summaries_by_status').on(table.listType, table.status, ...listColumns),
      index('document_summaries_by_client').on(table.clientId, ...listColumns),
      index('document_summaries_by_recency').on(table.recordedAt),
      index('document_summaries_by_sequence').on(table.type, table.seriesLetter, table.sequence),
      index('document_summaries_by_yearly_sequence').on(
        table.type,
        table.seriesLetter,
        table.issueYear,
        table.sequence,
      ),
      index('document_summaries_unpaid')
        .on(table.dueDate, table.recordedAt, table.id, table.openHomeMinor, table.openMinor)
        .where(sql`open_minor > 0`),
      index('document_summaries_unpaid_by_client')
        .on(table.clientId, table.dueDate, table.openHomeMinor, table.openMinor)
        .where(sql`open_minor > 0`),
      index('document_summaries_overpaid')
        .on(table.overpaidMinor)
        .where(sql`overpaid_minor > 0`),
      index('document_summaries_over_refunded')
        .on(table.receivedMinor)
        .where(sql`received_minor < 0`),
    ];
  },
);

export type DocumentSummary = typeof documentSummaries.$inferSelect;
