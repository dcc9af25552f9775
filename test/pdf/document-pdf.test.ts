import { expect, test } from 'vitest';

import { saveDraft } from '@/features/documents/repositories/drafts';
import { ensureDocumentPdf, shareDocumentPdf } from '@/features/pdf/repositories/document-pdf';
import { updateDocumentStyle } from '@/features/pdf/repositories/document-style';
import { findRecord } from '@/storage/records';

import { hashBytes, openPrintingStore } from '../support/printing';

const LOGO = { bytes: new Uint8Array([1, 2, 3]), mimeType: 'image/png' };

async function openWithInvoice(style = {}) {
  const context = await openPrintingStore();
  await context.runCommand(updateDocumentStyle, style);
  const invoice = await context.issueDocument();
  return {
    ...context,
    invoice,
    renderPdf: context.runtime.printer.renderPdf,
    ensurePdf: () => ensureDocumentPdf(context.runtime, invoice.id),
    findPdfRecord: () => context.runQuery(findRecord, 'documentPdf', invoice.id),
  };
}

test('the rendered PDF is stored and recorded', async () => {
  const { invoice, ensurePdf, findPdfRecord, localFiles } = await openWithInvoice();

  const { fileId, bytes } = await ensurePdf();

  expect(await findPdfRecord()).toEqual({ id: invoice.id, fileId });
  expect(localFiles.get(fileId)).toBe(bytes);
});

test('a stored PDF is not rendered again', async () => {
  const { ensurePdf, renderPdf } = await openWithInvoice();

  await ensurePdf();
  await ensurePdf();

  expect(renderPdf).toHaveBeenCalledOnce();
});

test('concurrent calls share one render', async () => {
  const { ensurePdf, renderPdf } = await openWithInvoice();

  await Promise.all([ensurePdf(), ensurePdf(), ensurePdf()]);

  expect(renderPdf).toHaveBeenCalledOnce();
});

test('a failed render can be retried', async () => {
  const { ensurePdf, renderPdf, findPdfRecord } = await openWithInvoice();
  renderPdf.mockRejectedValueOnce(new Error('Print failed'));
  await expect(ensurePdf()).rejects.toThrow('Print failed');

  const { fileId } = await ensurePdf();

  expect(await findPdfRecord()).toMatchObject({ fileId });
});

test('full storage keeps the document and records no PDF', async () => {
  const { invoice, ensurePdf, fileStore, findPdfRecord, getDocument } = await openWithInvoice();
  fileStore.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(ensurePdf()).rejects.toThrow('ENOSPC');

  expect(await getDocument(invoice)).toEqual(invoice);
  expect(await findPdfRecord()).toBeNull();
});

test('a lost PDF is rendered to the same page after the profile has changed', async () => {
  const { ensurePdf, localFiles, updateProfile, runCommand, renderPdf } = await openWithInvoice();
  const original = await ensurePdf();
  await updateProfile({ name: 'Renamed', iban: '' });
  await runCommand(updateDocumentStyle, { template: 'banner' });
  localFiles.clear();

  expect((await ensurePdf()).fileId).toBe(original.fileId);
  expect(renderPdf).toHaveBeenCalledTimes(2);
});

test('an unreadable PDF is rendered again', async () => {
  const { ensurePdf, fileStore, renderPdf } = await openWithInvoice();
  await ensurePdf();
  fileStore.readFile.mockRejectedValueOnce(new Error('Decryption failed'));

  await ensurePdf();

  expect(renderPdf).toHaveBeenCalledTimes(2);
});

test('a PDF that lacked its logo gets it once the logo can be downloaded', async () => {
  const logoFileId = hashBytes(LOGO.bytes);
  const { ensurePdf, remoteFiles } = await openWithInvoice({ logoFileId });
  await ensurePdf();
  remoteFiles.set(logoFileId, LOGO);

  const { bytes } = await ensurePdf();

  expect(new TextDecoder().decode(bytes)).toContain('src="data:image/png;base64,AQID"');
});

test('a draft has no PDF', async () => {
  const { runtime, runCommand, buildClientDraft } = await openPrintingStore();
  const draft = buildClientDraft();
  await runCommand(saveDraft, draft);

  await expect(ensureDocumentPdf(runtime, draft.id)).rejects.toThrow('document_not_finalised');
});

test('the shared file is named after the document and the business', async () => {
  const { runtime, invoice } = await openWithInvoice();

  await shareDocumentPdf(runtime, invoice.id);

  expect(runtime.shareSheet.shareFile.mock.lastCall[0]).toMatchObject({
    fileName: 'Invoice-2027-0001-Lindner-Tischlerei.pdf',
    mimeType: 'application/pdf',
  });
});
