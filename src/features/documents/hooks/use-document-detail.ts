import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getPagePreviewOptions } from '@/features/pdf/hooks/use-page-preview';
import { useRuntime } from '@/providers/runtime-context';
import { useLiveQuery } from '@/providers/use-live-query';

import { findDocumentDetail, type DocumentDetail } from '../repositories/document-detail';

const QUERY_NAME = 'document-detail';

export function useDocumentDetail(documentId: string): UseQueryResult<DocumentDetail | null> {
  return useLiveQuery([QUERY_NAME, documentId], (db) => findDocumentDetail(db, documentId));
}

/**
 * Returns a function that loads a document's detail, so that its screen opens without a loading
 * state. The function never rejects: the screen repeats a failed query and shows its error.
 */
export function usePrefetchDocumentDetail(): (documentId: string) => Promise<void> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return async (documentId) => {
    const queryKey = [QUERY_NAME, documentId];
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: () => runtime.store.read((db) => findDocumentDetail(db, documentId)),
    });
    const detail = queryClient.getQueryData<DocumentDetail | null>(queryKey);
    // Not awaited, because the page can wait for its logo to download.
    if (detail) void queryClient.prefetchQuery(getPagePreviewOptions(runtime, detail.summary.id));
  };
}
