import type { SecretStore } from '@/services/services';

const getStorageKey = (key: string): string => `dev.secret.${key}`;

export const secretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(getStorageKey(key)),
  setSecret: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  deleteSecret: async (key) => localStorage.removeItem(getStorageKey(key)),
};
