import { useRuntime } from '@/providers/runtime-context';

import type { FileContent } from '@/services/services';

/** Keeps the small print of a long till receipt legible. */
const RECEIPT_IMAGE_OPTIONS = { maxDimensionPx: 2400 };

interface ReceiptImport {
  /** Deletes the camera's temporary file at `uri`. */
  importPhoto(uri: string): Promise<void>;
  pickFromLibrary(): Promise<void>;
}

/** Both functions pass a resized image, held in memory only, to `onImage`. */
export function useReceiptImport(onImage: (image: FileContent) => void): ReceiptImport {
  const { images } = useRuntime();
  return {
    async importPhoto(uri) {
      onImage(await images.importPhoto(uri, RECEIPT_IMAGE_OPTIONS));
    },
    async pickFromLibrary() {
      const image = await images.pickImage(RECEIPT_IMAGE_OPTIONS);
      if (image !== null) onImage(image);
    },
  };
}
