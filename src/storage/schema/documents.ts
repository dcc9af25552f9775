import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createJsonColumn } from './columns';

import type { Document, Line, Snapshot } from '@/domain/records/document';
import type { Dispatch, EstimateDecision } from '@/domain/records/document-annotations';
import type { DocumentType, Language, PaymentMethod, TaxTreatment } from '@/domain/records/fields';
import type { Payment } from '@/domain/records/payment';

// No table has foreign keys, because a sync can deliver a child before its parent.

/** Triggers refuse to update, replace or delete a row whose `finalised_at` is set. */
export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    type: text().$type<DocumentType>().notNull(),
    clientId: text(),
    sourceDocumentId: text(),
    draftId: text(),
    finalisedAt: integer(),
    number: text(),
    seriesLetter: text(),
    sequence: integer(),
    issueDate: text().notNull(),
    dueDate: text(),
    supplyDate: text(),
    supplyEndDate: text(),
    language: text().$type<Language>().notNull(),
    currency: text().notNull(),
    exchangeRate: text(),
    taxTreatment: text().$type<TaxTreatment>().notNull(),
    netMinor: integer().notNull(),
    vatMinor: integer().notNull(),
    grossMinor: integer().notNull(),
    createdAt: integer().notNull(),
    clientReference: text().notNull(),
    notes: text().notNull(),
    reminder: createJsonColumn<Document['reminder']>(),
    unparsedInput: createJsonColumn<Document['unparsedInput']>(),
    snapshot: createJsonColumn<Snapshot>(),
    lines: createJsonColumn<Line[]>().notNull(),
  },
  (table) => [
    index('documents_by_source').on(table.sourceDocumentId),
    index('documents_by_draft').on(table.draftId),
    // Not unique: numbers issued on two phones before sign-in are both kept.
    index('documents_by_number').on(table.number),
    index('documents_by_foreign_currency')
      .on(table.currency, table.finalisedAt)
      .where(sql`exchange_rate is not null`),
  ],
);

export const dispatches = sqliteTable('dispatches', {
  id: text().primaryKey(),
  date: text().notNull(),
  channel: text().$type<Dispatch['channel']>().notNull(),
  createdAt: integer().notNull(),
});

export const estimateDecisions = sqliteTable('estimate_decisions', {
  id: text().primaryKey(),
  date: text().notNull(),
  outcome: text().$type<EstimateDecision['outcome']>().notNull(),
  createdAt: integer().notNull(),
});

export const documentPdfs = sqliteTable('document_pdfs', {
  id: text().primaryKey(),
  fileId: text().notNull(),
});

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    invoiceId: text().notNull(),
    kind: text().$type<Payment['kind']>().notNull(),
    date: text().notNull(),
    amountMinor: integer().notNull(),
    homeAmountMinor: integer().notNull(),
    method: text().$type<PaymentMethod>(),
    createdAt: integer().notNull(),
    voidedAt: integer(),
  },
  (table) => [
    index('payments_by_invoice').on(table.invoiceId),
    index('payments_by_date').on(table.date, table.id),
  ],
);
