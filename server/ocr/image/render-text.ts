import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './grey-image';

import type { TextImage } from './clean-image';

export interface TextStyle {
  /** The character height to scale to, in pixels. */
  textHeight: number;
  /** Blurs and darkens the strokes, which joins the dots of faded or dot-matrix print. */
  thickensStrokes: boolean;
}

const MAX_PIXELS = 6_000_000;
const MAX_SIDE = 12_000;
const BLUR_SIGMA = 1.2;
const GAMMA = 1.6;
const DARKENED_LEVELS = Array.from(
  { length: WHITE + 1 },
  (_, level) => WHITE * (level / WHITE) ** GAMMA,
);

export async function renderText(image: TextImage, style: TextStyle): Promise<GreyImage> {
  const maxScale = Math.sqrt(MAX_PIXELS / (image.width * image.height));
  const scale = Math.min(style.textHeight / image.textHeight, maxScale);
  const side = Math.min(MAX_SIDE, Math.ceil(Math.max(image.width, image.height) * scale));
  const pipeline = createPipeline(image).resize(side, side, { fit: 'inside' });
  if (!style.thickensStrokes) return renderGreyImage(pipeline);

  const blurred = await renderGreyImage(pipeline.blur(BLUR_SIGMA));
  return { ...blurred, pixels: blurred.pixels.map((level) => DARKENED_LEVELS[level] ?? level) };
}
