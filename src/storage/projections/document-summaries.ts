import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { groupBy } from '@/domain/collections';
import { convertToHomeCurrency } from '@/domain/currency';
import { getCalendarYear } from '@/domain/dates';
import { deriveStatus } from '@/domain/documents/status';
import { calculateBalance, sumPayments } from '@/domain/payments/balance';
import { normaliseSearchText } from '@/domain/search';

import { clients } from '../schema/business';
import { documentSummaries, type DocumentSummary } from '../schema/document-summaries';
import { dispatches, documents, estimateDecisions, payments } from '../schema/documents';
import { isAnyOf, upsertRows } from '../sql-helpers';

import type { Database } from '../database';
import type { ChangeBatch } from './projection';
import type { Document } from '@/domain/records/document';
import type { EstimateDecision } from '@/domain/records/document-annotations';
import type { DocumentType } from '@/domain/records/fields';
import type { Payment } from '@/domain/records/payment';

const COPIED_COLUMNS = {
  id: documents.id,
  type: documents.type,
  number: documents.number,
  seriesLetter: documents.seriesLetter,
  sequence: documents.sequence,
  clientId: documents.clientId,
  issueDate: documents.issueDate,
  dueDate: documents.dueDate,
  currency: documents.currency,
  exchangeRate: documents.exchangeRate,
};

interface SummarySource extends Pick<
  Document,
  'createdAt' | 'finalisedAt' | 'grossMinor' | 'reminder'
> {
  copied: Pick<Document, keyof typeof COPIED_COLUMNS>;
  homeCurrency: string | null;
  frozenClientName: string | null;
  currentClientName: string | null;
  dispatchId: string | null;
  outcome: EstimateDecision['outcome'] | null;
  isCancelled: boolean;
  hasDerivedInvoice: boolean;
}

function selectSources(db: Database, ids: string[]): Promise<SummarySource[]> {
  const derived = alias(documents, 'derived');
  const hasDerivedDocument = (type: DocumentType): SQL<boolean> =>
    exists(
      db
        .select({ id: derived.id })
        .from(derived)
        .where(and(eq(derived.sourceDocumentId, documents.id), eq(derived.type, type))),
    ).mapWith(Boolean);

  return db
    .select({
      copied: COPIED_COLUMNS,
      createdAt: documents.createdAt,
      finalisedAt: documents.finalisedAt,
      grossMinor: documents.grossMinor,
      reminder: documents.reminder,
      homeCurrency: sql<string | null>`json_extract(${documents.snapshot}, '$.homeCurrency')`,
      frozenClientName: sql<string | null>`json_extract(${documents.snapshot}, '$.client.name')`,
      currentClientName: clients.name,
      dispatchId: dispatches.id,
      outcome: estimateDecisions.outcome,
      isCancelled: hasDerivedDocument('cancellation'),
      hasDerivedInvoice: hasDerivedDocument('invoice'),
    })
    .from(documents)
    .leftJoin(clients, eq(clients.id, documents.clientId))
    .leftJoin(dispatches, eq(dispatches.id, documents.id))
    .leftJoin(estimateDecisions, eq(estimateDecisions.id, documents.id))
    .where(isAnyOf(documents.id, ids));
}

function isFinalisedInvoice(source: SummarySource): boolean {
  return source.copied.type === 'invoice' && source.finalisedAt !== null;
}

async function selectPaymentsByInvoice(
  db: Database,
  invoiceIds: string[],
): Promise<Map<string, Payment[]>> {
  if (invoiceIds.length === 0) return new Map();
  const rows = await db.select().from(payments).where(isAnyOf(payments.invoiceId, invoiceIds));
  return groupBy(rows, (payment) => payment.invoiceId);
}

function buildSummary(source: SummarySource, invoicePayments: Payment[]): DocumentSummary {
  const { copied, frozenClientName, currentClientName } = source;
  const totals = sumPayments(invoicePayments);
  const balance = isFinalisedInvoice(source)
    ? calculateBalance(source, totals)
    : { openMinor: 0, overpaidMinor: 0 };
  const state = { ...copied, ...totals, ...balance, isSent: source.dispatchId !== null };
  const searchedValues = new Set([copied.number, frozenClientName, currentClientName]);

  return {
    ...state,
    listType: copied.type === 'cancellation' ? 'invoice' : copied.type,
    status: deriveStatus({ ...source, ...state, isFinalised: source.finalisedAt !== null }),
    clientName: frozenClientName ?? currentClientName,
    issueYear: getCalendarYear(copied.issueDate),
    recordedAt: source.finalisedAt ?? source.createdAt,
    totalMinor: source.reminder?.openMinor ?? source.grossMinor,
    openHomeMinor: convertToHomeCurrency(balance.openMinor, {
      currency: copied.currency,
      homeCurrency: source.homeCurrency ?? copied.currency,
      exchangeRate: copied.exchangeRate,
    }),
    reminderLevel: source.reminder?.level ?? null,
    searchText: normaliseSearchText([...searchedValues].join(' ')),
  };
}

async function findAffectedIds(db: Database, batch: ChangeBatch): Promise<string[]> {
  switch (batch.entity) {
    case 'document':
      return batch.changes
        .flatMap(({ previous, current }) => [
          current?.id,
          current?.sourceDocumentId,
          previous?.sourceDocumentId,
        ])
        .filter((id) => typeof id === 'string');
    case 'payment':
      return batch.changes
        .flatMap(({ previous, current }) => [previous?.invoiceId, current?.invoiceId])
        .filter((id) => id !== undefined);
    case 'dispatch':
    case 'estimateDecision':
      return batch.changes.map(({ id }) => id);
    case 'client': {
      const renamedIds = batch.changes
        .filter(({ previous, current }) => previous?.name !== current?.name)
        .map(({ id }) => id);
      if (renamedIds.length === 0) return [];
      const rows = await db
        .select({ id: documentSummaries.id })
        .from(documentSummaries)
        .where(isAnyOf(documentSummaries.clientId, renamedIds));
      return rows.map(({ id }) => id);
    }
    default:
      return [];
  }
}

export async function projectDocumentSummaries(db: Database, batch: ChangeBatch): Promise<void> {
  if (batch.entity === 'document') {
    const deletedIds = batch.changes.filter(({ current }) => current === null).map(({ id }) => id);
    if (deletedIds.length > 0) {
      await db.delete(documentSummaries).where(isAnyOf(documentSummaries.id, deletedIds));
    }
  }

  const affectedIds = await findAffectedIds(db, batch);
  if (affectedIds.length === 0) return;
  const sources = await selectSources(db, affectedIds);
  const paymentsByInvoice = await selectPaymentsByInvoice(
    db,
    sources.filter(isFinalisedInvoice).map(({ copied }) => copied.id),
  );
  const summaries = sources.map((source) =>
    buildSummary(source, paymentsByInvoice.get(source.copied.id) ?? []),
  );
  await upsertRows(db, documentSummaries, [documentSummaries.id], summaries);
}
