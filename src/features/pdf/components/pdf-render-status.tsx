import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { describeError } from '@/domain/errors';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveRecord } from '@/providers/use-live-query';

import { ensureDocumentPdf } from '../repositories/document-pdf';

/** Lets the screen's transition and its preview finish before printing competes with them. */
const RENDER_DELAY_MS = 400;

/** Renders the PDF of a finalised document that has none. It is visible only after a failure. */
export function PdfRenderStatus({ documentId }: { documentId: string }): ReactNode {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { data: pdfRecord } = useLiveRecord('documentPdf', documentId);
  const { mutate: renderPdf, error } = useMutation({
    async mutationFn() {
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      await ensureDocumentPdf(runtime, documentId);
    },
  });
  const isMissing = pdfRecord === null;

  useEffect(() => {
    if (isMissing) renderPdf();
  }, [isMissing, renderPdf]);

  if (!isMissing || error === null) return null;
  return (
    <Banner
      tone="danger"
      title="The PDF could not be made"
      message={`The document itself is saved. ${describeError(error, formatter)}`}
      action={{ label: 'Retry', onPress: () => ensureDocumentPdf(runtime, documentId) }}
    />
  );
}
