import { getRole } from './amount-lines';
import { mayContainDate } from './date';
import { getMeanConfidence, getSearchText, type TextLine } from './text-line';

import type { ReceiptFields } from '@/protocol/ocr';

const HEADER_BAND_COUNT = 6;
/** Below this confidence, a line's label may have been misread. */
const MIN_LABEL_CONFIDENCE = 80;
const AMOUNT_FRAGMENT = /\d ?[.,] ?\d/;

function mayContainTotal(line: TextLine): boolean {
  const text = getSearchText(line);
  if (getRole(text) !== 'other') return true;
  return AMOUNT_FRAGMENT.test(text) && getMeanConfidence(line) < MIN_LABEL_CONFIDENCE;
}

/** Whether the band at `bandIndex`, which was read as `lines`, may hold evidence for `field`. */
export function mayContainField(
  field: keyof ReceiptFields,
  lines: TextLine[],
  bandIndex: number,
): boolean {
  if (field === 'vendor') return bandIndex < HEADER_BAND_COUNT;
  return lines.some(field === 'date' ? mayContainDate : mayContainTotal);
}
