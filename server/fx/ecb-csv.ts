import { parse, type Info } from 'csv-parse/sync';
import { isValid } from 'date-fns/isValid';
import { parse as parseDateText } from 'date-fns/parse';

import { toLocalDate, type IsoDate } from '@/domain/dates';
import { EXCHANGE_RATE_SCALE } from '@/domain/decimal';
import { parseNumberInput, type DecimalMark } from '@/domain/number-input';
import { currencySchema } from '@/domain/records/fields';

import type { ReferenceRate } from './tables';

interface Columns {
  dateIndex: number;
  currencies: { currency: string; index: number }[];
  /** Excludes the unnamed column after the ECB's trailing delimiter. */
  count: number;
}

interface Row {
  lineNumber: number;
  cells: string[];
}

/** The first line with a cell named Date. The group is the delimiter next to that cell. */
const HEADER_PATTERN = /^[\ufeff "]*date[ "]*([,;\t|])|^.*([,;\t|])[ "]*date[ "]*(?:\2|$)/im;
/** The ECB's two formats, then the unambiguous ones that spreadsheets save them in. */
const DATE_FORMATS = [
  'yyyy-MM-dd',
  'd MMMM yyyy',
  'd-MMM-yy',
  'd-MMM-yyyy',
  'd.M.yyyy',
  'yyyy/M/d',
  'MMMM d, yyyy',
];
const FIRST_EURO_DATE = '1999-01-01';
const MISSING_RATE_PATTERN = /^(?:#?n\/a|-)?$/i;

function throwLineError(row: Row, message: string): never {
  throw new Error(`Line ${row.lineNumber}: ${message}`);
}

/** Returns the header and the rows below it. */
function readRows(text: string): Row[] {
  const header = HEADER_PATTERN.exec(text);
  if (!header) return [];
  // Blanking the text above the header, rather than cutting it, preserves the line numbers.
  const csv = text.slice(0, header.index).replace(/./g, '') + text.slice(header.index);
  const records = parse(csv, {
    delimiter: header[1] ?? header[2],
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({
    lineNumber: info.lines,
    cells: record.map((cell) => cell.replace(/\s+/g, ' ').trim()),
  }));
}

/** Finds the columns by name. One that is neither the date nor a currency code is ignored. */
function parseHeader(header: Row): Columns {
  const names = header.cells.map((name) => name.toUpperCase());
  const currencies = names
    .map((currency, index) => ({ currency, index }))
    .filter(({ currency }) => currencySchema.safeParse(currency).success);
  for (const { currency, index } of currencies) {
    if (names.indexOf(currency) < index) throwLineError(header, `${currency} occurs twice`);
  }
  return { dateIndex: names.indexOf('DATE'), currencies, count: names.findLastIndex(Boolean) + 1 };
}

function parseDate(row: Row, { dateIndex }: Columns, latestDate: IsoDate): IsoDate {
  const text = row.cells[dateIndex] ?? '';
  for (const format of DATE_FORMATS) {
    const instant = parseDateText(
      text.replace(/[ T]00:00(:00)?$/, ''),
      format,
      new Date(latestDate),
    );
    if (!isValid(instant) || toLocalDate(instant) < FIRST_EURO_DATE) continue;
    // A future date would hide every rate that is loaded until then.
    if (toLocalDate(instant) > latestDate) throwLineError(row, `"${text}" is in the future`);
    return toLocalDate(instant);
  }
  return throwLineError(row, `the date "${text}" is invalid or ambiguous; write it as YYYY-MM-DD`);
}

function parseRow(
  row: Row,
  columns: Columns,
  decimalMark: DecimalMark,
  latestDate: IsoDate,
): ReferenceRate[] {
  if (row.cells.length < columns.count || row.cells.slice(columns.count).some(Boolean)) {
    const valueCount = row.cells.findLastIndex(Boolean) + 1;
    throwLineError(row, `expected ${columns.count} values, found ${valueCount}`);
  }
  const date = parseDate(row, columns, latestDate);
  return columns.currencies.flatMap(({ currency, index }) => {
    const text = row.cells[index] ?? '';
    if (MISSING_RATE_PATTERN.test(text)) return [];
    const result = parseNumberInput(text, { scale: EXCHANGE_RATE_SCALE, decimalMark });
    if (!result.ok || result.value.lte(0)) {
      const reason = `is not a positive number with at most ${EXCHANGE_RATE_SCALE} decimals after "${decimalMark}"`;
      throwLineError(row, `the ${currency} rate "${text}" ${reason}`);
    }
    return { currency, date, unitsPerEuro: result.value.toFixed() };
  });
}

/** Parses the ECB's daily or historical reference rates. An error names the line and the value. */
export function parseEcbCsv(text: string, latestDate: IsoDate): ReferenceRate[] {
  const [header, ...rows] = readRows(text);
  if (!header) throw new Error('Expected UTF-8 CSV text with a header such as "Date,USD,JPY"');
  const columns = parseHeader(header);
  // A comma before exactly three digits could also be a group separator.
  const hasDecimalComma = rows.some(({ cells }) =>
    cells.some((cell) => /,(?!\d{3}$)\d+$/.test(cell)),
  );

  const ratesByKey = new Map<string, ReferenceRate>();
  for (const row of rows) {
    for (const rate of parseRow(row, columns, hasDecimalComma ? ',' : '.', latestDate)) {
      const key = `${rate.currency} on ${rate.date}`;
      const { unitsPerEuro } = ratesByKey.get(key) ?? rate;
      if (unitsPerEuro !== rate.unitsPerEuro) throwLineError(row, `${key} has two different rates`);
      ratesByKey.set(key, rate);
    }
  }
  if (ratesByKey.size === 0) throw new Error('The file has a header but no rates');
  return [...ratesByKey.values()];
}
