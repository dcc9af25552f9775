import type { PaperSize } from './records/profile';

export const PAPER_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
