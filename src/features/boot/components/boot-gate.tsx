import { useStore } from 'zustand';

import { LoadingState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { LifecycleContext } from '@/providers/lifecycle-context';
import { RuntimeProvider } from '@/providers/runtime-provider';

import { BootErrorScreen } from '../screens/boot-error-screen';

import type { Lifecycle } from '@/services/lifecycle';
import type { PropsWithChildren, ReactNode } from 'react';

/** Renders `children` once the database is open. */
export function BootGate({
  lifecycle,
  children,
}: PropsWithChildren<{ lifecycle: Lifecycle }>): ReactNode {
  const state = useStore(lifecycle.bootStore);
  return (
    <LifecycleContext value={lifecycle}>
      {state.status === 'opening' && (
        <Screen>
          <LoadingState />
        </Screen>
      )}
      {state.status === 'failed' && <BootErrorScreen error={state.error} onRetry={state.retry} />}
      {state.status === 'ready' && (
        <RuntimeProvider runtime={state.runtime} ErrorScreen={BootErrorScreen}>
          {children}
        </RuntimeProvider>
      )}
    </LifecycleContext>
  );
}
