import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useRuntime } from '@/providers/runtime-context';
import { useColors } from '@/theme/use-colors';

import { usePagePreview } from '../hooks/use-page-preview';
import { addBackdrop } from '../page/page-frame';
import { shareDocumentPdf } from '../repositories/document-pdf';

import type { ReactNode } from 'react';

export function PreviewScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const runtime = useRuntime();
  const colors = useColors();
  const query = usePagePreview(documentId);
  const number = query.data?.number;
  const { HtmlView } = runtime;
  return (
    <Screen
      title="Preview"
      subtitle={number === null ? 'Draft, without a number yet' : number}
      isScrollable={false}
      footer={
        number ? (
          <Button
            label="Save or print a copy"
            icon="share-outline"
            variant="secondary"
            onPress={() => shareDocumentPdf(runtime, documentId)}
          />
        ) : null
      }
    >
      <QueryView query={query}>
        {({ job }) => (
          <HtmlView
            {...addBackdrop(job, colors.page)}
            isInteractive
            accessibilityLabel="Document preview"
          />
        )}
      </QueryView>
    </Screen>
  );
}
