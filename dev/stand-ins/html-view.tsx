import type { HtmlViewProps } from '@/services/services';
import type { ReactNode } from 'react';

export function HtmlView({
  html,
  contentWidth,
  isInteractive,
  accessibilityLabel,
}: HtmlViewProps): ReactNode {
  // The ratio of two lengths. Not every browser can divide them in calc().
  const scale = `tan(atan2(100cqw, ${contentWidth}px))`;
  return (
    <div style={{ flex: 1, position: 'relative' }}>
      <div style={{ position: 'absolute', inset: 0, overflow: 'hidden', containerType: 'size' }}>
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          scrolling={isInteractive ? 'auto' : 'no'}
          tabIndex={isInteractive ? 0 : -1}
          style={{
            display: 'block',
            width: contentWidth,
            height: `calc(100cqh / ${scale})`,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
            pointerEvents: isInteractive ? 'auto' : 'none',
          }}
        />
      </div>
    </div>
  );
}
