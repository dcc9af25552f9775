import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './grey-image';

import type { TextImage } from './clean-image';

export interface TextStyle {
  /** Stretches the text horizontally, which separates the characters of condensed print. */
  widthFactor: number;
  /** Blurs and darkens the strokes, which joins the dots of faded or dot-matrix print. */
  thickensStrokes: boolean;
}

/** The character height to scale to, in pixels. */
const TEXT_HEIGHT = 28;
const MAX_PIXELS = 6_000_000;
const MAX_SIDE = 12_000;
const BORDER = 8;
const BLUR_SIGMA = 1.2;
const GAMMA = 1.6;
const DARKENED_LEVELS = Uint8Array.from(
  { length: WHITE + 1 },
  (_, level) => WHITE * (level / WHITE) ** GAMMA,
);

export async function renderText(image: TextImage, style: TextStyle): Promise<GreyImage> {
  const { width, height } = image;
  const scale = Math.min(
    TEXT_HEIGHT / image.textHeight,
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );
  const pipeline = createPipeline(image)
    .resize(Math.ceil(width * scale * style.widthFactor), Math.ceil(height * scale), {
      fit: 'fill',
    })
    .extend({ top: BORDER, right: BORDER, bottom: BORDER, left: BORDER, background: 'white' });
  if (!style.thickensStrokes) return renderGreyImage(pipeline);

  const blurred = await renderGreyImage(pipeline.blur(BLUR_SIGMA));
  return { ...blurred, pixels: blurred.pixels.map((level) => DARKENED_LEVELS[level] ?? level) };
}
