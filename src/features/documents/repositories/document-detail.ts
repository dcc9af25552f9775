import { eq, or } from 'drizzle-orm';

import { documentSummaries, type DocumentSummary } from '@/storage/schema/document-summaries';
import { dispatches, documents, estimateDecisions } from '@/storage/schema/documents';

import { findDocumentSummary, listDerivedDocuments, listPayments } from './document-lookup';

import type { Dispatch, EstimateDecision } from '@/domain/records/document-annotations';
import type { Payment } from '@/domain/records/payment';
import type { Database } from '@/storage/database';

export interface DocumentDetail {
  summary: DocumentSummary;
  dispatch: Dispatch | null;
  decision: EstimateDecision | null;
  payments: Payment[];
  source: DocumentSummary | null;
  /** On a replacement invoice, the cancellation of the invoice that it replaces. */
  replacedCancellation: DocumentSummary | null;
  derivedDocuments: DocumentSummary[];
}

/** The id of a draft that has been finalised resolves to the document issued from it. */
export async function findDocumentDetail(
  db: Database,
  documentId: string,
): Promise<DocumentDetail | null> {
  const rows = await db
    .select({
      summary: documentSummaries,
      dispatch: dispatches,
      decision: estimateDecisions,
      sourceId: documents.sourceDocumentId,
    })
    .from(documents)
    .innerJoin(documentSummaries, eq(documentSummaries.id, documents.id))
    .leftJoin(dispatches, eq(dispatches.id, documents.id))
    .leftJoin(estimateDecisions, eq(estimateDecisions.id, documents.id))
    .where(or(eq(documents.id, documentId), eq(documents.draftId, documentId)));
  const row = rows.find(({ summary }) => summary.id === documentId) ?? rows[0];
  if (row === undefined) return null;

  const { summary, dispatch, decision, sourceId } = row;
  const isDraft = summary.status === 'draft';
  const source = sourceId === null ? null : await findDocumentSummary(db, sourceId);
  const isReplacement = summary.type === 'invoice' && source?.type === 'invoice';
  const siblings = isReplacement ? await listDerivedDocuments(db, source.id) : [];
  return {
    summary,
    dispatch,
    decision,
    payments: isDraft ? [] : await listPayments(db, summary.id),
    source,
    replacedCancellation: siblings.find(({ type }) => type === 'cancellation') ?? null,
    derivedDocuments: isDraft ? [] : await listDerivedDocuments(db, summary.id),
  };
}
