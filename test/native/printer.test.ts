import { Buffer } from 'node:buffer';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { printToFileAsync } from 'expo-print';

import { printer } from '@/services/device/printer';

import { File, readSandbox, writeCacheFile } from './support/expo-file-system';

jest.mock('expo-print');
jest.useFakeTimers();

const marginsPt = { top: 1, right: 2, bottom: 3, left: 4 };
const job = { html: '<p>Invoice</p>', paperSize: 'a4', marginsPt };
const PDF_BYTES = new Uint8Array(Buffer.from('%PDF'));

function mockPrintOutput(bytes) {
  printToFileAsync.mockImplementation(async () => ({
    uri: writeCacheFile('Print', 'output.pdf', bytes),
  }));
}

beforeEach(() => mockPrintOutput(PDF_BYTES));

test('passes the paper size and margins in points', async () => {
  await printer.renderPdf(job);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: job.html,
    width: 595,
    height: 842,
    margins: marginsPt,
    textZoom: 100,
  });
});

test('returns the PDF and deletes its unencrypted file', async () => {
  expect(await printer.renderPdf(job)).toEqual(PDF_BYTES);
  expect(readSandbox()).toEqual({});
});

test('returns the PDF when its file cannot be deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
    throw new Error('Unable to delete file');
  });
  expect(await printer.renderPdf(job)).toEqual(PDF_BYTES);
});

test('rejects when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Error occurred while saving the PDF'));
  await expect(printer.renderPdf(job)).rejects.toThrow('saving the PDF');
});

test('rejects an empty PDF', async () => {
  mockPrintOutput(new Uint8Array());
  await expect(printer.renderPdf(job)).rejects.toThrow('empty file');
});

test('rejects when printing never finishes', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  const rendering = printer.renderPdf(job);
  jest.runAllTimers();
  await expect(rendering).rejects.toThrow('Timed out');
});
