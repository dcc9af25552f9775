import { sumBy } from '@/domain/decimal';

import { createPipeline, type GreyImage, renderGreyImage } from './image/grey-image';
import { recogniseLines, type TesseractOptions } from './tesseract';

/** In order of likelihood, given that the image's lines have been made horizontal. */
const ROTATIONS = [0, 180, 90, 270];
/** Where bands are sampled, as fractions of the height. */
const BAND_POSITIONS = [0.4, 0.65, 0.12];
const BAND_HEIGHT = 260;
const MIN_WORD_CONFIDENCE = 80;
const CONCLUSIVE_CHARACTER_COUNT = 16;

function extractBand(image: GreyImage, degrees: number, position: number): Promise<GreyImage> {
  const [width, fullHeight] =
    degrees % 180 === 0 ? [image.width, image.height] : [image.height, image.width];
  const height = Math.min(BAND_HEIGHT, fullHeight);
  const top = Math.round((fullHeight - height) * position);
  return renderGreyImage(
    createPipeline(image).rotate(degrees).extract({ left: 0, top, width, height }),
  );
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
