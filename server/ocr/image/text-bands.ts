import { type Component, findComponents } from './components';
import { type GreyImage, WHITE } from './grey-image';
import { getWeightedMedian } from './text-geometry';

import type { TextImage } from './clean-image';

/** Rows or columns from `start` up to, but not including, `end`. */
interface Range {
  start: number;
  end: number;
}

const INK_THRESHOLD = 180;
/** Two lines are separated where the row coverage falls below this fraction of both their peaks. */
const MAX_VALLEY_FRACTION = 0.15;
/** Slimmer components are the bars of a barcode or parts of a frame. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 6;

// These lengths are in multiples of the text height.
const MIN_CHARACTER_HEIGHT = 0.5;
/** Narrower marks that stand alone are speckles or the paper's edge. */
const MIN_WORD_WIDTH = 0.25;
const ROW_MARGIN = 0.35;
const COLUMN_MARGIN = 0.7;

function isCharacter({ width, height }: Component, textHeight: number): boolean {
  return height >= textHeight * MIN_CHARACTER_HEIGHT && height <= width * MAX_HEIGHT_TO_WIDTH_RATIO;
}

/** Returns, for each row, the summed width of the characters that cross it. */
function computeRowCoverage(characters: Component[], rowCount: number): number[] {
  const coverage = new Array<number>(rowCount).fill(0);
  for (const { top, width, height } of characters) {
    for (let row = top; row < top + height; row++) coverage[row] = (coverage[row] ?? 0) + width;
  }
  return coverage;
}

/** Divides the rows at the middle of each deep valley of `coverage`. */
function splitAtValleys(coverage: number[]): Range[] {
  const ranges: Range[] = [];
  let [start, peak] = [0, 0];
  let valley = { start: 0, end: 0, level: 0 };
  for (const [row, level] of coverage.entries()) {
    if (valley.level < Math.min(peak, level) * MAX_VALLEY_FRACTION) {
      const end = Math.floor((valley.start + valley.end) / 2);
      ranges.push({ start, end });
      [start, peak] = [end, 0];
    }
    if (level > peak || level < valley.level) valley = { start: row, end: row + 1, level };
    else if (level === valley.level) valley.end = row + 1;
    peak = Math.max(peak, level);
  }
  return [...ranges, { start, end: coverage.length }];
}

/** Returns the part of `rows` that is within `margin` pixels of the extent of `characters`. */
function trimRows(rows: Range, characters: Component[], margin: number): Range {
  const start = Math.min(...characters.map(({ top }) => top)) - margin;
  const end = Math.max(...characters.map(({ top, height }) => top + height)) + margin;
  return { start: Math.max(rows.start, start), end: Math.min(rows.end, end) };
}

function hasInk({ pixels, width }: GreyImage, column: number, rows: Range): boolean {
  for (let row = rows.start; row < rows.end; row++) {
    if ((pixels[row * width + column] ?? WHITE) < INK_THRESHOLD) return true;
  }
  return false;
}

/** Returns the groups of columns that have ink in `rows`, each with a margin. */
function findTextColumns(image: GreyImage, rows: Range, textHeight: number): Range[] {
  const margin = Math.round(textHeight * COLUMN_MARGIN);
  const ranges: Range[] = [];
  for (let column = 0; column < image.width; column++) {
    if (!hasInk(image, column, rows)) continue;
    const lastRange = ranges.at(-1);
    if (lastRange && column - lastRange.end <= 2 * margin) lastRange.end = column + 1;
    else ranges.push({ start: column, end: column + 1 });
  }
  return ranges
    .filter(({ start, end }) => end - start >= textHeight * MIN_WORD_WIDTH)
    .map(({ start, end }) => ({
      start: Math.max(0, start - margin),
      end: Math.min(image.width, end + margin),
    }));
}

function joinColumns(image: GreyImage, rows: Range, columns: Range[]): GreyImage {
  const segments: Uint8Array[] = [];
  for (let row = rows.start; row < rows.end; row++) {
    const rowPixels = image.pixels.subarray(row * image.width);
    segments.push(...columns.map(({ start, end }) => rowPixels.subarray(start, end)));
  }
  const pixels = Buffer.concat(segments);
  const height = rows.end - rows.start;
  return { pixels, width: pixels.length / height, height };
}

/**
 * Cuts `image` into bands, from top to bottom. A band holds one line, or several lines that overlap.
 * Recognition time grows with a line's width, so wide gaps and rows without characters are removed.
 */
export function splitIntoBands(image: TextImage): TextImage[] {
  const allCharacters = findComponents(image, INK_THRESHOLD).filter((component) =>
    isCharacter(component, image.textHeight),
  );
  return splitAtValleys(computeRowCoverage(allCharacters, image.height)).flatMap((rows) => {
    const characters = allCharacters.filter(({ y }) => y >= rows.start && y < rows.end);
    if (characters.length < 2) return [];

    const medianHeight = getWeightedMedian(characters, ({ height }) => height);
    // Lower-case letters and the fragments of faded print would understate the height.
    const textHeight = Math.max(image.textHeight, medianHeight);
    const columns = findTextColumns(image, trimRows(rows, characters, 0), textHeight);
    if (columns.length === 0) return [];

    const bandRows = trimRows(rows, characters, Math.round(textHeight * ROW_MARGIN));
    return { ...joinColumns(image, bandRows, columns), textHeight };
  });
}
