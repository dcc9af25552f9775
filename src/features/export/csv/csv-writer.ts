import { formatNumberInput } from '@/domain/number-input';

import type { Checkpoint } from '../checkpoint';
import type { Country } from '@/domain/countries';

// Excel reads a file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// The last four are the full-width forms, which East Asian spreadsheets evaluate too.
const FORMULA_START = /^\s*[=+\-@\uff1d\uff0b\uff0d\uff20]/;
// Any separator is quoted, since an import dialog may split on more than the file's own.
const SPECIAL_CHARACTER = /[",;\t\r\n]/;

export type CsvDialect = Pick<Country, 'csvSeparator' | 'decimalMark'>;

export interface CsvNumber {
  scaledValue: number;
  scale: number;
  minDecimals?: number;
}

export type CsvCell = string | CsvNumber | null;

export interface CsvTable {
  headings: string[];
  rowCount: number;
  getCells(rowIndex: number): CsvCell[];
}

/** `columns` maps each heading to its cell. Cells are computed as they are written. */
export function defineTable<Row>(
  rows: readonly Row[],
  columns: Record<string, (row: Row) => CsvCell>,
): CsvTable {
  const cellGetters = Object.values(columns);
  return {
    headings: Object.keys(columns),
    rowCount: rows.length,
    getCells: (rowIndex) => cellGetters.map((getCell) => getCell(rows[rowIndex] as Row)),
  };
}

function encodeText(text: string): string {
  const inertText = FORMULA_START.test(text) ? `'${text}` : text;
  return SPECIAL_CHARACTER.test(inertText) ? `"${inertText.replaceAll('"', '""')}"` : inertText;
}

function encodeCell(cell: CsvCell, { decimalMark }: CsvDialect): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return encodeText(cell);
  const { scaledValue, scale, minDecimals } = cell;
  return formatNumberInput(scaledValue, { scale, minDecimals, decimalMark });
}

function encodeLine(cells: CsvCell[], dialect: CsvDialect): string {
  return cells.map((cell) => encodeCell(cell, dialect)).join(dialect.csvSeparator) + LINE_END;
}

/** Encodes `table` as RFC 4180 text in UTF-8, in which no text cell can be read as a formula. */
export async function encodeCsv(
  table: CsvTable,
  dialect: CsvDialect,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const lines = [BYTE_ORDER_MARK + encodeLine(table.headings, dialect)];
  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex++) {
    lines.push(encodeLine(table.getCells(rowIndex), dialect));
    await checkpoint();
  }
  return new TextEncoder().encode(lines.join(''));
}
