import { normaliseDraft, type DraftIdentity } from '@/domain/documents/drafts';
import { isFinalised, type Document } from '@/domain/records/document';
import { listMostUsedCatalogItems } from '@/features/catalog/repositories/catalog';
import { listRecentClients } from '@/features/clients/repositories/client-queries';
import { findDocumentSummary } from '@/features/documents/repositories/document-lookup';
import { buildNewDraft } from '@/features/documents/repositories/drafts';
import { getProfile, getRecord } from '@/storage/records';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { Client } from '@/domain/records/client';
import type { Database } from '@/storage/database';

const CLIENT_CHIP_COUNT = 6;
const ITEM_CHIP_COUNT = 8;

export interface EditorData {
  /** A finalised document is returned unchanged, and must not be edited. */
  draft: Document;
  isStored: boolean;
  /** The number of the document that the draft was made from. */
  sourceNumber: string | null;
  recentClients: Client[];
  mostUsedItems: CatalogItem[];
}

export interface EditorRequest {
  documentId: string | undefined;
  /** Describes the draft to build when `documentId` is undefined. */
  newDraft: DraftIdentity & { clientId?: string };
}

async function loadDraft(db: Database, { documentId, newDraft }: EditorRequest): Promise<Document> {
  // The rate of a new draft is left to its field, which shows the source and date of the rate.
  if (documentId === undefined)
    return { ...(await buildNewDraft(db, newDraft)), exchangeRate: null };
  const stored = await getRecord(db, 'document', documentId);
  return isFinalised(stored) ? stored : normaliseDraft(stored, await getProfile(db));
}

export async function loadEditorData(db: Database, request: EditorRequest): Promise<EditorData> {
  const draft = await loadDraft(db, request);
  const source = draft.sourceDocumentId
    ? await findDocumentSummary(db, draft.sourceDocumentId)
    : null;
  return {
    draft,
    sourceNumber: source?.number ?? null,
    isStored: request.documentId !== undefined,
    recentClients: await listRecentClients(db, CLIENT_CHIP_COUNT),
    mostUsedItems: await listMostUsedCatalogItems(db, ITEM_CHIP_COUNT),
  };
}
