import { toFileStem } from '@/domain/file-name';
import { ensureDocumentPdf, type PdfRuntime } from '@/features/pdf/repositories/document-pdf';
import { findRecords } from '@/storage/records';
import { storedFiles } from '@/storage/schema/local';
import { isAnyOf } from '@/storage/sql-helpers';

import type { Checkpoint } from '../checkpoint';
import type { ExportRecords } from './export-records';
import type { IsoDate } from '@/domain/dates';
import type { FileContent } from '@/services/services';
import type { Database } from '@/storage/database';

const DIRECTORIES = { pdf: 'pdf', receipt: 'receipts' };

/** A file that a row of the export refers to. */
export interface Attachment {
  kind: 'pdf' | 'receipt';
  /** The document's id for a PDF, and the file's id for a receipt. */
  id: string;
  date: IsoDate;
  title: string;
}

interface FileMetadata {
  fileId: string;
  mimeType: string;
  byteLength: number;
}

export interface LocatedAttachment extends Attachment, FileMetadata {
  /** Unique within the export, ignoring case. */
  path: string;
}

export interface LocateOptions {
  checkpoint: Checkpoint;
  /** Reports on the files that have to be downloaded or rendered. */
  onProgress(completedCount: number, totalCount: number): void;
}

/** Lists each file once. A payment brings its invoice's PDF, even from an earlier period. */
export function listAttachments({ invoices, payments, costs }: ExportRecords): Attachment[] {
  const attachments = new Map<string, Attachment>();
  for (const { documentId: id, documentNumber, invoice, date } of [...invoices, ...payments]) {
    if (attachments.has(id)) continue;
    attachments.set(id, {
      kind: 'pdf',
      id,
      date,
      title: `${documentNumber} ${invoice.clientName}`,
    });
  }
  for (const { receiptFileId: id, vendor, date } of costs) {
    if (id === null || attachments.has(id)) continue;
    attachments.set(id, { kind: 'receipt', id, date, title: `${date} ${vendor}` });
  }
  return [...attachments.values()];
}

/** Reads, downloads or renders the file. Resolves to null on failure, so the export goes on. */
async function obtainAttachment(
  runtime: PdfRuntime,
  { kind, id }: Attachment,
): Promise<(FileContent & { fileId: string }) | null> {
  try {
    if (kind === 'pdf') return await ensureDocumentPdf(runtime, id);
    const file = await runtime.files.loadFile(id);
    return file && { ...file, fileId: id };
  } catch (error) {
    console.warn(`Failed to load ${kind} attachment ${id}`, error);
    return null;
  }
}

/** Reads a located file, or obtains it again if its content is gone or unreadable. */
export async function loadAttachment(
  runtime: PdfRuntime,
  attachment: LocatedAttachment,
): Promise<FileContent | null> {
  const file = await runtime.files.loadFile(attachment.fileId).catch(() => null);
  return file ?? obtainAttachment(runtime, attachment);
}

/** Returns the metadata of the files that are on this phone, by attachment id. */
async function findLocalFiles(
  db: Database,
  attachments: Attachment[],
): Promise<Map<string, FileMetadata>> {
  const ids = attachments.map(({ id }) => id);
  const pdfRecords = await findRecords(db, 'documentPdf', ids);
  const getFileId = (id: string): string => pdfRecords.get(id)?.fileId ?? id;
  const rows = await db
    .select()
    .from(storedFiles)
    .where(isAnyOf(storedFiles.id, ids.map(getFileId)));
  const rowsByFileId = new Map(rows.map((row) => [row.id, row]));
  return new Map(
    ids.flatMap((id) => {
      const row = rowsByFileId.get(getFileId(id));
      return row
        ? [[id, { fileId: row.id, mimeType: row.mimeType, byteLength: row.byteLength }]]
        : [];
    }),
  );
}

function claimUniquePath(attachment: Attachment, mimeType: string, usedPaths: Set<string>): string {
  const stem = `${DIRECTORIES[attachment.kind]}/${toFileStem(attachment.title)}`;
  const extension = mimeType === 'image/jpeg' ? 'jpg' : toFileStem(mimeType.split('/')[1] ?? '');
  let path = `${stem}.${extension}`;
  for (let suffix = 2; usedPaths.has(path.toLowerCase()); suffix++) {
    path = `${stem}-${suffix}.${extension}`;
  }
  usedPaths.add(path.toLowerCase());
  return path;
}

/** Brings every absent file onto the phone, one at a time, and gives each its path and size. */
export async function locateAttachments(
  runtime: PdfRuntime,
  attachments: Attachment[],
  { checkpoint, onProgress }: LocateOptions,
): Promise<{ located: LocatedAttachment[]; missing: Attachment[] }> {
  const filesById = await runtime.store.read((db) => findLocalFiles(db, attachments));
  const absentAttachments = attachments.filter(({ id }) => !filesById.has(id));
  for (const [index, attachment] of absentAttachments.entries()) {
    await checkpoint();
    onProgress(index, absentAttachments.length);
    const file = await obtainAttachment(runtime, attachment);
    if (file === null) continue;
    const { fileId, mimeType, bytes } = file;
    filesById.set(attachment.id, { fileId, mimeType, byteLength: bytes.byteLength });
  }

  const located: LocatedAttachment[] = [];
  const usedPaths = new Set<string>();
  for (const attachment of attachments) {
    await checkpoint();
    const file = filesById.get(attachment.id);
    if (file === undefined) continue;
    const path = claimUniquePath(attachment, file.mimeType, usedPaths);
    located.push({ ...attachment, ...file, path });
  }
  return { located, missing: attachments.filter(({ id }) => !filesById.has(id)) };
}
