import { useStore } from 'zustand';

import { LifecycleContext } from '@/providers/lifecycle-context';
import { RuntimeProvider } from '@/providers/runtime-provider';

import type { Lifecycle } from '@/services/lifecycle';
import type { PropsWithChildren, ReactNode } from 'react';

/** Renders `children` once the database is open. */
export function BootGate({
  lifecycle,
  children,
}: PropsWithChildren<{ lifecycle: Lifecycle }>): ReactNode {
  const state = useStore(lifecycle.bootStore);
  if (state.status === 'failed') throw state.error;
  return (
    <LifecycleContext value={lifecycle}>
      {state.status === 'ready' && (
        <RuntimeProvider runtime={state.runtime}>{children}</RuntimeProvider>
      )}
    </LifecycleContext>
  );
}
