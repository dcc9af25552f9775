import { BANNER_CSS } from './banner-css';
import { COMPACT_CSS } from './compact-css';
import { renderDocumentBody } from './document-markup';
import { LETTERHEAD_CSS } from './letterhead-css';
import { SHARED_CSS } from './shared-css';
import { buildDocumentView } from '../view/document-view';

import type { PageContent } from '../page/page-frame';
import type { FinalisedDocument } from '@/domain/records/document';
import type { DocumentStyle } from '@/domain/records/profile';

const TEMPLATE_CSS: Record<DocumentStyle['template'], string> = {
  letterhead: LETTERHEAD_CSS,
  banner: BANNER_CSS,
  compact: COMPACT_CSS,
};

export interface DocumentPageOptions {
  /** A `data:` URI, because iOS prints no `file:` images. */
  logoUri: string | null;
  isDraft: boolean;
}

/** Lays out `document` in the template of its snapshot. */
export function renderDocumentPage(
  document: FinalisedDocument,
  { logoUri, isDraft }: DocumentPageOptions,
): PageContent {
  const { style } = document.snapshot;
  const view = buildDocumentView(document, isDraft);
  return {
    title: `${view.title} ${view.number}`,
    language: document.language,
    style,
    css: SHARED_CSS + TEMPLATE_CSS[style.template],
    body: renderDocumentBody(view, logoUri),
  };
}
