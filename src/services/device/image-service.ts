import { decode } from 'base64-arraybuffer';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { isStorageFullError, RuleError } from '@/domain/errors';
import { MAX_FILE_BYTES } from '@/domain/limits';

import type { FileContent, ImageOptions, ImageService } from '../services';

const JPEG_QUALITY = 0.8;
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
/** A larger PNG is taken to be a photo, which can exceed MAX_FILE_BYTES in that format. */
export const MAX_PNG_BYTES = 2_000_000;

function throwUnreadableImage(error: unknown): never {
  if (isStorageFullError(error)) throw error;
  throw new RuleError(
    'image_unreadable',
    'This file can’t be opened as an image. Choose a photo, or a JPEG or PNG file.',
  );
}

async function renderScaledImage(uri: string, { maxDimensionPx }: ImageOptions): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    const scale = maxDimensionPx / Math.max(width, height);
    if (scale >= 1) return original;

    original.release();
    const scaleLength = (lengthPx: number): number => Math.max(1, Math.round(lengthPx * scale));
    context.resize({ width: scaleLength(width), height: scaleLength(height) });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** @param deleteTemporaryFile Deletes a copy made by the picker, the camera or the encoder. */
export function createImageService(deleteTemporaryFile: (uri: string) => void): ImageService {
  async function encodeImage(
    uri: string,
    format: SaveFormat,
    options: ImageOptions,
  ): Promise<FileContent> {
    const image = await renderScaledImage(uri, options).catch(throwUnreadableImage);
    try {
      const result = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
      deleteTemporaryFile(result.uri);
      if (!result.base64) throw new Error('ImageRef.saveAsync returned no base64 data');
      return { bytes: new Uint8Array(decode(result.base64)), mimeType: `image/${format}` };
    } finally {
      image.release();
    }
  }

  return {
    async pickImage(options) {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(
        throwUnreadableImage,
      );
      const asset = assets?.[0];
      if (asset === undefined) return null;
      try {
        if ((asset.fileSize ?? 0) > MAX_FILE_BYTES) {
          throw new RuleError(
            'image_too_large',
            'This image is larger than the limit of 10 MB. Choose a smaller one.',
          );
        }
        if (!PHOTO_MIME_TYPES.includes(asset.mimeType ?? '')) {
          const png = await encodeImage(asset.uri, SaveFormat.PNG, options);
          if (png.bytes.byteLength <= MAX_PNG_BYTES) return png;
        }
        return await encodeImage(asset.uri, SaveFormat.JPEG, options);
      } finally {
        deleteTemporaryFile(asset.uri);
      }
    },

    async importPhoto(uri, options) {
      try {
        return await encodeImage(uri, SaveFormat.JPEG, options);
      } finally {
        deleteTemporaryFile(uri);
      }
    },
  };
}
