import './keychain';

import { cryptography } from '@/services/device/cryptography';
import { createDatabaseFile } from '@/services/device/database-file';
import { createFileStore } from '@/services/device/file-store';
import { createKeyring } from '@/services/device/keyring';
import { secretStore, transferableSecretStore } from '@/services/device/secret-store';
import { createLifecycle } from '@/services/lifecycle';

/** Opens the storage adapters as a new process would. `overrides` replaces or adds services. */
export async function launchApp(overrides = {}, resetSettings = () => {}) {
  const keyring = createKeyring(transferableSecretStore);
  const services = {
    clock: { getNow: Date.now },
    cryptography,
    databaseFile: createDatabaseFile(keyring),
    fileStore: createFileStore(keyring),
    secretStore,
    ...overrides,
  };
  const lifecycle = createLifecycle(services, resetSettings);
  await lifecycle.openRuntime();
  return { lifecycle, ...lifecycle.bootStore.getState() };
}
