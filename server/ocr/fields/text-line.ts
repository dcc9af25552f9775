import { sumBy } from '@/domain/decimal';

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** The recognised words of one printed line, from left to right. */
export type TextLine = Word[];

export function getLineText(line: TextLine): string {
  return line.map((word) => word.text).join(' ');
}

/** Returns the line in lower case without diacritics. Indexes match those of `getLineText`. */
export function getSearchText(line: TextLine): string {
  return getLineText(line)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[‚„]/g, ',');
}

/** Counts the words that start before `textIndex` of the line's text. */
export function countWordsBefore(line: TextLine, textIndex: number): number {
  return getLineText(line).slice(0, textIndex).split(' ').filter(Boolean).length;
}

/** Returns a factor from 0.5 to 1 for the confidence of the word at `textIndex` of the line. */
export function getConfidenceFactor(line: TextLine, textIndex: number): number {
  return 0.5 + (line[countWordsBefore(line, textIndex + 1) - 1]?.confidence ?? 0) / 200;
}

/** Weights each word's confidence by its length. */
export function getMeanConfidence(line: TextLine): number {
  const characterCount = sumBy(line, (word) => word.text.length);
  return sumBy(line, (word) => word.confidence * word.text.length) / characterCount;
}
