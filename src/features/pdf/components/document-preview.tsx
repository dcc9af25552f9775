import { router } from 'expo-router';

import { Card } from '@/components/card';
import { VStack } from '@/components/flex';
import { ErrorState } from '@/components/query-view';
import { useProfile } from '@/providers/profile-context';

import { PageThumbnail } from './page-thumbnail';
import { PdfRenderStatus } from './pdf-render-status';
import { usePagePreview } from '../hooks/use-page-preview';

import type { ReactNode } from 'react';

/** The first page of a document, which opens full screen. It also gets a missing PDF rendered. */
export function DocumentPreview({ documentId }: { documentId: string }): ReactNode {
  const { documentStyle } = useProfile();
  const { data: preview, error, refetch } = usePagePreview(documentId);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <VStack>
      {preview?.number ? <PdfRenderStatus key={documentId} documentId={documentId} /> : null}
      <Card
        isFlush
        aria-label="Open full-screen preview"
        onPress={() => router.navigate(`/preview/${documentId}`)}
      >
        <PageThumbnail
          html={preview?.job.html}
          paperSize={preview?.job.paperSize ?? documentStyle.paperSize}
          label="First page"
        />
      </Card>
    </VStack>
  );
}
