import { hasAmount } from './amount-lines';
import {
  ENGLISH_LEGAL_FORM,
  GERMAN_LEGAL_FORM,
  ITEM_TABLE_HEADING,
  KIND_OF_BUSINESS,
  RECIPIENT_LABEL,
} from './header-patterns';
import {
  countWordsBefore,
  getMeanConfidence,
  getSearchText,
  type TextLine,
  type Word,
} from './text-line';

const MAX_HEADER_LINES = 10;
const MIN_WORD_CONFIDENCE = 50;
const MIN_LINE_CONFIDENCE = 55;

export function findLegalForm(text: string): { startIndex: number; endIndex: number } | null {
  const match = ENGLISH_LEGAL_FORM.exec(text) ?? GERMAN_LEGAL_FORM.exec(text);
  return match && { startIndex: match.index, endIndex: match.index + match[0].length };
}

function isLegibleWord({ text, confidence }: Word): boolean {
  return (
    /[\p{L}\d&]/u.test(text) &&
    (confidence >= MIN_WORD_CONFIDENCE || /\p{L}{4}|(\p{Lu})(?!\1)\p{Lu}{2}/u.test(text))
  );
}

/** Removes the marks that logos, paper edges and decoration leave at either end of a line. */
function trimNoise(line: TextLine): TextLine {
  const legalFormEndIndex = findLegalForm(getSearchText(line))?.endIndex ?? 0;
  const wordCount = Math.max(
    countWordsBefore(line, legalFormEndIndex),
    line.findLastIndex(isLegibleWord) + 1,
  );
  return line.slice(line.findIndex(isLegibleWord), wordCount);
}

function isLegibleLine(line: TextLine): boolean {
  const text = getSearchText(line);
  if (text.length < 3) return false;
  return (
    getMeanConfidence(line) >= MIN_LINE_CONFIDENCE ||
    /\d{4}/.test(text) ||
    findLegalForm(text) !== null
  );
}

/** Whether `text` is the end of a wrapped name, such as "& Sons" or "Trading Co. Ltd". */
function isNameContinuation(text: string): boolean {
  const ownWords = text
    .slice(0, findLegalForm(text)?.startIndex)
    .replace(KIND_OF_BUSINESS, '')
    .replace(/\bco\b|\(\w+\)/g, '');
  const isSuffix = findLegalForm(text) !== null || KIND_OF_BUSINESS.test(text);
  return /^& \w/.test(text) || (isSuffix && !/\w/.test(ownWords));
}

/** Returns the legible lines above the recipient and the items, with wrapped names joined. */
export function getHeaderLines(lines: TextLine[]): TextLine[] {
  const headerLines: TextLine[] = [];
  for (const line of lines.map(trimNoise).filter(isLegibleLine)) {
    const text = getSearchText(line);
    if (headerLines.length === MAX_HEADER_LINES || RECIPIENT_LABEL.test(text)) break;
    if (ITEM_TABLE_HEADING.test(text) || (headerLines.length > 1 && hasAmount(line))) break;
    const nameStart = isNameContinuation(text) ? (headerLines.pop() ?? []) : [];
    headerLines.push([...nameStart, ...line]);
  }
  return headerLines;
}
