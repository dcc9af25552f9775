import { buildCancellation, getCancellationDate } from '@/domain/documents/finalisation';
import { buildClearingEntries, type ClearingRequest } from '@/domain/payments/clearing';
import { getProfile, getRecord } from '@/storage/records';

import { saveReplacementDraft } from './derived-drafts';
import {
  getFinalisedDocument,
  getSummaryForAction,
  listDerivedDocuments,
  listPayments,
} from './document-lookup';
import { findNextNumber } from './numbering';
import { buildPaymentRecord } from './payments';

import type { Document, FinalisedDocument } from '@/domain/records/document';
import type { Transaction } from '@/storage/transaction';

/** Takes all money off `invoice`, dated today, then issues and returns its cancellation. */
export async function clearAndCancelInvoice(
  tx: Transaction,
  invoice: FinalisedDocument,
  options: Pick<ClearingRequest, 'replacement' | 'refundMethod'> = {},
): Promise<FinalisedDocument> {
  const payments = await listPayments(tx.db, invoice.id);
  const entries = buildClearingEntries({ invoice, payments, ...options });
  await tx.saveRecords(
    'payment',
    entries.map((entry) => buildPaymentRecord(tx, entry, tx.today)),
  );

  const issueDate = getCancellationDate(invoice, tx.today);
  const profile = await getProfile(tx.db);
  const cancellation = buildCancellation(invoice, {
    ...(await findNextNumber(tx.db, profile, { type: 'cancellation', issueDate })),
    id: tx.createId(),
    issueDate,
    now: tx.now,
  });
  await tx.saveRecord('document', cancellation);
  return cancellation;
}

/** Refunds any money received, and returns the cancellation. */
export async function cancelInvoice(
  tx: Transaction,
  invoiceId: string,
  options: Pick<ClearingRequest, 'refundMethod'> = {},
): Promise<FinalisedDocument> {
  await getSummaryForAction(tx, invoiceId, 'cancel');
  return clearAndCancelInvoice(tx, await getFinalisedDocument(tx.db, invoiceId), options);
}

/**
 * Returns the draft of the invoice's replacement. An invoice with no money on it is cancelled now.
 * Any other stays in force until `finaliseDraft` issues the replacement and moves the money.
 */
export async function cancelAndReissueInvoice(
  tx: Transaction,
  invoiceId: string,
): Promise<Document> {
  const { receivedMinor } = await getSummaryForAction(tx, invoiceId, 'cancel');
  const invoice = await getFinalisedDocument(tx.db, invoiceId);
  if (receivedMinor <= 0) await clearAndCancelInvoice(tx, invoice);

  const derivedDocuments = await listDerivedDocuments(tx.db, invoiceId);
  const existingDraft = derivedDocuments.find(
    ({ type, status }) => type === 'invoice' && status === 'draft',
  );
  return existingDraft
    ? getRecord(tx.db, 'document', existingDraft.id)
    : saveReplacementDraft(tx, invoice);
}
