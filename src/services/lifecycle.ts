import { createStore, type StoreApi } from 'zustand/vanilla';

import { openRuntime, type Runtime } from './runtime';

import type { Services } from './services';

export type BootState =
  | { status: 'opening' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

export interface Lifecycle {
  bootStore: StoreApi<BootState>;
  /** Never rejects: the outcome is the next state of `bootStore`. */
  openRuntime(): Promise<void>;
  /** Deletes everything that the app stores on this phone, then opens an empty runtime. */
  eraseLocalData(): Promise<void>;
}

export function createLifecycle(services: Services): Lifecycle {
  const bootStore = createStore<BootState>(() => ({ status: 'opening' }));

  async function replaceRuntime(createRuntime: () => Promise<Runtime>): Promise<void> {
    bootStore.setState({ status: 'opening' }, true);
    try {
      bootStore.setState({ status: 'ready', runtime: await createRuntime() }, true);
    } catch (error) {
      bootStore.setState({ status: 'failed', error }, true);
    }
  }

  return {
    bootStore,
    openRuntime: () => replaceRuntime(() => openRuntime(services)),
    eraseLocalData: () =>
      replaceRuntime(async () => {
        await services.databaseFile.deleteDatabase();
        await services.fileStore.deleteAllFiles();
        return openRuntime(services);
      }),
  };
}
