import { registerRootComponent } from 'expo';

import { createLifecycle, type Lifecycle } from '@/services/lifecycle';
import { useAppearanceStore } from '@/stores/appearance-store';

import { Root } from './root';

import type { Services } from '@/services/services';

const routes = require.context('./app');

function resetSettings(): void {
  useAppearanceStore.setState(useAppearanceStore.getInitialState());
}

/** Opens the database and registers the app, running on `services`. */
export function start(services: Services): Lifecycle {
  const lifecycle = createLifecycle(services, resetSettings);
  void lifecycle.openRuntime();
  registerRootComponent(() => <Root lifecycle={lifecycle} context={routes} />);
  return lifecycle;
}
