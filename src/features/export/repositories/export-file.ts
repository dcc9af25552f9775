import { defineMissingFileTable, MISSING_FILES_PATH } from '../csv/archive-tables';
import { encodeCsv } from '../csv/csv-writer';
import { encodeZip } from '../zip-writer';
import { loadAttachment } from './attachments';

import type { ArchiveContents, ExportPart, ExportTask } from './export-plan';
import type { PdfRuntime } from '@/features/pdf/repositories/document-pdf';
import type { FileContent } from '@/services/services';

const READ_BATCH_SIZE = 4;

export interface ExportFile extends FileContent {
  fileName: string;
  /** The number of attachments that this file lists as missing. */
  missingCount: number;
}

async function buildArchive(
  runtime: PdfRuntime,
  { dialect, tables, attachments, missingAttachments }: ArchiveContents,
  { checkpoint, onProgress }: ExportTask,
): Promise<Pick<ExportFile, 'bytes' | 'missingCount'>> {
  // Reading is the first half of the progress, and archiving the second.
  const reportProgress = (fraction: number): void =>
    onProgress({ label: 'Packing files', fraction });
  const entries = [...tables];
  const missing = [...missingAttachments];
  for (let startIndex = 0; startIndex < attachments.length; startIndex += READ_BATCH_SIZE) {
    await checkpoint();
    reportProgress(startIndex / attachments.length / 2);
    const batch = attachments.slice(startIndex, startIndex + READ_BATCH_SIZE);
    const files = await Promise.all(batch.map((attachment) => loadAttachment(runtime, attachment)));
    for (const [index, attachment] of batch.entries()) {
      const file = files[index];
      if (file) entries.push({ path: attachment.path, bytes: file.bytes });
      else missing.push(attachment);
    }
  }
  if (missing.length > 0) {
    const bytes = await encodeCsv(defineMissingFileTable(missing), dialect, checkpoint);
    entries.push({ path: MISSING_FILES_PATH, bytes });
  }
  const bytes = await encodeZip(entries, checkpoint, (fraction) =>
    reportProgress((1 + fraction) / 2),
  );
  return { bytes, missingCount: missing.length };
}

/** Builds one part of an export. Only this part's attachments are held in memory. */
export async function buildExportFile(
  runtime: PdfRuntime,
  part: ExportPart,
  task: ExportTask,
): Promise<ExportFile> {
  const { fileName } = part;
  return part.format === 'csv'
    ? { fileName, mimeType: 'text/csv', bytes: part.bytes, missingCount: 0 }
    : { fileName, mimeType: 'application/zip', ...(await buildArchive(runtime, part, task)) };
}
