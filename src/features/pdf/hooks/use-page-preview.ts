import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { useRuntime } from '@/providers/runtime-context';
import { QueriesActiveContext } from '@/providers/use-live-query';

import { loadPagePreview, type PagePreview } from '../repositories/document-preview';
import { loadTemplatePreviews, type TemplatePreview } from '../repositories/document-style';

import type { Runtime } from '@/services/runtime';

function isImmutable(preview: PagePreview | undefined): boolean {
  return preview !== undefined && preview.number !== null && !preview.isLogoMissing;
}

/** A draft's page is rebuilt after every commit. A finalised document's is built once. */
export function getPagePreviewOptions(
  runtime: Runtime,
  documentId: string,
): FetchQueryOptions<PagePreview> {
  return {
    queryKey: ['pagePreview', documentId],
    queryFn: () => loadPagePreview(runtime, documentId),
    staleTime: ({ state }) => (isImmutable(state.data) ? 'static' : Infinity),
  };
}

export function usePagePreview(documentId: string): UseQueryResult<PagePreview> {
  const runtime = useRuntime();
  return useQuery({
    ...getPagePreviewOptions(runtime, documentId),
    subscribed: use(QueriesActiveContext),
  });
}

export function useTemplatePreviews(): UseQueryResult<TemplatePreview[]> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['templatePreviews'],
    queryFn: () => loadTemplatePreviews(runtime),
    subscribed: use(QueriesActiveContext),
  });
}
