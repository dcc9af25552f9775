import { RuleError } from '@/domain/errors';
import { toFileStem } from '@/domain/file-name';
import { isFinalised, type FinalisedDocument } from '@/domain/records/document';
import { findRecord, getRecord } from '@/storage/records';

import { buildDocumentPrintJob } from './document-print-job';
import { PDF_MIME_TYPE } from './page-pdf';
import { getPrintedTitle } from '../view/document-view';

import type { Runtime } from '@/services/runtime';
import type { FileContent } from '@/services/services';
import type { Store } from '@/storage/store';

export type PdfRuntime = Pick<Runtime, 'store' | 'files' | 'printer' | 'printFonts'>;

export interface DocumentPdfFile extends FileContent {
  fileId: string;
  fileName: string;
}

/** The unsettled calls of each store, by document id. */
const pendingCallsByStore = new WeakMap<Store, Map<string, Promise<DocumentPdfFile>>>();

function getPdfFileName(document: FinalisedDocument): string {
  const { number, snapshot } = document;
  return `${toFileStem(`${getPrintedTitle(document)} ${number} ${snapshot.seller.name}`)}.pdf`;
}

async function loadOrRenderPdf(runtime: PdfRuntime, documentId: string): Promise<DocumentPdfFile> {
  const { store, files, printer } = runtime;
  const { document, pdfRecord } = await store.read(async (db) => ({
    document: await getRecord(db, 'document', documentId),
    pdfRecord: await findRecord(db, 'documentPdf', documentId),
  }));
  if (!isFinalised(document)) {
    throw new RuleError('document_not_finalised', 'Finalise this draft to get its PDF.');
  }
  const fileName = getPdfFileName(document);
  // An unreadable file is rendered again, like a missing one.
  const storedFile = pdfRecord && (await files.loadFile(pdfRecord.fileId).catch(() => null));
  if (storedFile) return { ...storedFile, fileId: pdfRecord.fileId, fileName };

  const { job, isLogoMissing } = await buildDocumentPrintJob(runtime, document);
  const file = { bytes: await printer.renderPdf(job), mimeType: PDF_MIME_TYPE };
  const fileId = await files.saveFile(file);
  // Without a record, the next call renders again, by when the logo may have been downloaded.
  if (!isLogoMissing) {
    await store.write((tx) => tx.saveRecord('documentPdf', { id: documentId, fileId }));
  }
  return { ...file, fileId, fileName };
}

/**
 * Returns the stored PDF of a finalised document, or else renders and stores it. Concurrent calls
 * share one render. A failure changes no record, so calling again is the retry.
 */
export function ensureDocumentPdf(
  runtime: PdfRuntime,
  documentId: string,
): Promise<DocumentPdfFile> {
  const pendingCalls =
    pendingCallsByStore.get(runtime.store) ?? new Map<string, Promise<DocumentPdfFile>>();
  pendingCallsByStore.set(runtime.store, pendingCalls);
  const call =
    pendingCalls.get(documentId) ??
    loadOrRenderPdf(runtime, documentId).finally(() => pendingCalls.delete(documentId));
  pendingCalls.set(documentId, call);
  return call;
}

/** Opens the share sheet with the document's PDF. It does not mark the document as sent. */
export async function shareDocumentPdf(
  runtime: PdfRuntime & Pick<Runtime, 'shareSheet'>,
  documentId: string,
): Promise<void> {
  const { bytes, mimeType, fileName } = await ensureDocumentPdf(runtime, documentId);
  await runtime.shareSheet.shareFile({ bytes, mimeType, fileName });
}
