import { parse, type Info } from 'csv-parse/sync';
import { isValid } from 'date-fns/isValid';
import { parse as parseDateText } from 'date-fns/parse';

import { toLocalDate, type IsoDate } from '@/domain/dates';
import { EXCHANGE_RATE_SCALE } from '@/domain/decimal';
import { parseNumberInput, type DecimalMark } from '@/domain/number-input';
import { currencySchema } from '@/domain/records/fields';

import type { ReferenceRate } from './tables';

interface Row {
  lineNumber: number;
  cells: string[];
}

const HEADER_PATTERN = /^[\ufeff "]*date[ "]*([,;\t|])[ "]*[a-z]{3}\b/im;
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

/** Returns the header and the rows below it. The header's first delimiter applies to all. */
function readRows(text: string): Row[] {
  const header = HEADER_PATTERN.exec(text);
  if (!header) return [];
  // Blanking the text above the header, rather than cutting it, preserves the line numbers.
  const csv = text.slice(0, header.index).replace(/./g, '') + text.slice(header.index);
  const records = parse(csv, {
    delimiter: header[1],
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({ lineNumber: info.lines, cells: record }));
}

function parseCurrencies(header: Row): string[] {
  const names = header.cells.slice(1, header.cells.findLastIndex(Boolean) + 1);
  const currencies = names.map((name) => name.toUpperCase());
  for (const [index, currency] of currencies.entries()) {
    if (!currencySchema.safeParse(currency).success) {
      throwLineError(header, `"${currency}" is not a three-letter currency code`);
    }
    if (currencies.indexOf(currency) < index) throwLineError(header, `${currency} occurs twice`);
  }
  return currencies;
}

function parseDate(row: Row, latestDate: IsoDate): IsoDate {
  const [text = ''] = row.cells;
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
  currencies: string[],
  decimalMark: DecimalMark,
  latestDate: IsoDate,
): ReferenceRate[] {
  const date = parseDate(row, latestDate);
  const values = row.cells.slice(1);
  if (values.length < currencies.length || values.slice(currencies.length).some(Boolean)) {
    const valueCount = values.findLastIndex(Boolean) + 1;
    throwLineError(row, `expected ${currencies.length} rates, found ${valueCount}`);
  }
  return currencies.flatMap((currency, index) => {
    const text = values[index] ?? '';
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
  const currencies = parseCurrencies(header);
  // A comma before exactly three digits could also be a group separator.
  const hasDecimalComma = rows.some(({ cells }) =>
    cells.some((cell) => /,(?!\d{3}$)\d+$/.test(cell)),
  );

  const ratesByKey = new Map<string, ReferenceRate>();
  for (const row of rows) {
    for (const rate of parseRow(row, currencies, hasDecimalComma ? ',' : '.', latestDate)) {
      const key = `${rate.currency} on ${rate.date}`;
      const { unitsPerEuro } = ratesByKey.get(key) ?? rate;
      if (unitsPerEuro !== rate.unitsPerEuro) throwLineError(row, `${key} has two different rates`);
      ratesByKey.set(key, rate);
    }
  }
  if (ratesByKey.size === 0) throw new Error('The file has a header but no rates');
  return [...ratesByKey.values()];
}
