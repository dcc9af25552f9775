import { isFinalised } from '@/domain/records/document';
import { previewDraft } from '@/features/documents/repositories/finalisation';
import { getRecord } from '@/storage/records';

import { buildDocumentPrintJob, type DocumentPrintJob } from './document-print-job';

import type { Runtime } from '@/services/runtime';

export interface PagePreview extends DocumentPrintJob {
  /** Null on a draft. */
  number: string | null;
}

/** Builds the page of a finalised document, or of a draft as it would be issued now. */
export async function loadPagePreview(
  runtime: Pick<Runtime, 'store' | 'files' | 'printFonts'>,
  documentId: string,
): Promise<PagePreview> {
  const { document, number } = await runtime.store.read(async (db) => {
    const record = await getRecord(db, 'document', documentId);
    return {
      document: isFinalised(record) ? record : await previewDraft(db, record),
      number: record.number,
    };
  });
  const printJob = await buildDocumentPrintJob(runtime, document, { isDraft: number === null });
  return { ...printJob, number };
}
