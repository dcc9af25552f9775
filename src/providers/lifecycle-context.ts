import { createContext, use } from 'react';

import type { Lifecycle } from '@/services/lifecycle';

export const LifecycleContext = createContext<Lifecycle | null>(null);

export function useLifecycle(): Lifecycle {
  const lifecycle = use(LifecycleContext);
  if (lifecycle === null) throw new Error('useLifecycle was called outside LifecycleContext');
  return lifecycle;
}
