import { PAPER_SIZES_PT } from '@/domain/paper-sizes';

import type { PaperSize } from '@/domain/records/profile';
import type { PrintJob } from '@/services/services';

const CSS_PIXELS_PER_POINT = 96 / 72;

export const PAGE_MARGINS_PT: PrintJob['marginsPt'] = { top: 36, right: 36, bottom: 38, left: 36 };

export interface Size {
  width: number;
  height: number;
}

/** Returns the size of a sheet in CSS pixels. */
export function getPaperSizePx(paperSize: PaperSize): Size {
  const { width, height } = PAPER_SIZES_PT[paperSize];
  return {
    width: Math.ceil(width * CSS_PIXELS_PER_POINT),
    height: Math.ceil(height * CSS_PIXELS_PER_POINT),
  };
}

/** Returns the size of the area inside the page margins, in points. */
export function getPrintableSizePt(paperSize: PaperSize): Size {
  const { width, height } = PAPER_SIZES_PT[paperSize];
  const { top, right, bottom, left } = PAGE_MARGINS_PT;
  return { width: width - left - right, height: height - top - bottom };
}
