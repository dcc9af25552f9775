import { afterEach, expect, test, vi } from 'vitest';

import { MAX_PART_BYTES } from '@/features/export/repositories/export-plan';

import { exportArchive, exportFiles, openArchive } from './exports';
import { hashBytes, openPrintingStore } from '../support/printing';
import { buildExpense } from '../support/records';

const RECEIPT_PATH = 'receipts/2027-01-07-Timber-yard.jpg';

afterEach(() => vi.restoreAllMocks());

function buildImage(fillValue = 1, byteLength = 10) {
  return { bytes: new Uint8Array(byteLength).fill(fillValue), mimeType: 'image/jpeg' };
}

function saveExpense({ store }, fields) {
  return store.write((tx) => tx.saveRecord('expense', buildExpense(fields)));
}

async function saveExpenseWithReceipt(runtime, image = buildImage(), fields = {}) {
  await saveExpense(runtime, { ...fields, receiptFileId: await runtime.files.saveFile(image) });
}

test('an invoice’s row names its PDF, which is rendered if it has none', async () => {
  const { runtime, issueDocument } = await openPrintingStore();
  await issueDocument();

  const archive = await exportArchive(runtime);

  const [{ File: path }] = await archive.readRows('invoices.csv');
  expect(path).toBe('pdf/2027-0001-Müller-GmbH.pdf');
  expect(new TextDecoder().decode(await archive.readBytes(path))).toContain('Invoice 2027-0001');
});

test('a payment brings the PDF of its invoice from an earlier period', async () => {
  const { runtime, issueDocument, payInvoice } = await openPrintingStore();
  await payInvoice(await issueDocument({ issueDate: '2026-12-20' }), 11_900);

  expect((await exportArchive(runtime)).paths).toContain('pdf/2026-0001-Müller-GmbH.pdf');
});

test('receipts whose names differ only in case get separate paths', async () => {
  const { runtime } = await openPrintingStore();
  await saveExpenseWithReceipt(runtime, buildImage(1), { id: 'a', vendor: '../Shop' });
  await saveExpenseWithReceipt(runtime, buildImage(2), { id: 'b', vendor: 'SHOP' });

  const archive = await exportArchive(runtime);

  const paths = (await archive.readRows('expenses.csv')).map((row) => row.File);
  expect(paths).toEqual(['receipts/2027-01-07-Shop.jpg', 'receipts/2027-01-07-SHOP-2.jpg']);
  expect(await archive.readBytes(paths[1])).toEqual(buildImage(2).bytes);
});

test('a receipt that is only on the server is downloaded', async () => {
  const { runtime, remoteFiles } = await openPrintingStore();
  const image = buildImage();
  remoteFiles.set(hashBytes(image.bytes), image);
  await saveExpense(runtime, { receiptFileId: hashBytes(image.bytes) });

  const archive = await exportArchive(runtime);

  expect(await archive.readBytes(RECEIPT_PATH)).toEqual(image.bytes);
});

test('an unavailable receipt is listed, and its row names no file', async () => {
  const { runtime } = await openPrintingStore();
  await saveExpense(runtime, { receiptFileId: 'a'.repeat(64) });

  const archive = await exportArchive(runtime);

  expect(await archive.readRows('missing-files.csv')).toEqual([
    { Date: '2027-01-07', Type: 'Receipt', Name: '2027-01-07 Timber yard' },
  ]);
  expect(await archive.readRows('expenses.csv')).toMatchObject([{ Net: '200,00', File: '' }]);
});

test('a receipt that has vanished from the file store is listed', async () => {
  const { runtime, localFiles } = await openPrintingStore();
  await saveExpenseWithReceipt(runtime);
  localFiles.clear();

  const archive = await exportArchive(runtime);

  expect(await archive.readRows('missing-files.csv')).toMatchObject([{ Type: 'Receipt' }]);
});

test('a PDF that fails to render is listed, and the others are exported', async () => {
  const { runtime, issueDocument } = await openPrintingStore();
  await issueDocument();
  await issueDocument();
  runtime.printer.renderPdf.mockRejectedValueOnce(new Error('Print failed'));
  vi.spyOn(console, 'warn').mockImplementation(() => {});

  const archive = await exportArchive(runtime);

  expect(await archive.readRows('missing-files.csv')).toMatchObject([
    { Name: '2027-0001 Müller GmbH' },
  ]);
  expect(archive.paths).toContain('pdf/2027-0002-Müller-GmbH.pdf');
});

test('an export past the size limit comes in numbered parts that hold each file once', async () => {
  const { runtime } = await openPrintingStore();
  for (const day of [1, 2, 3]) {
    const image = buildImage(day, MAX_PART_BYTES / 3);
    await saveExpenseWithReceipt(runtime, image, { date: `2027-01-0${day}` });
  }

  const files = await exportFiles(runtime);

  expect(files.map(({ fileName }) => fileName)).toEqual([
    'Lindner-Tischlerei-2027-01-01-to-2027-12-31-part-1-of-2.zip',
    'Lindner-Tischlerei-2027-01-01-to-2027-12-31-part-2-of-2.zip',
  ]);
  const [firstPart, secondPart] = await Promise.all(files.map(openArchive));
  const paths = (await firstPart.readRows('expenses.csv')).map((row) => row.File);
  expect(firstPart.paths.filter((path) => path.endsWith('.jpg'))).toEqual(paths.slice(0, 2));
  expect(secondPart.paths).toEqual(paths.slice(2));
});

test('cancelling stops before the next PDF is rendered', async () => {
  const { runtime, issueDocument } = await openPrintingStore();
  await issueDocument();
  await issueDocument();
  const controller = new AbortController();
  runtime.printer.renderPdf.mockImplementation(async () => {
    controller.abort();
    return new Uint8Array(1);
  });

  await expect(exportFiles(runtime, { signal: controller.signal })).rejects.toThrow('aborted');

  expect(runtime.printer.renderPdf).toHaveBeenCalledOnce();
});
