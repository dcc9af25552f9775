import {
  AFTER_FIRST_UNLOCK,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { SecretStore } from '../services';

function createSecretStore(options: SecureStoreOptions): SecretStore {
  return {
    getSecret: (key) => getItemAsync(key, options),
    setSecret: (key, value) => setItemAsync(key, value, options),
    deleteSecret: (key) => deleteItemAsync(key, options),
  };
}

/** WHEN_UNLOCKED would fail a token refresh that ends just after the screen locks. */
export const secretStore = createSecretStore({
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});

/** For the encryption keys, which must reach a new phone with the database in an iOS backup. */
export const transferableSecretStore = createSecretStore({
  keychainAccessible: AFTER_FIRST_UNLOCK,
});
