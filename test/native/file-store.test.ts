import { expect, jest, test } from '@jest/globals';

import { createFileStore } from '@/services/device/file-store';
import { deleteModuleOutput } from '@/services/device/file-system';

import { File, readSandbox, writeCacheFile } from './support/expo-file-system';

const BYTES = Uint8Array.of(1, 2, 3);
const fileStore = createFileStore({ findKeys: async () => ({ fileKey: 'ab'.repeat(32) }) });

function failNextWriteHalfway() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(0, bytes.length / 2));
    throw new Error('ENOSPC (No space left on device)');
  });
}

test('a missing file reads as null', async () => {
  expect(await fileStore.readFile('missing')).toBeNull();
});

test('deleting a file twice succeeds', async () => {
  await fileStore.writeFile('receipt', BYTES);
  await fileStore.deleteFile('receipt');
  await fileStore.deleteFile('receipt');
  expect(readSandbox()).toEqual({});
});

test('full storage leaves no partial file', async () => {
  failNextWriteHalfway();
  await expect(fileStore.writeFile('receipt', BYTES)).rejects.toThrow('ENOSPC');
  expect(readSandbox()).toEqual({});
});

test('full storage leaves an existing file readable', async () => {
  await fileStore.writeFile('receipt', BYTES);
  failNextWriteHalfway();
  await expect(fileStore.writeFile('receipt', BYTES)).rejects.toThrow('ENOSPC');
  expect(await fileStore.readFile('receipt')).toEqual(BYTES);
});

test('a write that is truncated without an error counts as full storage', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(1);
  await expect(fileStore.writeFile('receipt', BYTES)).rejects.toThrow('ENOSPC');
  expect(readSandbox()).toEqual({});
});

test('the launch cleanup deletes photos and PDFs, and keeps other cached files', () => {
  writeCacheFile('Camera', 'receipt.jpg');
  writeCacheFile('Print', 'invoice.pdf');
  writeCacheFile('Fonts', 'inter.ttf');
  deleteModuleOutput();
  expect(Object.keys(readSandbox())).toEqual(['cache/Fonts/inter.ttf']);
});
