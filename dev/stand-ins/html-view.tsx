import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { HtmlViewProps } from '@/services/services';

export function HtmlView({
  html,
  contentWidth,
  isInteractive,
  accessibilityLabel,
}: HtmlViewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const scale = (layout?.width ?? 0) / contentWidth;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout && scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          scrolling={isInteractive ? 'auto' : 'no'}
          tabIndex={isInteractive ? 0 : -1}
          style={{
            position: 'absolute',
            width: contentWidth,
            height: layout.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
            pointerEvents: isInteractive ? 'auto' : 'none',
          }}
        />
      )}
    </View>
  );
}
