import { createRequire } from 'node:module';

import { createWorker, OEM, type PSM, type Worker } from 'tesseract.js';

import { createPipeline } from './image/grey-image';
import { renderText, type TextStyle } from './image/render-text';

import type { TextLine } from './fields/text-line';
import type { TextImage } from './image/clean-image';

export interface RecognitionOptions extends TextStyle {
  language: 'deu' | 'eng';
  segmentation: PSM;
}

export type BandReader = (band: TextImage) => Promise<TextLine[]>;

const workers = new Map<string, Promise<Worker>>();

/** A worker takes one `langPath` and each language is its own package, so each has its own worker. */
function getWorker(language: string): Promise<Worker> {
  const { langPath }: { langPath: string } = createRequire(__filename)(
    `@tesseract.js-data/${language}`,
  );
  const worker =
    workers.get(language) ??
    createWorker(language, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  workers.set(language, worker);
  return worker;
}

async function recogniseLines(band: TextImage, options: RecognitionOptions): Promise<TextLine[]> {
  const worker = await getWorker(options.language);
  await worker.setParameters({
    tessedit_pageseg_mode: options.segmentation,
    // Skips a second attempt at every unclear line as white text on black.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  const png = await createPipeline(await renderText(band, options))
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.map(({ text, confidence }) => ({ text, confidence })));
}

/** The reader caches its results, so a band that is asked for twice is recognised once. */
export function createBandReader(options: RecognitionOptions): BandReader {
  const linesByBand = new Map<TextImage, TextLine[]>();
  return async (band) => {
    const lines = linesByBand.get(band) ?? (await recogniseLines(band, options));
    linesByBand.set(band, lines);
    return lines;
  };
}
