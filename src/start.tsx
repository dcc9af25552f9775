import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { UiProvider } from '@/components/ui-provider';
import { BootGate } from '@/features/boot/components/boot-gate';
import { createLifecycle, type Lifecycle } from '@/services/lifecycle';

import type { Services } from '@/services/services';
import type { ReactNode } from 'react';

const routes = require.context('./app');

/** Opens the database and registers the app, running on `services`. */
export function start(services: Services): Lifecycle {
  const lifecycle = createLifecycle(services);
  void lifecycle.openRuntime();

  function App(): ReactNode {
    return (
      <UiProvider>
        <BootGate lifecycle={lifecycle}>
          <ExpoRoot context={routes} />
        </BootGate>
      </UiProvider>
    );
  }
  registerRootComponent(App);
  return lifecycle;
}
