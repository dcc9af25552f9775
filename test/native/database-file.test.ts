import { beforeEach, expect, jest, test } from '@jest/globals';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { DatabaseKeyError } from '@/services/database-key-error';
import { createSqlDriver } from '@/services/device/sql-driver';
import { NewerDatabaseError } from '@/storage/migrate';

import { readSandbox } from './support/expo-file-system';
import { openDatabaseAsync } from './support/expo-sqlite';
import { keychain } from './support/keychain';
import { launchApp } from './support/launch';

const DATABASE_PATH = 'document/database/billwren.db';

function readDatabaseBytes() {
  const files = readSandbox();
  return files[DATABASE_PATH] + files[`${DATABASE_PATH}-wal`];
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('an iOS backup carries the encryption keys to another phone, but not the device id', async () => {
  await launchApp();
  const optionsByKey = setItemAsync.mock.calls.map(([key, , options]) => [key, options]);
  expect(Object.fromEntries(optionsByKey)).toEqual({
    encryptionKeys: { keychainAccessible: 'AFTER_FIRST_UNLOCK' },
    deviceId: { keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY' },
  });
});

test('a database without its key is refused, and no new key is created', async () => {
  await launchApp();
  keychain.clear();

  const { error } = await launchApp();

  expect(error).toBeInstanceOf(DatabaseKeyError);
  expect(keychain.size).toBe(0);
});

test('a database with another key is refused and left unchanged', async () => {
  await launchApp();
  const expectedBytes = readDatabaseBytes();
  const otherKey = 'ab'.repeat(32);
  keychain.set('encryptionKeys', JSON.stringify({ databaseKey: otherKey, fileKey: otherKey }));

  const { error } = await launchApp();

  expect(error).toBeInstanceOf(DatabaseKeyError);
  expect(readDatabaseBytes()).toBe(expectedBytes);
});

test('a newer database is refused and left unchanged', async () => {
  const { runtime } = await launchApp();
  await runtime.store.write(({ db }) => db.run('PRAGMA user_version = 999'));
  const expectedBytes = readDatabaseBytes();

  const { error } = await launchApp();

  expect(error).toBeInstanceOf(NewerDatabaseError);
  expect(readDatabaseBytes()).toBe(expectedBytes);
});

test('a keychain read error is not mistaken for a missing key', async () => {
  await launchApp();
  const keychainError = new Error('User interaction is not allowed.');
  getItemAsync.mockRejectedValueOnce(keychainError);

  expect((await launchApp()).error).toBe(keychainError);
});

test('a retry opens the database once the keychain replies', async () => {
  await launchApp();
  getItemAsync.mockResolvedValueOnce(null);
  const { lifecycle, retry } = await launchApp();

  await retry();

  expect(lifecycle.bootStore.getState().status).toBe('ready');
});

test('no database is created when its key cannot be stored', async () => {
  setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));
  await launchApp();
  expect(readSandbox()).toEqual({});
});

test('a build without SQLCipher is refused', async () => {
  openDatabaseAsync.mockResolvedValueOnce({
    execAsync: async () => {},
    prepareAsync: async () => ({
      executeForRawResultAsync: async () => ({ getAllAsync: async () => [] }),
      finalizeAsync: async () => {},
    }),
  });
  expect((await launchApp()).error.message).toContain('useSQLCipher');
});

test('a failed statement keeps its own error when finalising fails too', async () => {
  const driver = createSqlDriver({
    prepareAsync: async () => ({
      executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
      finalizeAsync: () => Promise.reject(new Error('Error finalizing statement')),
    }),
  });
  await expect(driver.executeQuery('DELETE FROM clients', [])).rejects.toThrow('disk is full');
});
