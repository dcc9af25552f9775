import { sumBy } from '@/domain/decimal';

import { getMeanConfidence, type Word } from './fields/text-line';
import { createPipeline, renderGreyImage } from './image/grey-image';
import { splitIntoBands } from './image/text-bands';

import type { TextImage } from './image/clean-image';
import type { BandReader } from './tesseract';

interface Page {
  image: TextImage;
  bands: TextImage[];
}

interface Orientation {
  /** The clockwise rotation of the image. */
  degrees: number;
  /** A moving average of the samples' confidence, from 0 to 100. */
  confidence: number;
  sampleCount: number;
  legibleCharacterCount: number;
  /** Computed for the first sample. */
  page?: Page;
}

/** The image's lines are usually horizontal already, so 90 and 270 degrees are unlikely. */
const INITIAL_ESTIMATES = [
  { degrees: 0, confidence: 90 },
  { degrees: 180, confidence: 55 },
  { degrees: 90, confidence: 40 },
  { degrees: 270, confidence: 40 },
];
/** The weight of the latest sample in an orientation's `confidence`. */
const SAMPLE_WEIGHT = 0.35;
const MAX_SAMPLES_PER_ORIENTATION = 16;
/** In multiples of the text height. */
const MAX_SAMPLE_HEIGHT = 4;
const MIN_WORD_CONFIDENCE = 80;
const CONCLUSIVE_CHARACTER_COUNT = 16;

async function createRotatedPage(source: TextImage, degrees: number): Promise<Page> {
  const rotated = await renderGreyImage(createPipeline(source).rotate(degrees));
  const image = { ...rotated, textHeight: source.textHeight };
  return { image, bands: splitIntoBands(image) };
}

/** Cuts up a tall band, which is slow to read as a whole. */
function splitIntoSamples(band: TextImage): TextImage[] {
  const height = band.textHeight * MAX_SAMPLE_HEIGHT;
  if (band.height <= height) return [band];
  const sample = { ...band, height, pixels: band.pixels.subarray(0, band.width * height) };
  const pixels = band.pixels.subarray(sample.pixels.length);
  return [sample, ...splitIntoSamples({ ...band, height: band.height - height, pixels })];
}

/** Short words and digits are not counted, because many of them are also legible upside down. */
function countLegibleCharacters(words: Word[]): number {
  return sumBy(words, ({ text, confidence }) =>
    confidence >= MIN_WORD_CONFIDENCE && /\p{L}{4}/u.test(text) ? text.length : 0,
  );
}

/**
 * Rotates `image` so that its text is upright. Each sample is read in the orientation with the
 * highest confidence so far, until one orientation has enough legible words.
 */
export async function findUprightPage(image: TextImage, readBand: BandReader): Promise<Page> {
  const orientations = INITIAL_ESTIMATES.map((estimate): Orientation => ({
    ...estimate,
    sampleCount: 0,
    legibleCharacterCount: 0,
  }));
  const queue = [...orientations];
  for (let orientation = queue.shift(); orientation; orientation = queue.shift()) {
    orientation.page ??= await createRotatedPage(image, orientation.degrees);
    const sample = orientation.page.bands.flatMap(splitIntoSamples)[orientation.sampleCount];
    if (!sample) continue;

    const words = (await readBand(sample)).flat();
    const confidence = words.length > 0 ? getMeanConfidence(words) : 0;
    orientation.confidence += (confidence - orientation.confidence) * SAMPLE_WEIGHT;
    orientation.sampleCount += 1;
    orientation.legibleCharacterCount += countLegibleCharacters(words);
    if (orientation.legibleCharacterCount >= CONCLUSIVE_CHARACTER_COUNT) break;

    if (orientation.sampleCount < MAX_SAMPLES_PER_ORIENTATION) queue.push(orientation);
    queue.sort((a, b) => b.confidence - a.confidence);
  }
  const [best] = orientations.sort((a, b) => b.legibleCharacterCount - a.legibleCharacterCount);
  return best?.page ?? { image, bands: [] };
}
