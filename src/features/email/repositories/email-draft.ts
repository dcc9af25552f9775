import {
  findDocumentSummary,
  getFinalisedDocument,
} from '@/features/documents/repositories/document-lookup';
import { findRecord } from '@/storage/records';

import { buildDefaultMessage } from '../view/default-message';

import type { EmailMessage } from '@/protocol/email';
import type { Database } from '@/storage/database';

/** Prefills an e-mail. The client's current address replaces the one that the document froze. */
export async function buildEmailDraft(db: Database, documentId: string): Promise<EmailMessage> {
  const document = await getFinalisedDocument(db, documentId);
  const summary = await findDocumentSummary(db, documentId);
  const client = await findRecord(db, 'client', document.clientId);
  return {
    to: (client ?? document.snapshot.client).email,
    ...buildDefaultMessage(document, summary?.openMinor ?? 0),
  };
}
