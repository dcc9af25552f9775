import { PSM } from 'tesseract.js';

import { extractFields } from './fields/extract-fields';
import { cleanImage } from './image/clean-image';
import { createPipeline, type GreyImage, renderGreyImage } from './image/grey-image';
import { renderText, type TextStyle } from './image/render-text';
import { detectRotation } from './orientation';
import { recogniseLines, type TesseractOptions } from './tesseract';

import type { DateOptions } from './fields/date';
import type { TextLine } from './fields/text-line';
import type { ReceiptFields } from '@/protocol/ocr';

/**
 * The passes differ so that their mistakes do. The German model comes first because it also reads
 * English, while the English one has no umlauts.
 */
const PASSES: (TextStyle & TesseractOptions)[] = [
  { language: 'deu', segmentation: PSM.SINGLE_BLOCK, textHeight: 28, thickensStrokes: true },
  { language: 'eng', segmentation: PSM.SINGLE_BLOCK, textHeight: 28, thickensStrokes: false },
  { language: 'eng', segmentation: PSM.SINGLE_COLUMN, textHeight: 22, thickensStrokes: false },
];

/** Runs recognition passes over `photo` until every field is found or the passes run out. */
export async function readReceipt(photo: GreyImage, options: DateOptions): Promise<ReceiptFields> {
  const textImage = await cleanImage(photo);
  if (!textImage) return { date: null, total: null, vendor: null };

  const linesByPass: TextLine[][] = [];
  let degrees: number | undefined;
  for (const pass of PASSES) {
    const image = await renderText(textImage, pass);
    degrees ??= await detectRotation(image, pass);
    const uprightImage = await renderGreyImage(createPipeline(image).rotate(degrees));
    linesByPass.push(await recogniseLines(uprightImage, pass));

    const certainty = linesByPass.length === 1 ? 'certain' : 'probable';
    if (!Object.values(extractFields(linesByPass, options, certainty)).includes(null)) break;
  }
  return extractFields(linesByPass, options, 'probable');
}
