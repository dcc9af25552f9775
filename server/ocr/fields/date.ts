import { isExists } from 'date-fns/isExists';

import { getConfidenceFactor, getSearchText, type TextLine } from './text-line';

import type { Candidate } from './candidates';
import type { DateOrder } from '@/domain/date-order';
import type { IsoDate } from '@/domain/dates';

export interface DateOptions {
  /** Resolves dates such as 03/04/2027. */
  dateOrder: DateOrder;
  /** Later dates are misread, or are not the date of purchase. */
  latestDate: IsoDate;
}

const EARLIEST_DATE = '2000-01-01';

/** English and German names, without diacritics. */
const MONTH_NAMES = [
  'jan(?:uary?|ner)?',
  'feb(?:ruary?)?',
  'mar(?:ch|[sz])?|mrz',
  'apr(?:il)?',
  'ma[iy]',
  'jun[ei]?',
  'jul[iy]?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'o[ck]t(?:ober)?',
  'nov(?:ember)?',
  'de[cz](?:ember)?',
];
const MONTH_NAME = `(?<month>${MONTH_NAMES.join('|')})`;
// The boundaries exclude parts of phone numbers and document numbers.
const START = '(?<!\\d[./-]?)';
const YEAR = '(?<year>20\\d\\d|\\d\\d(?![./:-]?\\d))';
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';

const DATE_PATTERNS = [
  `${START}(?<year>20\\d\\d)[./-](?<month>\\d\\d?)[./-](?<day>\\d\\d?)(?![/-]?\\d)`,
  `${START}${DAY} ?(?<separator>[/-]) ?(?<month>\\d\\d?) ?\\k<separator> ?${YEAR}`,
  `${START}${DAY}[.,] ?(?<month>\\d\\d?)(?:\\.|[.,] ?(?=20\\d\\d))${YEAR}`,
  `${START}${DAY}[ ./-]{0,3}${MONTH_NAME}[ .,/'’-]{0,3}${YEAR}`,
  `\\b${MONTH_NAME}[ ./-]{0,2}${DAY}[ .,/'’-]{1,3}${YEAR}`,
].map((source) => new RegExp(source, 'g'));

const DATE_LABEL = /date|datum|issued|\bvom\b/;
const DEADLINE_LABEL =
  /\b(?:due|until|till|thru|by|before|exp\w*|valid|bis|fallig\w*|zahlungsziel)\b[^\d]{0,12}$/;
const SECONDARY_LABEL = /(?:deliver|ship|order date|period|liefer|leistung|bestell|zeitraum)\D*$/;
const TIME_PATTERN = /\d ?: ?[0-5]\d/;
/** What remains of a misread date: digits around separators, a year, or a month beside a number. */
const DATE_FRAGMENT = new RegExp(
  `\\d ?/ ?\\d|[.,/-] ?\\w{1,3} ?[.,/-] ?\\d|\\b20\\d\\d\\b|${MONTH_NAME}\\W{0,3}\\d`,
);

function buildDate(year: number, month: number, day: number): IsoDate | null {
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function parseDate(parts: Record<string, string>, options: DateOptions): IsoDate | null {
  const { year: yearText, month: monthText = '', day: dayText, separator } = parts;
  const year = 2000 + (Number(yearText) % 100);
  const month = Number(monthText) || MONTH_NAMES.findIndex((name) => monthText.match(name)) + 1;
  const day = Number(dayText);

  const dates = [buildDate(year, month, day)];
  // Only dates with slashes or hyphens are written in both orders.
  if (separator) dates.push(buildDate(year, day, month));
  if (options.dateOrder === 'month_first') dates.reverse();
  return dates.find((date) => date && date >= EARLIEST_DATE && date <= options.latestDate) ?? null;
}

function scoreContext(label: string, text: string): number {
  if (DEADLINE_LABEL.test(label)) return 0;
  if (SECONDARY_LABEL.test(label)) return 0.7;
  return 1.5 + (DATE_LABEL.test(label) ? 1.5 : 0) + (TIME_PATTERN.test(text) ? 1 : 0);
}

function findLineDates(line: TextLine, options: DateOptions): Candidate<IsoDate>[] {
  const text = getSearchText(line).replace(/(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/g, '0');
  return DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap((match) => {
    const value = parseDate(match.groups ?? {}, options);
    const score = scoreContext(text.slice(0, match.index), text);
    return value && score > 0
      ? { value, score: score * getConfidenceFactor(line, match.index) }
      : [];
  });
}

export function mayContainDate(line: TextLine): boolean {
  const text = getSearchText(line);
  return [DATE_LABEL, TIME_PATTERN, DATE_FRAGMENT].some((pattern) => pattern.test(text));
}

const FIRST_DATE_FACTOR = 1.4;

/** Scores the dates on a receipt. The date of purchase is usually labelled, timed or first. */
export function findDateCandidates(lines: TextLine[], options: DateOptions): Candidate<IsoDate>[] {
  return lines
    .flatMap((line) => findLineDates(line, options))
    .map(({ value, score }, index) => ({
      value,
      score: index === 0 ? score * FIRST_DATE_FACTOR : score,
    }));
}
