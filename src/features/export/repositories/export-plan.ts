import { getCountry } from '@/domain/countries';
import { sumBy } from '@/domain/decimal';
import { toFileStem } from '@/domain/file-name';

import {
  listAttachments,
  locateAttachments,
  type Attachment,
  type LocatedAttachment,
} from './attachments';
import { loadExportRecords, type ExportRecords } from './export-records';
import { defineArchiveTables } from '../csv/archive-tables';
import { encodeCsv, type CsvDialect } from '../csv/csv-writer';
import { defineJournalTable } from '../csv/journal-table';
import { createTableContext } from '../csv/table-context';

import type { Checkpoint } from '../checkpoint';
import type { ZipEntry } from '../zip-writer';
import type { DateRange, IsoDate } from '@/domain/dates';
import type { PdfRuntime } from '@/features/pdf/repositories/document-pdf';

/** The limit of a part's content. Decrypting, archiving and sharing each copy it in memory. */
export const MAX_PART_BYTES = 15_000_000;
const MAX_BUSINESS_NAME_LENGTH = 40;

export type ExportFormat = 'zip' | 'csv';

export const FORMAT_LABELS: Record<ExportFormat, string> = { zip: 'ZIP archive', csv: 'CSV file' };

export interface ExportRequest {
  format: ExportFormat;
  range: DateRange;
  today: IsoDate;
}

export interface ExportProgress {
  /** Text for the user. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface ExportTask {
  checkpoint: Checkpoint;
  onProgress(progress: ExportProgress): void;
}

/** One file for the share sheet. An archive's attachments are not read until it is built. */
export type ExportPart = { fileName: string; byteLength: number } & (
  { format: 'csv'; bytes: Uint8Array } | ({ format: 'zip' } & ArchiveContents)
);

export interface ArchiveContents {
  dialect: CsvDialect;
  tables: ZipEntry[];
  attachments: LocatedAttachment[];
  missingAttachments: Attachment[];
}

function getExportStem({ profile }: ExportRecords, range: DateRange): string {
  const businessName = toFileStem(profile.name, MAX_BUSINESS_NAME_LENGTH);
  return `${businessName}-${range.startDate}-to-${range.endDate}`;
}

/** Fills parts in order. The first one starts with `tableByteLength` bytes. */
function groupIntoParts(
  attachments: LocatedAttachment[],
  tableByteLength: number,
): { attachments: LocatedAttachment[]; byteLength: number }[] {
  let group = { attachments: [] as LocatedAttachment[], byteLength: tableByteLength };
  const groups = [group];
  for (const attachment of attachments) {
    if (group.byteLength + attachment.byteLength > MAX_PART_BYTES) {
      group = { attachments: [], byteLength: 0 };
      groups.push(group);
    }
    group.attachments.push(attachment);
    group.byteLength += attachment.byteLength;
  }
  return groups;
}

async function planJournal(
  records: ExportRecords,
  { range, today }: ExportRequest,
  { checkpoint }: ExportTask,
): Promise<ExportPart[]> {
  const { profile } = records;
  const table = defineJournalTable(records, createTableContext(profile, today));
  const bytes = await encodeCsv(table, getCountry(profile.address.country), checkpoint);
  const fileName = `${getExportStem(records, range)}.csv`;
  return [{ format: 'csv', fileName, bytes, byteLength: bytes.byteLength }];
}

async function planArchive(
  runtime: PdfRuntime,
  records: ExportRecords,
  { range, today }: ExportRequest,
  { checkpoint, onProgress }: ExportTask,
): Promise<ExportPart[]> {
  const { located, missing } = await locateAttachments(runtime, listAttachments(records), {
    checkpoint,
    onProgress: (completedCount, totalCount) =>
      onProgress({
        label: `Preparing file ${completedCount + 1} of ${totalCount}`,
        fraction: completedCount / totalCount,
      }),
  });

  const dialect = getCountry(records.profile.address.country);
  const paths = new Map(located.map(({ id, path }) => [id, path]));
  const context = createTableContext(records.profile, today, paths);
  const tables: ZipEntry[] = [];
  for (const [path, table] of Object.entries(defineArchiveTables(records, context))) {
    tables.push({ path, bytes: await encodeCsv(table, dialect, checkpoint) });
  }

  const stem = getExportStem(records, range);
  const tableByteLength = sumBy(tables, ({ bytes }) => bytes.byteLength);
  const groups = groupIntoParts(located, tableByteLength);
  return groups.map((group, index) => ({
    ...group,
    format: 'zip',
    fileName:
      groups.length === 1 ? `${stem}.zip` : `${stem}-part-${index + 1}-of-${groups.length}.zip`,
    dialect,
    tables: index === 0 ? tables : [],
    missingAttachments: index === 0 ? missing : [],
  }));
}

/** Reads the period's records, obtains their missing files and returns at least one part. */
export async function planExport(
  runtime: PdfRuntime,
  request: ExportRequest,
  task: ExportTask,
): Promise<ExportPart[]> {
  task.onProgress({ label: 'Reading your records', fraction: 0 });
  const records = await runtime.store.read((db) =>
    loadExportRecords(db, request.range, task.checkpoint),
  );
  return request.format === 'csv'
    ? planJournal(records, request, task)
    : planArchive(runtime, records, request, task);
}
