import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` after the first frame. For content that starts below the screen's edge. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
}
