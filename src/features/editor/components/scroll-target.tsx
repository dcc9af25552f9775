import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollToViewContext } from '@/components/scroll-body';

/** Scrolls `children` into view each time `request` changes to a value other than null. */
export function ScrollTarget({
  request,
  children,
}: {
  request: object | null;
  children: ReactNode;
}): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const scrollIntoView = useEffectEvent(() => {
    if (viewRef.current) scrollToView?.(viewRef.current);
  });

  useEffect(() => {
    if (request !== null) scrollIntoView();
  }, [request]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
