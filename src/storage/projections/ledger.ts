import { and, eq, isNotNull } from 'drizzle-orm';

import { isFinalised, type Document } from '@/domain/records/document';
import { createInvoiceEntries, type InvoiceHistory } from '@/domain/tax/invoice-entries';
import { createExpenseEntry, type LedgerEntry } from '@/domain/tax/ledger';

import { findRecords } from '../records';
import { documents, payments } from '../schema/documents';
import { ledgerEntries } from '../schema/ledger';
import { insertRows, isAnyOf } from '../sql-helpers';

import type { Database } from '../database';
import type { ChangeBatch, Projection } from './projection';
import type { Payment } from '@/domain/records/payment';

function selectCancellations(
  db: Database,
  invoiceIds: readonly string[],
): Promise<(Pick<Document, 'id' | 'issueDate'> & { invoiceId: string | null })[]> {
  return db
    .select({
      id: documents.id,
      issueDate: documents.issueDate,
      invoiceId: documents.sourceDocumentId,
    })
    .from(documents)
    .where(
      and(
        isAnyOf(documents.sourceDocumentId, invoiceIds),
        eq(documents.type, 'cancellation'),
        isNotNull(documents.finalisedAt),
      ),
    )
    .orderBy(documents.issueDate, documents.id);
}

/** Returns the history of each finalised invoice among `invoiceIds`. */
export async function loadInvoiceHistories(
  db: Database,
  invoiceIds: readonly string[],
): Promise<InvoiceHistory[]> {
  const [invoices, invoicePayments, cancellations] = await Promise.all([
    findRecords(db, 'document', invoiceIds),
    db.select().from(payments).where(isAnyOf(payments.invoiceId, invoiceIds)),
    selectCancellations(db, invoiceIds),
  ]);

  const histories = new Map<string, InvoiceHistory & { payments: Payment[] }>();
  for (const invoice of invoices.values()) {
    if (invoice.type === 'invoice' && isFinalised(invoice)) {
      histories.set(invoice.id, { invoice, payments: [], cancellation: null });
    }
  }
  for (const payment of invoicePayments) histories.get(payment.invoiceId)?.payments.push(payment);
  for (const cancellation of cancellations) {
    const history = histories.get(cancellation.invoiceId ?? '');
    // Two phones can each cancel one invoice. Only the first cancellation reverses it.
    if (history) history.cancellation ??= cancellation;
  }
  return [...histories.values()];
}

function getBookedInvoiceId(document: Document | null): string | null {
  if (document === null || !isFinalised(document)) return null;
  if (document.type === 'cancellation') return document.sourceDocumentId;
  return document.type === 'invoice' ? document.id : null;
}

function getAffectedInvoiceIds(batch: ChangeBatch): string[] {
  if (batch.entity === 'document') {
    return batch.changes.flatMap(({ current }) => getBookedInvoiceId(current) ?? []);
  }
  if (batch.entity === 'payment') {
    return batch.changes.flatMap(({ previous, current }) => (current ?? previous)?.invoiceId ?? []);
  }
  return [];
}

async function replaceEntries(
  db: Database,
  groupIds: readonly string[],
  entries: readonly LedgerEntry[],
): Promise<void> {
  await db.delete(ledgerEntries).where(isAnyOf(ledgerEntries.groupId, groupIds));
  await insertRows(db, ledgerEntries, entries);
}

/** Rebuilds the ledger entries of each expense or invoice that a batch touches. */
export const projectLedger: Projection = async (db, batch) => {
  if (batch.entity === 'expense') {
    const expenseIds = batch.changes.map(({ id }) => id);
    const savedExpenses = batch.changes.flatMap(({ current }) => current ?? []);
    await replaceEntries(db, expenseIds, savedExpenses.map(createExpenseEntry));
    return;
  }

  const invoiceIds = getAffectedInvoiceIds(batch);
  if (invoiceIds.length === 0) return;
  const histories = await loadInvoiceHistories(db, invoiceIds);
  await replaceEntries(db, invoiceIds, histories.flatMap(createInvoiceEntries));
};
