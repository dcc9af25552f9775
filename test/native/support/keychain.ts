import { beforeEach } from '@jest/globals';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The entries behind expo-secure-store. It is empty at the start of each test. */
export const keychain = new Map();

beforeEach(() => {
  keychain.clear();
  getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  setItemAsync.mockImplementation(async (key, value) => void keychain.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));
});
