import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

import { useHasElapsed } from './use-has-elapsed';

/** Lets the visible content's queries and renders finish first. */
const MOUNT_DELAY_MS = 120;

interface DeferredProps extends PropsWithChildren {
  /** Set when the content starts on the screen after all, and must not arrive late. */
  isInView?: boolean;
}

/** Mounts `children` in a later, interruptible render. For content below the screen's edge. */
export function Deferred({ isInView, children }: DeferredProps): ReactNode {
  const isReady = useDeferredValue(useHasElapsed(MOUNT_DELAY_MS));
  return (isInView || isReady) && children;
}
