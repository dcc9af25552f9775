import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/providers/runtime-context';

import { PAPER_COLOR } from '../page/palette';
import { getPaperSizePx } from '../page/paper';

import type { PaperSize } from '@/domain/records/profile';
import type { ReactNode } from 'react';

interface PageThumbnailProps {
  /** While this is undefined, a blank sheet holds the space. */
  html: string | undefined;
  paperSize: PaperSize;
  label: string;
}

/** The first sheet of a page, scaled to the available width. Touches pass through it. */
export function PageThumbnail({ html, paperSize, label }: PageThumbnailProps): ReactNode {
  const { HtmlView } = useRuntime();
  const { width, height } = getPaperSizePx(paperSize);
  return (
    <View aria-hidden style={[styles.sheet, { aspectRatio: width / height }]}>
      {html !== undefined && (
        <HtmlView
          html={html}
          contentWidth={width}
          isInteractive={false}
          accessibilityLabel={label}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', backgroundColor: PAPER_COLOR, pointerEvents: 'none' },
});
