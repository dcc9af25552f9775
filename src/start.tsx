import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { preloadFonts } from '@/components/ui-provider';
import { createLifecycle, type Lifecycle } from '@/services/lifecycle';
import { useAppearanceStore } from '@/stores/appearance-store';

import { Root } from './root';

import type { Services } from '@/services/services';

const routes = require.context('./app');

function resetSettings(): void {
  useAppearanceStore.setState(useAppearanceStore.getInitialState());
}

/** Opens the database and registers the app, running on `services`. */
export function startApp(services: Services): Lifecycle {
  // UiProvider renders nothing until the fonts have loaded, and then hides the splash screen.
  void preventAutoHideAsync();
  const lifecycle = createLifecycle(services, resetSettings);
  void lifecycle.openRuntime();
  preloadFonts();
  registerRootComponent(() => <Root lifecycle={lifecycle} context={routes} />);
  return lifecycle;
}
