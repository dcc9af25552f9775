import { findGlyphs, type Glyph } from './glyphs';
import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './grey-image';
import { isolateInk } from './isolate-ink';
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

/** Light enough to find faded thermal print before the contrast is stretched. */
const FADED_INK_THRESHOLD = 205;
const INK_THRESHOLD = 160;
const MIN_GLYPH_COUNT = 12;
/** About twice a full page of small print. More than this is texture, which is slow to recognise. */
const MAX_GLYPH_COUNT = 10_000;

function measureText(image: GreyImage, threshold: number): TextMeasurement | null {
  const candidates = findGlyphs(image, threshold);
  if (candidates.length < MIN_GLYPH_COUNT || candidates.length > MAX_GLYPH_COUNT) return null;
  const textHeight = getWeightedMedian(candidates, (glyph) => glyph.size);
  const glyphs = candidates.filter((glyph) => glyph.size >= textHeight * 0.6);
  return { glyphs, textHeight, inkLevel: getWeightedMedian(glyphs, (glyph) => glyph.darkestLevel) };
}

/** Evens out, darkens, straightens and crops a photo. Returns null if it shows no text. */
export async function cleanImage(photo: GreyImage): Promise<TextImage | null> {
  const ink = await isolateInk(photo);
  const fadedText = measureText(ink, FADED_INK_THRESHOLD);
  if (!fadedText) return null;

  const gain = WHITE / (WHITE - fadedText.inkLevel);
  const degrees = measureTextAngle(fadedText.glyphs, fadedText.textHeight);
  const straightened = await renderGreyImage(
    createPipeline(ink)
      .rotate(-degrees, { background: 'white' })
      .linear(gain, WHITE * (1 - gain)),
  );
  const text = measureText(straightened, INK_THRESHOLD);
  if (!text) return null;

  const region = getTextRegion(straightened, text.glyphs, text.textHeight);
  const cropped = await renderGreyImage(createPipeline(straightened).extract(region));
  return { ...cropped, textHeight: text.textHeight };
}
