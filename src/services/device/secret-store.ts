import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from '../services';

// An iOS backup contains the database, so a THIS_DEVICE_ONLY key would leave a restored copy
// unreadable. WHEN_UNLOCKED would fail a token refresh that ends just after the screen locks.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
