import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAPER_SIZES_PT } from '@/domain/paper-sizes';

import { deleteTemporaryEntry } from './file-system';
import { rejectAfterTimeout } from './timeout';

import type { Printer, PrintJob } from '../services';

const PRINT_TIMEOUT_MS = 60_000;

async function printToBytes({ html, paperSize, marginsPt }: PrintJob): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES_PT[paperSize],
    margins: marginsPt,
    // Android would otherwise apply the phone's font size setting to the page.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    const bytes = await file.bytes();
    if (bytes.byteLength === 0) throw new Error('printToFileAsync wrote an empty file');
    return bytes;
  } finally {
    deleteTemporaryEntry(file);
  }
}

export const printer: Printer = {
  // printToFileAsync never settles if the system terminates its web view's process.
  renderPdf: (job) => rejectAfterTimeout(printToBytes(job), PRINT_TIMEOUT_MS),
};
