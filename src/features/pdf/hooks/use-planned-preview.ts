import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '@/providers/runtime-context';

import { getPagePreviewOptions } from './use-page-preview';
import { buildDocumentPrintJob } from '../repositories/document-print-job';

import type { PagePreview } from '../repositories/document-preview';
import type { FinalisedDocument } from '@/domain/records/document';

/** Omits the fields that finalising sets. None of them is printed. */
function hashPrintedFields(document: FinalisedDocument): string {
  return hashKey([
    { ...document, id: null, draftId: null, finalisedAt: null, unparsedInput: null },
  ]);
}

/**
 * Builds the page of `plannedDocument` while the user confirms it. The returned function makes that
 * page the preview of the issued document, unless a sync has changed the document meanwhile.
 */
export function usePlannedPreview(
  plannedDocument: FinalisedDocument,
): (issuedDocument: FinalisedDocument) => void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const plannedHash = hashPrintedFields(plannedDocument);
  const { data: printJob } = useQuery({
    queryKey: ['plannedPage', plannedHash],
    queryFn: () => buildDocumentPrintJob(runtime, plannedDocument),
    staleTime: 'static',
    gcTime: 0,
  });
  return (issuedDocument) => {
    if (printJob === undefined || hashPrintedFields(issuedDocument) !== plannedHash) return;
    const { queryKey } = getPagePreviewOptions(runtime, issuedDocument.id);
    queryClient.setQueryData<PagePreview>(queryKey, { ...printJob, number: issuedDocument.number });
  };
}
