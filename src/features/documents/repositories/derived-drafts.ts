import { buildEmptyDraft } from '@/domain/documents/drafts';
import { isFinalised, type Document } from '@/domain/records/document';
import { getProfile, getRecord } from '@/storage/records';

import { getSummaryForAction } from './document-lookup';
import { findDraftClient, saveDraft } from './drafts';
import { findLastExchangeRate } from './exchange-rates';

import type { Transaction } from '@/storage/transaction';

/** Saves a draft with the client, lines and texts of `original`, today's dates and `overrides`. */
async function saveCopy(
  tx: Transaction,
  original: Document,
  overrides: Partial<Document> = {},
): Promise<Document> {
  const profile = await getProfile(tx.db);
  const client = await findDraftClient(tx.db, original.clientId);
  const identity = { id: tx.createId(), type: overrides.type ?? original.type, now: tx.now };
  const lastRate = await findLastExchangeRate(tx.db, original.currency, profile.currency);
  const defaults = buildEmptyDraft(identity, profile, client);
  return saveDraft(tx, {
    ...defaults,
    clientReference: original.clientReference,
    notes: original.notes,
    language: original.language,
    currency: original.currency,
    exchangeRate: isFinalised(original) ? (lastRate?.rate ?? null) : original.exchangeRate,
    // A business that has since left exempt mode must charge VAT on new work.
    taxTreatment: original.snapshot?.isSellerExempt ? defaults.taxTreatment : original.taxTreatment,
    lines: original.lines.map((line) => ({ ...line, id: tx.createId() })),
    unparsedInput: original.unparsedInput,
    ...overrides,
  });
}

function getLinkFields({ id, supplyDate, supplyEndDate }: Document): Partial<Document> {
  return { sourceDocumentId: id, supplyDate, supplyEndDate };
}

export async function duplicateDocument(tx: Transaction, documentId: string): Promise<Document> {
  await getSummaryForAction(tx, documentId, 'duplicate');
  return saveCopy(tx, await getRecord(tx.db, 'document', documentId));
}

/** Returns the draft invoice. The estimate counts as converted for as long as that exists. */
export async function convertEstimate(tx: Transaction, estimateId: string): Promise<Document> {
  await getSummaryForAction(tx, estimateId, 'convert');
  const estimate = await getRecord(tx.db, 'document', estimateId);
  return saveCopy(tx, estimate, { ...getLinkFields(estimate), type: 'invoice' });
}

/** Returns a draft delivery note for an invoice or estimate. */
export async function createDeliveryNote(tx: Transaction, sourceId: string): Promise<Document> {
  await getSummaryForAction(tx, sourceId, 'create_delivery_note');
  const source = await getRecord(tx.db, 'document', sourceId);
  return saveCopy(tx, source, { ...getLinkFields(source), type: 'delivery_note', notes: '' });
}

/** The replacement bills the same supply, so it keeps its dates, rate and tax treatment. */
export function saveReplacementDraft(tx: Transaction, invoice: Document): Promise<Document> {
  const { exchangeRate, taxTreatment } = invoice;
  return saveCopy(tx, invoice, { ...getLinkFields(invoice), exchangeRate, taxTreatment });
}
