import { throwIfFailing } from './failures';

import type { ShareSheet } from '@/services/services';

/** Shares a file by downloading it. */
export const shareSheet: ShareSheet = {
  async shareFile({ bytes, mimeType, fileName }) {
    throwIfFailing('shareSheet');
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
