import type { TextLine } from '../../server/ocr/fields/text-line';

/** Converts text, with ` / ` between lines, to recognised words. */
export function buildLines(text: string, confidence = 92): TextLine[] {
  return text
    .split(' / ')
    .map((line) => line.split(' ').map((word) => ({ text: word, confidence })));
}
