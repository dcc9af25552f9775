import { createRequire } from 'node:module';

import { createWorker, OEM, type PSM, type Worker } from 'tesseract.js';

import { createPipeline, type GreyImage } from './image/grey-image';

import type { TextLine } from './fields/text-line';

export interface TesseractOptions {
  language: 'deu' | 'eng';
  segmentation: PSM;
}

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

export async function recogniseLines(
  image: GreyImage,
  options: TesseractOptions,
): Promise<TextLine[]> {
  const worker = await getWorker(options.language);
  await worker.setParameters({
    tessedit_pageseg_mode: options.segmentation,
    // Skips a second attempt at every unclear line as white text on black.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  const png = await createPipeline(image)
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.map(({ text, confidence }) => ({ text, confidence })));
}
