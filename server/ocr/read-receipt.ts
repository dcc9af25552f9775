import { PSM } from 'tesseract.js';

import { extractFields, findUncertainFields } from './fields/extract-fields';
import { mayContainField } from './fields/relevant-lines';
import { cleanImage, type TextImage } from './image/clean-image';
import { findUprightPage } from './orientation';
import { createBandReader, type RecognitionOptions } from './tesseract';

import type { DateOptions } from './fields/date';
import type { TextLine } from './fields/text-line';
import type { GreyImage } from './image/grey-image';
import type { ReceiptFields } from '@/protocol/ocr';

interface RecognisedBand {
  band: TextImage;
  lines: TextLine[];
}

/** The German model also reads English, while the English one has no umlauts. */
const FIRST_PASS: RecognitionOptions = {
  language: 'deu',
  segmentation: PSM.SINGLE_BLOCK,
  widthFactor: 1,
  thickensStrokes: true,
};

/** The passes differ so that their mistakes do. Each runs while one of its `fields` is uncertain. */
const LATER_PASSES: (RecognitionOptions & { fields: (keyof ReceiptFields)[] })[] = [
  {
    fields: ['date', 'total', 'vendor'],
    language: 'eng',
    segmentation: PSM.SINGLE_BLOCK,
    widthFactor: 1.3,
    thickensStrokes: false,
  },
  {
    fields: ['date'],
    language: 'deu',
    segmentation: PSM.SINGLE_BLOCK,
    widthFactor: 1.3,
    thickensStrokes: false,
  },
  // RAW_LINE does not clip digits that are taller than their label.
  {
    fields: ['date', 'total'],
    language: 'eng',
    segmentation: PSM.RAW_LINE,
    widthFactor: 1.3,
    thickensStrokes: true,
  },
];

/** Reads the uncut page, because a band's edge can run through a tilted or curled line. */
const PAGE_PASS: RecognitionOptions = { ...FIRST_PASS, language: 'eng' };

/** Returns the lines of all `bands`, with a new reading of those that may hold one of `fields`. */
async function rereadFields(
  bands: RecognisedBand[],
  fields: (keyof ReceiptFields)[],
  pass: RecognitionOptions,
): Promise<TextLine[]> {
  const readBand = createBandReader(pass);
  const passLines: TextLine[] = [];
  for (const [index, { band, lines }] of bands.entries()) {
    const isRelevant = fields.some((field) => mayContainField(field, lines, index));
    passLines.push(...(isRelevant ? await readBand(band) : lines));
  }
  return passLines;
}

/** Reads `photo` once from the top, and then again wherever a field is uncertain. */
export async function readReceipt(photo: GreyImage, options: DateOptions): Promise<ReceiptFields> {
  const image = await cleanImage(photo);
  if (!image) return { date: null, total: null, vendor: null };

  const readBand = createBandReader(FIRST_PASS);
  const page = await findUprightPage(image, readBand);
  const bands: RecognisedBand[] = [];
  for (const band of page.bands) bands.push({ band, lines: await readBand(band) });
  const linesByPass = [bands.flatMap(({ lines }) => lines)];
  for (const pass of LATER_PASSES) {
    const uncertainFields = findUncertainFields(linesByPass, options);
    const fields = pass.fields.filter((field) => uncertainFields.includes(field));
    if (fields.length > 0) linesByPass.push(await rereadFields(bands, fields, pass));
  }

  const { date, total } = extractFields(linesByPass, options, 'probable');
  if (date === null || total === null) {
    linesByPass.push(await createBandReader(PAGE_PASS)(page.image));
  }
  return extractFields(linesByPass, options, 'probable');
}
