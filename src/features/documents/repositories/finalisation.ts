import { assertFinalisable } from '@/domain/documents/draft-validation';
import { buildSnapshot, prepareContent } from '@/domain/documents/finalisation';
import { RuleError } from '@/domain/errors';
import {
  getLatestPaymentMethod,
  splitReceivedMoney,
  type ReceivedMoneySplit,
} from '@/domain/payments/clearing';
import { isFinalised, type FinalisedDocument } from '@/domain/records/document';
import { findRecord, getProfile } from '@/storage/records';

import { clearAndCancelInvoice } from './cancellation';
import { findDocumentSummary, listPayments } from './document-lookup';
import { findDraftClient, findDraftRecords } from './drafts';
import { findNextNumber } from './numbering';
import { getReminderTerms } from './reminders';

import type { IsoDate } from '@/domain/dates';
import type { DraftInput } from '@/domain/documents/drafts';
import type { Party, PaymentMethod } from '@/domain/records/fields';
import type { Profile } from '@/domain/records/profile';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

interface AssembledDocument {
  document: FinalisedDocument;
  profile: Profile;
  client: Party | null;
  source: FinalisedDocument | null;
}

export interface ReplacementPlan extends ReceivedMoneySplit {
  replacedInvoice: FinalisedDocument;
  defaultRefundMethod: PaymentMethod;
}

export interface FinalisationPlan {
  /** The document as it will be issued, except for its id and `finalisedAt`. */
  document: FinalisedDocument;
  /** Set when finalising also cancels the invoice that `document` replaces. */
  replacement: ReplacementPlan | null;
}

export interface FinaliseOptions {
  /** How money that exceeds a replacement's total is refunded. */
  refundMethod?: PaymentMethod;
}

function buildBlankClient({ address }: Profile): Party {
  const blankAddress = { street: '', postcode: '', city: '', country: address.country };
  return { name: '—', address: blankAddress, email: '', phone: '', taxId: '', vatId: '' };
}

async function assembleDocument(db: Database, input: DraftInput): Promise<AssembledDocument> {
  const [profile, client, sourceRecord] = await Promise.all([
    getProfile(db),
    findDraftClient(db, input.clientId),
    input.sourceDocumentId ? findRecord(db, 'document', input.sourceDocumentId) : null,
  ]);
  const source = sourceRecord && isFinalised(sourceRecord) ? sourceRecord : null;
  const content = prepareContent(input, profile);
  const document = {
    ...content,
    ...(await findNextNumber(db, profile, content)),
    clientId: client?.id ?? '',
    finalisedAt: content.createdAt,
    snapshot: buildSnapshot(content, {
      profile,
      client: client ?? buildBlankClient(profile),
      source,
    }),
  };
  return { document, profile, client, source };
}

/** Returns `input` as it would be issued now, however incomplete it is. It keeps the draft's id. */
export async function previewDraft(db: Database, input: DraftInput): Promise<FinalisedDocument> {
  return (await assembleDocument(db, input)).document;
}

/** Returns what finalising `input` would do, or throws the RuleError that would refuse it. */
export async function planFinalisation(
  db: Database,
  input: DraftInput,
  today: IsoDate,
): Promise<FinalisationPlan> {
  if (input.type === 'cancellation') throw new Error('input.type must not be cancellation');
  const { document, profile, client, source } = await assembleDocument(db, input);
  assertFinalisable(document, profile, client);
  if (source === null && (input.sourceDocumentId !== null || input.type === 'reminder')) {
    const message =
      'The document this was made from is not on this phone yet. Sync, then try again.';
    throw new RuleError('source_missing', message);
  }

  if (source && document.type === 'reminder') {
    const reminder = await getReminderTerms(db, source.id, today);
    return { document: { ...document, reminder }, replacement: null };
  }
  const replacesInvoice = source?.type === 'invoice' && document.type === 'invoice';
  if (!replacesInvoice || (await findDocumentSummary(db, source.id))?.status === 'cancelled') {
    return { document, replacement: null };
  }
  const payments = await listPayments(db, source.id);
  const replacement = {
    ...splitReceivedMoney({ invoice: source, payments, replacement: document }),
    replacedInvoice: source,
    defaultRefundMethod: getLatestPaymentMethod(payments),
  };
  const snapshot = { ...document.snapshot, prepaidMinor: replacement.transferredMinor };
  return { document: { ...document, snapshot }, replacement };
}

/**
 * Issues `input`, saved or not, under a fresh id and the next number, and deletes its draft.
 * A second call with the same `input.id` returns the document that the first one issued.
 */
export async function finaliseDraft(
  tx: Transaction,
  input: DraftInput,
  { refundMethod }: FinaliseOptions = {},
): Promise<FinalisedDocument> {
  const { storedDraft, issuedDocument } = await findDraftRecords(tx.db, input);
  if (issuedDocument && !storedDraft) return issuedDocument;
  if (issuedDocument) {
    const message = `This draft was already finalised as ${issuedDocument.number}. Delete it, or duplicate it to issue another.`;
    throw new RuleError('draft_already_issued', message);
  }

  const plan = await planFinalisation(tx.db, input, tx.today);
  const document: FinalisedDocument = {
    ...plan.document,
    id: tx.createId(),
    draftId: input.id,
    finalisedAt: tx.now,
    unparsedInput: null,
  };
  await tx.saveRecord('document', document);
  if (storedDraft) await tx.deleteRecord('document', input.id);
  if (plan.replacement) {
    await clearAndCancelInvoice(tx, plan.replacement.replacedInvoice, {
      replacement: document,
      refundMethod,
    });
  }
  return document;
}
