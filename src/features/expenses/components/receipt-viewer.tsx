import { Sheet } from '@/components/sheet';
import { html } from '@/features/pdf/page/html';
import { useRuntime } from '@/providers/runtime-context';
import { useColors } from '@/theme/use-colors';

import type { ReactNode } from 'react';

const CONTENT_WIDTH_PX = 800;

/** Uses `HtmlView`, which zooms on both platforms. A ScrollView zooms on iOS only. */
export function ReceiptViewer({ uri, onClose }: { uri: string; onClose(): void }): ReactNode {
  const { HtmlView } = useRuntime();
  const colors = useColors();
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <title>Receipt</title>
        <meta name="viewport" content="width=${CONTENT_WIDTH_PX}" />
      </head>
      <body style="margin: 0; background: ${colors.page}">
        <img src="${uri}" alt="Receipt" style="display: block; width: 100%" />
      </body>
    </html>`;
  return (
    <Sheet title="Receipt" isScrollable={false} onClose={onClose}>
      <HtmlView
        html={page.markup}
        contentWidth={CONTENT_WIDTH_PX}
        isInteractive
        accessibilityLabel="Receipt photo"
      />
    </Sheet>
  );
}
