import { sumBy } from '@/domain/decimal';

import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './image/grey-image';
import { recogniseLines, type TesseractOptions } from './tesseract';

/** In order of likelihood, given that the image's lines have been made horizontal. */
const ROTATIONS = [0, 180, 90, 270];
/** Where bands are sampled, as the fraction of ink above them. */
const BAND_POSITIONS = [0.4, 0.65, 0.12];
const BAND_HEIGHT = 260;
const INK_SAMPLING_STEP = 17;
const MIN_WORD_CONFIDENCE = 80;
const CONCLUSIVE_CHARACTER_COUNT = 16;

/** Returns the row that has `fraction` of the image's ink above it. */
function findInkQuantileRow({ pixels, width }: GreyImage, fraction: number): number {
  const inkIndexes: number[] = [];
  for (let index = 0; index < pixels.length; index += INK_SAMPLING_STEP) {
    if ((pixels[index] ?? WHITE) < WHITE / 2) inkIndexes.push(index);
  }
  return Math.floor((inkIndexes[Math.floor(inkIndexes.length * fraction)] ?? 0) / width);
}

async function extractBand(
  image: GreyImage,
  degrees: number,
  position: number,
): Promise<GreyImage> {
  const rotated = await renderGreyImage(createPipeline(image).rotate(degrees));
  const { pixels, width } = rotated;
  const centreRow = findInkQuantileRow(rotated, position);
  const top = Math.max(0, centreRow - BAND_HEIGHT / 2);
  const bottom = Math.min(rotated.height, top + BAND_HEIGHT);
  return { pixels: pixels.subarray(top * width, bottom * width), width, height: bottom - top };
}

/** Short words and digits are not counted, because many of them are also legible upside down. */
async function countLegibleCharacters(band: GreyImage, options: TesseractOptions): Promise<number> {
  const words = (await recogniseLines(band, options)).flat();
  return sumBy(words, ({ text, confidence }) =>
    confidence >= MIN_WORD_CONFIDENCE && /\p{L}{4}/u.test(text) ? text.length : 0,
  );
}

/** Returns the clockwise rotation in degrees that makes the text upright, by reading samples. */
export async function detectRotation(image: GreyImage, options: TesseractOptions): Promise<number> {
  const candidates = ROTATIONS.map((degrees) => ({ degrees, characterCount: 0 }));
  for (const position of BAND_POSITIONS) {
    for (const candidate of candidates) {
      const band = await extractBand(image, candidate.degrees, position);
      candidate.characterCount += await countLegibleCharacters(band, options);
      if (candidate.characterCount >= CONCLUSIVE_CHARACTER_COUNT) return candidate.degrees;
    }
  }
  return candidates.reduce((a, b) => (b.characterCount > a.characterCount ? b : a)).degrees;
}
