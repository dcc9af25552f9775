import { parse } from 'csv-parse/sync';
import JSZip from 'jszip';

import { createCheckpoint } from '@/features/export/checkpoint';
import { buildExportFile } from '@/features/export/repositories/export-file';
import { planExport } from '@/features/export/repositories/export-plan';

export const YEAR_2027 = { startDate: '2027-01-01', endDate: '2027-12-31' };

/** Resolves to every file of an export. */
export async function exportFiles(runtime, { format = 'zip', range = YEAR_2027, signal } = {}) {
  const task = { checkpoint: createCheckpoint(signal), onProgress: () => {} };
  const parts = await planExport(runtime, { format, range, today: '2027-01-07' }, task);
  const files = [];
  for (const part of parts) files.push(await buildExportFile(runtime, part, task));
  return files;
}

/** Parses a CSV in the German dialect of the default profile, to one object per row. */
export function parseCsv(bytes) {
  return parse(Buffer.from(bytes), { bom: true, columns: true, delimiter: ';' });
}

export async function openArchive({ bytes }) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const readBytes = (path) => zip.file(path).async('uint8array');
  return {
    paths: Object.keys(zip.files).filter((path) => !path.endsWith('/')),
    readBytes,
    readRows: async (path) => parseCsv(await readBytes(path)),
  };
}

export async function exportArchive(runtime, range) {
  const [file] = await exportFiles(runtime, { range });
  return openArchive(file);
}

export async function exportJournal(runtime, range) {
  const [file] = await exportFiles(runtime, { format: 'csv', range });
  return parseCsv(file.bytes);
}

/** Sums a column of euro amounts to cents. */
export function sumColumn(rows, heading) {
  return rows.reduce((total, row) => total + Number(row[heading].replace(',', '')), 0);
}
