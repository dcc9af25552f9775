import { createHash } from 'node:crypto';

import { vi } from 'vitest';

import { ApiError } from '@/services/api/api-error';
import { createFileRepository } from '@/services/files/file-repository';

import { openInvoicingStore } from './invoicing';
import { printFonts } from './print-fonts';

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/**
 * Opens an invoicing store with a runtime for PDFs and exports. Its printer returns the HTML as
 * bytes. `localFiles` and `remoteFiles` hold the contents on the phone and on the server, by id.
 */
export async function openPrintingStore(options = {}) {
  const context = await openInvoicingStore(options);
  const { store, clock } = context;
  const localFiles = new Map();
  const remoteFiles = new Map();
  const fileStore = {
    writeFile: vi.fn(async (id, bytes) => void localFiles.set(id, bytes)),
    readFile: vi.fn(async (id) => localFiles.get(id) ?? null),
  };
  const api = {
    async downloadFile(id) {
      if (!remoteFiles.has(id)) throw new ApiError('offline');
      return remoteFiles.get(id);
    },
  };
  const runtime = {
    store,
    clock,
    printFonts,
    files: createFileRepository(store, { fileStore, clock, cryptography: { hashBytes } }, api),
    printer: { renderPdf: vi.fn(async ({ html }) => new TextEncoder().encode(html)) },
    shareSheet: { shareFile: vi.fn() },
  };
  return { ...context, runtime, fileStore, localFiles, remoteFiles };
}
