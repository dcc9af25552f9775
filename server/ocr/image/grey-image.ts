import sharp, { type Sharp } from 'sharp';

/** One byte per pixel in row-major order, from 0 (black) to 255 (white). */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

export function createPipeline({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function renderGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline
    .greyscale()
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
