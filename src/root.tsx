import { ExpoRoot } from 'expo-router';

import { UiProvider } from '@/components/ui-provider';
import { BootGate } from '@/features/boot/components/boot-gate';
import { LockGate } from '@/features/lock/components/lock-gate';

import type { Lifecycle } from '@/services/lifecycle';
import type { ComponentProps, ReactNode } from 'react';

type RootProps = ComponentProps<typeof ExpoRoot> & { lifecycle: Lifecycle };

export function Root({ lifecycle, ...routerProps }: RootProps): ReactNode {
  return (
    <UiProvider>
      <BootGate lifecycle={lifecycle}>
        <LockGate>
          <ExpoRoot {...routerProps} />
        </LockGate>
      </BootGate>
    </UiProvider>
  );
}
