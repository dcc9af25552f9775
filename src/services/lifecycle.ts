import { createStore, type StoreApi } from 'zustand/vanilla';

import { TOKENS_SECRET_KEY } from './account/session';
import { openRuntime, type Runtime } from './runtime';

import type { Services } from './services';

export type BootState =
  | { status: 'opening' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown; retry(): Promise<void> };

/** Its methods never reject: their outcome is the next state of `bootStore`. */
export interface Lifecycle {
  bootStore: StoreApi<BootState>;
  openRuntime(): Promise<void>;
  /** Deletes everything that the app stores on this phone, then opens an empty runtime. */
  eraseLocalData(): Promise<void>;
}

/** @param resetSettings Clears the settings that are stored outside the database. */
export function createLifecycle(services: Services, resetSettings: () => void): Lifecycle {
  const bootStore = createStore<BootState>(() => ({ status: 'opening' }));

  async function replaceRuntime(createRuntime: () => Promise<Runtime>): Promise<void> {
    const previousState = bootStore.getState();
    bootStore.setState({ status: 'opening' }, true);
    try {
      if (previousState.status === 'ready') {
        await previousState.runtime.sync.stop();
        await previousState.runtime.store.close();
      }
      bootStore.setState({ status: 'ready', runtime: await createRuntime() }, true);
    } catch (error) {
      console.warn('Failed to open the runtime', error);
      const retry = (): Promise<void> => replaceRuntime(createRuntime);
      bootStore.setState({ status: 'failed', error, retry }, true);
    }
  }

  return {
    bootStore,
    openRuntime: () => replaceRuntime(() => openRuntime(services)),
    eraseLocalData: () =>
      replaceRuntime(async () => {
        await services.databaseFile.deleteDatabase();
        await services.fileStore.deleteAllFiles();
        await services.secretStore.deleteSecret(TOKENS_SECRET_KEY);
        resetSettings();
        return openRuntime(services);
      }),
  };
}
