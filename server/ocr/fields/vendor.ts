import { sumBy } from '@/domain/decimal';

import { hasAmount } from './amount-lines';
import { getLineText, getSearchText, type TextLine, type Word } from './text-line';

import type { Candidate } from './candidates';

const MAX_HEADER_LINES = 10;
const MIN_WORD_CONFIDENCE = 50;
const MIN_NAME_CONFIDENCE = 60;
const MAX_NAME_WORDS = 9;
/** By rank among the header's possible names. */
const POSITION_SCORES = [3, 1.5, 1];

const ENGLISH_LEGAL_FORM =
  /\b(?:ltd|limited|llc|llp|plc|inc|corp|pty|pte|s[do0]n\W*\w{2,3}|bhd|berhad|s\/b)\b\.?/;
// On a German till receipt this line often names a franchisee, so it counts for less.
const GERMAN_LEGAL_FORM = /\b(?:g[a-z]bh(?: ?& ?co\.? ?(?:kg|ohg))?|ag|kg|ohg|gbr|ug|e\. ?k)\b\.?/;
const REGISTRATION_NUMBER = /\d{5,}[ -]?[a-z]\b|\b(?:co|company|reg)\W+(?:reg\W+)?no\b/;
const ADDRESS =
  /\b\d{4,5}\b|^(?:no|lot|unit|level)\W*\w?\W?\d|\b(?:jalan|jln)\b|(?:stra(?:ss|ß|b)e|str\.?|platz|weg|allee|damm|gasse|ring) ?\d|\d.* (?:street|st|road|rd|avenue|ave|lane|drive|dr|blvd|way|rue)\b/;
const CONTACT_OR_TAX_ID =
  /\b(?:tel|telefon|phone|fax|e-?mail|www|http|gst|vat|ust|uid)\b|steuer|\w@\w|\.(?:com|de)\b/;
const GENERIC_TEXT =
  /invoice|receipt|rechnung|quittung|beleg|kassenbon|\b(?:bon|bill|tax|official|copy|kopie|duplicate|cash|sales?$|guest check|thanks?|danke?|wiedersehen|welcome|willkommen|table|tisch|order|date|datum|cashier|kasse|total|summe|page|seite)\b|:/;
const GREETING_PREFIX =
  /^(?:welcome to|(?:herzlich )?willkommen (?:bei|im|in)|thank(?:s| you) for (?:shopping|dining) (?:at|with)) /;
const TITLE_SUFFIX = / (?:(?:tax )?invoice|receipt|rechnung|quittung)$/;
const RECIPIENT_LABEL = /\b(?:bill(?:ed)?|sold|ship|invoice) to\b|rechnungsadresse|empfanger/;
const WEB_DOMAIN =
  /(?:www ?[.,] ?|@|\/\/)([a-z\d-]{3,})|([a-z\d-]{3,}) ?\. ?(?:com|net|de|at|ch|co)\b/g;

function getComparisonKey(text: string): string {
  return text.replace(/[^a-z\d]/g, '');
}

function getMeanConfidence(words: TextLine): number {
  const characterCount = sumBy(words, (word) => word.text.length);
  return sumBy(words, (word) => word.confidence * word.text.length) / characterCount;
}

function isReadableWord({ text, confidence }: Word): boolean {
  return /[\p{L}\d]/u.test(text) && (confidence >= MIN_WORD_CONFIDENCE || /\p{L}{4}/u.test(text));
}

/** Removes the marks that logos, paper edges and decoration leave at either end of a line. */
function trimNoise(line: TextLine): TextLine {
  const legalFormIndex = ENGLISH_LEGAL_FORM.exec(getSearchText(line));
  const endIndex = legalFormIndex
    ? countWordsBefore(line, legalFormIndex.index + legalFormIndex[0].length)
    : 0;
  return line.slice(
    line.findIndex(isReadableWord),
    Math.max(endIndex, line.findLastIndex(isReadableWord) + 1),
  );
}

function countWordsBefore(line: TextLine, textIndex: number): number {
  return getLineText(line).slice(0, textIndex).split(' ').filter(Boolean).length;
}

/** Cuts a line down to the name in it: after a greeting, and before a number, address or title. */
function extractName(line: TextLine): TextLine {
  const text = getSearchText(line);
  const startIndex = GREETING_PREFIX.exec(text)?.[0].length ?? 0;
  const endIndexes = [/ \(?[a-z]{0,2}\d{5,}/, / [|·•] /, TITLE_SUFFIX].map(
    (pattern) => pattern.exec(text)?.index ?? text.length,
  );
  const legalForm = ENGLISH_LEGAL_FORM.exec(text) ?? GERMAN_LEGAL_FORM.exec(text);
  if (legalForm && /[\d(]/.test(text.slice(legalForm.index))) {
    endIndexes.push(legalForm.index + legalForm[0].length);
  }
  return line.slice(
    countWordsBefore(line, startIndex),
    countWordsBefore(line, Math.min(...endIndexes)),
  );
}

function isPossibleName(words: TextLine): boolean {
  const text = getSearchText(words);
  const letterCount = text.replace(/[^a-z&]/g, '').length;
  if (letterCount < 3 || letterCount < text.length / 2 || words.length > MAX_NAME_WORDS)
    return false;
  if (!/[a-z&.]{3}/.test(text)) return false;
  return (
    ENGLISH_LEGAL_FORM.test(text) ||
    ![ADDRESS, CONTACT_OR_TAX_ID, GENERIC_TEXT, REGISTRATION_NUMBER].some((pattern) =>
      pattern.test(text),
    )
  );
}

/** Returns the readable lines above the recipient and the items, with wrapped names joined. */
function getHeaderLines(lines: TextLine[]): TextLine[] {
  const headerLines: TextLine[] = [];
  for (const line of lines.map(trimNoise)) {
    const text = getSearchText(line);
    if (text.length < 3 || (getMeanConfidence(line) < MIN_NAME_CONFIDENCE && !/\d{4}/.test(text)))
      continue;
    if (headerLines.length === MAX_HEADER_LINES || RECIPIENT_LABEL.test(text)) break;
    if (headerLines.length > 1 && hasAmount(line)) break;
    const legalForm = ENGLISH_LEGAL_FORM.exec(text) ?? GERMAN_LEGAL_FORM.exec(text);
    const isContinuation =
      text.startsWith('&') ||
      (legalForm !== null && /^(?:\W|co\b|\b\w\b)*$/.test(text.slice(0, legalForm.index)));
    headerLines.push([...((isContinuation && headerLines.pop()) || []), ...line]);
  }
  return headerLines;
}

/** Returns the first words of `name` if they spell one of the receipt's web domains. */
function findBrand(name: TextLine, domains: string[]): TextLine | undefined {
  return name
    .map((_word, index) => name.slice(0, index + 1))
    .find((prefix) => domains.includes(getComparisonKey(getSearchText(prefix))));
}

/** Scores the lines at the top of a receipt by how much each looks like the seller's name. */
export function findVendorCandidates(lines: TextLine[]): Candidate<string>[] {
  const domains = [...lines.map(getSearchText).join('\n').matchAll(WEB_DOMAIN)].map((match) =>
    getComparisonKey(match[1] ?? match[2] ?? ''),
  );
  const headerLines = getHeaderLines(lines);
  const headerTexts = headerLines.map(getSearchText);

  const names = headerLines
    .map((line, index) => ({ name: extractName(line), index }))
    .filter(
      ({ name }) =>
        isPossibleName(name) && !hasAmount(name) && getMeanConfidence(name) >= MIN_NAME_CONFIDENCE,
    );
  return names.map(({ name, index }, rank) => {
    const text = getSearchText(name);
    const nextText = headerTexts[index + 1] ?? '';
    const isRegisteredName = ENGLISH_LEGAL_FORM.test(text);
    const brand = findBrand(name, domains);
    // A name below the seller's address is usually the customer's.
    const isBelowAddress = headerTexts
      .slice(names[0]?.index, index)
      .some((other) => ADDRESS.test(other));

    let score = POSITION_SCORES[rank] ?? 0.5;
    if (isRegisteredName) score += 3.5;
    if (GERMAN_LEGAL_FORM.test(text)) score += 0.5;
    if (
      REGISTRATION_NUMBER.test(`${headerTexts[index]} ${nextText}`) &&
      !ENGLISH_LEGAL_FORM.test(nextText)
    )
      score += 2;
    else if (ADDRESS.test(nextText)) score += 0.75;
    if (brand) score += 2.5;
    if (isBelowAddress) score /= 3;

    const words = brand && !isRegisteredName ? brand : name;
    const value = getLineText(words)
      .replaceAll('ı', 'i')
      .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
    return { value, score: score * (getMeanConfidence(words) / 100) ** 2 };
  });
}
