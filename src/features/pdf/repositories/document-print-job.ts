import { loadDataUri } from '@/services/files/data-uri';

import { buildPrintJob } from '../page/page-frame';
import { renderDocumentPage } from '../templates/document-page';

import type { FinalisedDocument } from '@/domain/records/document';
import type { Runtime } from '@/services/runtime';
import type { PrintJob } from '@/services/services';

export interface DocumentPrintJob {
  job: PrintJob;
  /** True when the snapshot names a logo whose file is unavailable, so the page omits it. */
  isLogoMissing: boolean;
}

/** Builds the self-contained page that both the preview and the printer receive. */
export async function buildDocumentPrintJob(
  { files, printFonts }: Pick<Runtime, 'files' | 'printFonts'>,
  document: FinalisedDocument,
  { isDraft } = { isDraft: false },
): Promise<DocumentPrintJob> {
  const { logoFileId } = document.snapshot.style;
  const logoUri = logoFileId && (await loadDataUri(files, logoFileId));
  return {
    job: await buildPrintJob(printFonts, renderDocumentPage(document, { logoUri, isDraft })),
    isLogoMissing: logoFileId !== null && logoUri === null,
  };
}
