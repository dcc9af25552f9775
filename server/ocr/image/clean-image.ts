import { findGlyphs, type Glyph } from './glyphs';
import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './grey-image';
import { getTextRegion, getWeightedMedian, measureTextAngle } from './text-geometry';

/** Dark text in horizontal lines on white. It may still be upside down. */
export interface TextImage extends GreyImage {
  /** Median height of a character, in pixels. */
  textHeight: number;
}

interface TextMeasurement {
  glyphs: Glyph[];
  textHeight: number;
  /** Median grey level of the characters' darkest pixels. */
  inkLevel: number;
}

const BACKGROUND_SIZE = 300;
const BACKGROUND_MEDIAN_WINDOW = 13;
/** Light enough to find faded thermal print before the contrast is stretched. */
const FADED_INK_THRESHOLD = 205;
const INK_THRESHOLD = 160;
const MIN_GLYPH_COUNT = 12;

/** Divides by the local paper brightness, which removes shadows and whitens the surroundings. */
async function flattenIllumination(image: GreyImage): Promise<GreyImage> {
  const thumbnail = await renderGreyImage(
    createPipeline(image).resize(BACKGROUND_SIZE, BACKGROUND_SIZE, { fit: 'inside' }),
  );
  const paper = await renderGreyImage(createPipeline(thumbnail).median(BACKGROUND_MEDIAN_WINDOW));
  const background = await renderGreyImage(
    createPipeline(paper).resize(image.width, image.height, { fit: 'fill' }),
  );
  // The offset keeps sensor noise in near-black areas from being amplified into speckles.
  const offset = 16;
  const pixels = new Uint8ClampedArray(image.pixels).map(
    (level, index) => (WHITE * (level + offset)) / ((background.pixels[index] ?? WHITE) + offset),
  );
  return { ...image, pixels };
}

function measureText(image: GreyImage, threshold: number): TextMeasurement | null {
  const candidates = findGlyphs(image, threshold);
  if (candidates.length < MIN_GLYPH_COUNT) return null;
  const textHeight = getWeightedMedian(candidates, (glyph) => glyph.size);
  const glyphs = candidates.filter((glyph) => glyph.size >= textHeight * 0.6);
  return { glyphs, textHeight, inkLevel: getWeightedMedian(glyphs, (glyph) => glyph.darkestLevel) };
}

/** Evens out, darkens, straightens and crops a photo. Returns null if it shows no text. */
export async function cleanImage(photo: GreyImage): Promise<TextImage | null> {
  const flattened = await flattenIllumination(photo);
  const fadedText = measureText(flattened, FADED_INK_THRESHOLD);
  if (!fadedText) return null;

  const gain = WHITE / (WHITE - fadedText.inkLevel);
  const degrees = measureTextAngle(fadedText.glyphs, fadedText.textHeight);
  const straightened = await renderGreyImage(
    createPipeline(flattened)
      .rotate(-degrees, { background: 'white' })
      .linear(gain, WHITE * (1 - gain)),
  );
  const text = measureText(straightened, INK_THRESHOLD);
  if (!text) return null;

  const region = getTextRegion(straightened, text.glyphs, text.textHeight);
  const cropped = await renderGreyImage(createPipeline(straightened).extract(region));
  return { ...cropped, textHeight: text.textHeight };
}
