import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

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
  const { store } = useRuntime();
  const queryClient = useQueryClient();
  return (documentId) =>
    queryClient.prefetchQuery({
      queryKey: [QUERY_NAME, documentId],
      queryFn: () => store.read((db) => findDocumentDetail(db, documentId)),
    });
}
