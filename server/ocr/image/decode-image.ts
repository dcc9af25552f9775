import sharp from 'sharp';

import { MAX_IMAGE_MEGAPIXELS } from '@/protocol/ocr';

import { type GreyImage, renderGreyImage } from './grey-image';

import type { ErrorReply } from '@/protocol/errors';

/** Larger images are scaled down, which bounds the time and memory of every later step. */
const MAX_WORKING_PIXELS = 4_500_000;
const MAX_WORKING_SIDE = 8000;

/** Returns the image in grey, or the reason why it is refused. */
export async function decodeImage(content: Uint8Array): Promise<GreyImage | ErrorReply> {
  try {
    const pipeline = sharp(content, { autoOrient: true, limitInputPixels: false });
    const { width, height } = await pipeline.metadata();
    if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
      const message = `The image of ${width}×${height} exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels`;
      return { code: 'image_too_large', message };
    }
    const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXELS / (width * height)));
    const side = Math.min(MAX_WORKING_SIDE, Math.round(Math.max(width, height) * scale));
    return await renderGreyImage(
      pipeline.flatten({ background: 'white' }).resize(side, side, { fit: 'inside' }),
    );
  } catch {
    return { code: 'invalid_image', message: 'The file is not an intact JPEG, PNG or WebP image' };
  }
}
