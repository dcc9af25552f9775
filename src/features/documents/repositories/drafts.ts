import { eq, or } from 'drizzle-orm';

import { assertDraftWithinLimits } from '@/domain/documents/draft-validation';
import {
  buildEmptyDraft,
  normaliseDraft,
  type DraftIdentity,
  type DraftInput,
} from '@/domain/documents/drafts';
import { RuleError } from '@/domain/errors';
import { isFinalised, type Document, type FinalisedDocument } from '@/domain/records/document';
import { findRecord, getProfile } from '@/storage/records';
import { documents } from '@/storage/schema/documents';

import type { Client } from '@/domain/records/client';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export interface DraftRecords {
  storedDraft: Document | undefined;
  /** The document that was issued from the draft. */
  issuedDocument: FinalisedDocument | undefined;
}

function assertNotFinalised(document: Document): void {
  if (isFinalised(document)) {
    const message = `${document.number} is finalised, so it cannot be changed or deleted.`;
    throw new RuleError('document_finalised', message);
  }
}

/** Finds what is stored under the id of `input`, and refuses if `input` may not replace it. */
export async function findDraftRecords(db: Database, input: DraftInput): Promise<DraftRecords> {
  const rows = await db
    .select()
    .from(documents)
    .where(or(eq(documents.id, input.id), eq(documents.draftId, input.id)));
  const storedDraft = rows.find((row) => row.id === input.id);
  if (storedDraft) assertNotFinalised(storedDraft);
  // The type gives the link its meaning: an invoice whose source is an invoice cancels that source.
  if (storedDraft?.sourceDocumentId && storedDraft.type !== input.type) {
    const message = 'This draft was made from another document, so its type cannot change.';
    throw new RuleError('linked_draft_type_changed', message, 'type');
  }
  return { storedDraft, issuedDocument: rows.find(isFinalised) };
}

export async function findDraftClient(
  db: Database,
  clientId: string | null,
): Promise<Client | null> {
  return clientId === null ? null : findRecord(db, 'client', clientId);
}

/** Returns an unsaved draft with the defaults of the profile and of the client, if any. */
export async function buildNewDraft(
  db: Database,
  { clientId = null, ...identity }: DraftIdentity & { clientId?: string | null },
): Promise<Document> {
  const profile = await getProfile(db);
  return buildEmptyDraft(identity, profile, await findDraftClient(db, clientId));
}

/** Saves `input` however incomplete it is, with recalculated amounts. */
export async function saveDraft(tx: Transaction, input: DraftInput): Promise<Document> {
  const { storedDraft, issuedDocument } = await findDraftRecords(tx.db, input);
  if (issuedDocument && !storedDraft) assertNotFinalised(issuedDocument);
  const draft = normaliseDraft(input, await getProfile(tx.db));
  assertDraftWithinLimits(draft);
  await tx.saveRecord('document', draft);
  return draft;
}

/** Does nothing when no document has the id `draftId`. */
export async function deleteDraft(tx: Transaction, draftId: string): Promise<void> {
  const draft = await findRecord(tx.db, 'document', draftId);
  if (draft === null) return;
  assertNotFinalised(draft);
  await tx.deleteRecord('document', draftId);
}
