import { asc, eq, getTableColumns } from 'drizzle-orm';

import { assertActionAllowed, type DocumentAction } from '@/domain/documents/actions';
import { RuleError } from '@/domain/errors';
import { isFinalised, type FinalisedDocument } from '@/domain/records/document';
import { getRecord } from '@/storage/records';
import { documentSummaries, type DocumentSummary } from '@/storage/schema/document-summaries';
import { documents, payments } from '@/storage/schema/documents';

import type { Payment } from '@/domain/records/payment';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export async function findDocumentSummary(
  db: Database,
  documentId: string,
): Promise<DocumentSummary | null> {
  const summary = await db
    .select()
    .from(documentSummaries)
    .where(eq(documentSummaries.id, documentId))
    .get();
  return summary ?? null;
}

/** Returns the document's summary, or throws a RuleError unless it allows `action`. */
export async function getSummaryForAction(
  { db, today }: Pick<Transaction, 'db' | 'today'>,
  documentId: string,
  action: DocumentAction,
): Promise<DocumentSummary> {
  const summary = await findDocumentSummary(db, documentId);
  if (summary === null) throw new RuleError('record_not_found', 'This document no longer exists.');
  assertActionAllowed(action, summary, today);
  return summary;
}

export async function getFinalisedDocument(
  db: Database,
  documentId: string,
): Promise<FinalisedDocument> {
  const document = await getRecord(db, 'document', documentId);
  if (!isFinalised(document))
    throw new RuleError('document_is_draft', 'Finalise this draft first.');
  return document;
}

/** Returns the documents whose source is `sourceDocumentId`, oldest first. */
export function listDerivedDocuments(
  db: Database,
  sourceDocumentId: string,
): Promise<DocumentSummary[]> {
  return db
    .select(getTableColumns(documentSummaries))
    .from(documents)
    .innerJoin(documentSummaries, eq(documentSummaries.id, documents.id))
    .where(eq(documents.sourceDocumentId, sourceDocumentId))
    .orderBy(asc(documentSummaries.recordedAt), asc(documentSummaries.type));
}

/** Returns every payment of the invoice, voided ones included, oldest first. */
export function listPayments(db: Database, invoiceId: string): Promise<Payment[]> {
  return db
    .select()
    .from(payments)
    .where(eq(payments.invoiceId, invoiceId))
    .orderBy(asc(payments.date), asc(payments.createdAt), asc(payments.id));
}
