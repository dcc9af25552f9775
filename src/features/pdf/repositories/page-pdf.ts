import { toFileStem } from '@/domain/file-name';

import { buildPrintJob, type PageContent } from '../page/page-frame';

import type { Runtime } from '@/services/runtime';

export const PDF_MIME_TYPE = 'application/pdf';

/** Prints `content` and opens the share sheet, without storing the PDF. Its title names the file. */
export async function sharePageAsPdf(
  { printFonts, printer, shareSheet }: Pick<Runtime, 'printFonts' | 'printer' | 'shareSheet'>,
  content: PageContent,
): Promise<void> {
  const bytes = await printer.renderPdf(await buildPrintJob(printFonts, content));
  const fileName = `${toFileStem(content.title)}.pdf`;
  await shareSheet.shareFile({ bytes, mimeType: PDF_MIME_TYPE, fileName });
}
