import { hasAmount } from './amount-lines';
import { findLegalForm, getHeaderLines } from './header-lines';
import {
  ADDRESS,
  CONTACT_OR_TAX_ID,
  ENGLISH_LEGAL_FORM,
  GENERIC_TEXT,
  GERMAN_LEGAL_FORM,
  KIND_OF_BUSINESS,
  NAME_PREFIX,
  REGISTRATION_NUMBER,
  TITLE_SUFFIX,
  WEB_DOMAIN,
} from './header-patterns';
import {
  countWordsBefore,
  getLineText,
  getMeanConfidence,
  getSearchText,
  type TextLine,
} from './text-line';

import type { Candidate } from './candidates';

const MAX_NAME_WORDS = 9;
const MIN_BRAND_LENGTH = 3;
/** By rank among the header's possible names. */
const POSITION_SCORES = [3, 1.5, 1];
const ENGLISH_LEGAL_FORM_SCORE = 3.5;
/** On a German till receipt the company is often a franchisee that the customer does not know. */
const GERMAN_LEGAL_FORM_SCORE = 0.5;
const KIND_OF_BUSINESS_SCORE = 0.75;
const REGISTRATION_NUMBER_SCORE = 2;
const ABOVE_ADDRESS_SCORE = 0.75;
const BRAND_SCORE = 2.5;
/** A name below the seller's address is usually the customer's. */
const BELOW_ADDRESS_FACTOR = 1 / 3;

const NAME_TERMINATORS = [/ \(?[a-z]{0,2}\d{5,}/, / [|·•] /, TITLE_SUFFIX];
const NON_NAME_PATTERNS = [ADDRESS, CONTACT_OR_TAX_ID, GENERIC_TEXT, REGISTRATION_NUMBER];

function getComparisonKey(text: string): string {
  return text.replace(/[^a-z\d]/g, '');
}

/** Cuts a line down to the name in it: after a greeting, and before a number, address or title. */
function extractName(line: TextLine): TextLine {
  const text = getSearchText(line);
  const startIndex = NAME_PREFIX.exec(text)?.[0].length ?? 0;
  const endIndexes = NAME_TERMINATORS.map((pattern) => pattern.exec(text)?.index ?? text.length);
  // A legal form that only plain words follow is probably a misread part of the name.
  const legalForm = findLegalForm(text);
  if (legalForm && /[^a-z ]|^.{0,3}$/.test(text.slice(legalForm.endIndex))) {
    endIndexes.push(legalForm.endIndex);
  }
  const endIndex = Math.min(...endIndexes);
  return line.slice(countWordsBefore(line, startIndex), countWordsBefore(line, endIndex));
}

function isPossibleName(name: TextLine): boolean {
  const text = getSearchText(name);
  const letterCount = text.replace(/[^a-z&]/g, '').length;
  const isMostlyLetters = letterCount >= 3 && letterCount > text.replaceAll(' ', '').length / 2;
  if (!isMostlyLetters || !/\S{3}/.test(text) || name.length > MAX_NAME_WORDS) return false;
  if (hasAmount(name)) return false;
  return findLegalForm(text) !== null || !NON_NAME_PATTERNS.some((pattern) => pattern.test(text));
}

/** Returns the first words of `name` if they spell one of `brands`. */
function findBrand(name: TextLine, brands: string[]): TextLine | undefined {
  const keys = brands.map(getComparisonKey).filter((key) => key.length >= MIN_BRAND_LENGTH);
  return name
    .map((_word, index) => name.slice(0, index + 1))
    .findLast((prefix) => keys.includes(getComparisonKey(getSearchText(prefix))));
}

/** Returns the first words of `name` if they repeat a line above it, however low its confidence. */
function findLogoText(name: TextLine, lines: TextLine[]): string | undefined {
  const lineIndex = lines.findIndex((line) => line.some((word) => name.includes(word)));
  const brand = findBrand(name, lines.slice(0, lineIndex).map(getSearchText));
  return brand && getSearchText(brand);
}

function scoreWording(text: string): number {
  if (ENGLISH_LEGAL_FORM.test(text)) return ENGLISH_LEGAL_FORM_SCORE;
  if (GERMAN_LEGAL_FORM.test(text)) return GERMAN_LEGAL_FORM_SCORE;
  return KIND_OF_BUSINESS.test(text) ? KIND_OF_BUSINESS_SCORE : 0;
}

function scoreFollowingText(lineText = '', nextText = ''): number {
  if (findLegalForm(nextText)) return 0;
  if (REGISTRATION_NUMBER.test(`${lineText} ${nextText}`)) return REGISTRATION_NUMBER_SCORE;
  return ADDRESS.test(nextText) ? ABOVE_ADDRESS_SCORE : 0;
}

/** From 0 to 1. Text without any capital letter is more often a misread logo or a slogan. */
function getLegibility(name: TextLine): number {
  return (getMeanConfidence(name) / 100) ** 2 * (/\p{Lu}/u.test(getLineText(name)) ? 1 : 0.75);
}

function formatName(name: TextLine): string {
  return getLineText(name)
    .replaceAll('ı', 'i')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
}

/** Scores the lines at the top of a receipt by how much each looks like the seller's name. */
export function findVendorCandidates(lines: TextLine[]): Candidate<string>[] {
  const domains = [...lines.map(getSearchText).join('\n').matchAll(WEB_DOMAIN)].map(
    (match) => match[1] ?? match[2] ?? '',
  );
  const headerLines = getHeaderLines(lines);
  const headerTexts = headerLines.map(getSearchText);
  const names = headerLines
    .map((line, index) => ({ name: extractName(line), index }))
    .filter(({ name }) => isPossibleName(name));
  const brands = [...domains, ...names.flatMap(({ name }) => findLogoText(name, lines) ?? [])];

  return names.map(({ name, index }, rank) => {
    const text = getSearchText(name);
    const brand = findBrand(name, brands);
    let score =
      (POSITION_SCORES[rank] ?? 0) +
      scoreWording(text) +
      scoreFollowingText(headerTexts[index], headerTexts[index + 1]) +
      (brand ? BRAND_SCORE : 0);
    const textsAbove = headerTexts.slice(names[0]?.index, index);
    if (textsAbove.some((textAbove) => ADDRESS.test(textAbove))) score *= BELOW_ADDRESS_FACTOR;

    // The words after a brand name a branch, unless they are part of a registered name.
    const words = brand && !ENGLISH_LEGAL_FORM.test(text) ? brand : name;
    return { value: formatName(words), score: score * getLegibility(words) };
  });
}
