import { getCalendarYear, type IsoDate } from '../dates';

import type { DocumentType } from '../records/fields';
import type { NumberStart } from '../records/profile';

/** One run of sequence numbers. */
export type NumberSeries = Omit<NumberStart, 'sequence'>;

export interface NumberParts {
  type: DocumentType;
  seriesLetter: string;
  issueDate: IsoDate;
  sequence: number;
}

export const DEFAULT_NUMBER_PATTERN = '{YYYY}-{seq:4}';
export const MAX_SEQUENCE = 999_999_999;

const MAX_PATTERN_LENGTH = 40;
const YEAR_PLACEHOLDER = '{YYYY}';
const SEQUENCE_PLACEHOLDER = /\{seq(?::([1-9]))?\}/g;

const TYPE_PREFIXES: Record<DocumentType, string> = {
  invoice: '',
  estimate: 'EST-',
  delivery_note: 'DN-',
  reminder: 'REM-',
  cancellation: 'CAN-',
};

/** Trims `input`, and corrects case and spaces inside placeholders: `{ yyyy }` becomes `{YYYY}`. */
export function normaliseNumberPattern(input: string): string {
  return input
    .trim()
    .replace(/\{[^{}]*\}/g, (placeholder) => placeholder.replace(/\s/g, '').toLowerCase())
    .replaceAll('{yyyy}', YEAR_PLACEHOLDER);
}

/** Returns the user's message for an invalid normalised `pattern`, or null when it is valid. */
export function findNumberPatternError(pattern: string): string | null {
  if (pattern.length > MAX_PATTERN_LENGTH) return `Use at most ${MAX_PATTERN_LENGTH} characters.`;
  const literalText = pattern.replace(SEQUENCE_PLACEHOLDER, '0').replaceAll(YEAR_PLACEHOLDER, '0');
  if (/[{}]/.test(literalText)) {
    return 'Only {YYYY}, {seq} and {seq:1} to {seq:9} can stand in braces.';
  }
  const sequenceCount = pattern.match(SEQUENCE_PLACEHOLDER)?.length ?? 0;
  if (sequenceCount === 0) return 'Add {seq} or {seq:4} where the running number goes.';
  return sequenceCount > 1 ? 'Use {seq} only once.' : null;
}

export function formatDocumentNumber(pattern: string, parts: NumberParts): string {
  const letterPrefix = parts.seriesLetter === '' ? '' : `${parts.seriesLetter}-`;
  const number = pattern
    .replaceAll(YEAR_PLACEHOLDER, String(getCalendarYear(parts.issueDate)))
    .replace(
      SEQUENCE_PLACEHOLDER,
      (_placeholder, width = '1') =>
        letterPrefix + String(parts.sequence).padStart(Number(width), '0'),
    );
  return TYPE_PREFIXES[parts.type] + number;
}

/** A pattern with `{YYYY}` has one series a year; any other has one series for all years. */
export function getNumberSeries(
  pattern: string,
  { type, seriesLetter, issueDate }: Omit<NumberParts, 'sequence'>,
): NumberSeries {
  const year = pattern.includes(YEAR_PLACEHOLDER) ? getCalendarYear(issueDate) : null;
  return { type, seriesLetter, year };
}

function isSameSeries(first: NumberSeries, second: NumberSeries): boolean {
  return (
    first.type === second.type &&
    first.seriesLetter === second.seriesLetter &&
    first.year === second.year
  );
}

export function getNextSequence(
  numberStarts: readonly NumberStart[],
  series: NumberSeries,
  highestIssuedSequence: number,
): number {
  const start = numberStarts.find((candidate) => isSameSeries(candidate, series));
  return Math.max(highestIssuedSequence + 1, start?.sequence ?? 1);
}

/** Returns `numberStarts` with `series` continuing after `lastSequence`. 0 removes its start. */
export function replaceNumberStart(
  numberStarts: readonly NumberStart[],
  series: NumberSeries,
  lastSequence: number,
): NumberStart[] {
  const otherStarts = numberStarts.filter((start) => !isSameSeries(start, series));
  if (lastSequence === 0) return otherStarts;
  return [...otherStarts, { ...series, sequence: lastSequence + 1 }];
}
