import { expect, jest, test } from '@jest/globals';

import { TOKENS_SECRET_KEY } from '@/services/account/session';
import { findRecord } from '@/storage/records';

import { buildClient } from '../support/records';
import { Directory, readSandbox, writeCacheFile } from './support/expo-file-system';
import { keychain } from './support/keychain';
import { launchApp } from './support/launch';

const client = buildClient();

async function launchWithClient() {
  const { runtime, lifecycle } = await launchApp();
  await runtime.store.write((tx) => tx.saveRecord('client', client));
  return { runtime, lifecycle };
}

function findClient({ store }) {
  return store.read((db) => findRecord(db, 'client', client.id));
}

test('opens an empty database', async () => {
  const { lifecycle } = await launchWithClient();
  await lifecycle.eraseLocalData();
  expect(await findClient(lifecycle.bootStore.getState().runtime)).toBeNull();
});

test('deletes the backup, the stored files and their readable copies', async () => {
  const { runtime, lifecycle } = await launchWithClient();
  await runtime.databaseFile.createBackup();
  await runtime.files.saveFile({ bytes: Uint8Array.of(1), mimeType: 'image/png' });
  writeCacheFile('Shared/1', 'Invoice.pdf');
  writeCacheFile('Camera', 'receipt.jpg');

  await lifecycle.eraseLocalData();

  expect(Object.keys(readSandbox()).filter((path) => !path.includes('billwren.db'))).toEqual([]);
});

test('replaces the encryption keys', async () => {
  const { lifecycle } = await launchApp();
  const previousKeys = keychain.get('encryptionKeys');
  await lifecycle.eraseLocalData();
  expect(keychain.get('encryptionKeys')).not.toBe(previousKeys);
});

test('deletes the session tokens', async () => {
  const { lifecycle } = await launchApp();
  keychain.set(TOKENS_SECRET_KEY, '{}');
  await lifecycle.eraseLocalData();
  expect(keychain.has(TOKENS_SECRET_KEY)).toBe(false);
});

test('resets the settings', async () => {
  const resetSettings = jest.fn();
  const { lifecycle } = await launchApp({}, resetSettings);
  await lifecycle.eraseLocalData();
  expect(resetSettings).toHaveBeenCalledTimes(1);
});

test('rejects later jobs on the erased store', async () => {
  const { runtime, lifecycle } = await launchWithClient();
  await lifecycle.eraseLocalData();
  await expect(findClient(runtime)).rejects.toThrow('The store is closed');
});

test('a retry completes an erasure that failed', async () => {
  const { lifecycle } = await launchWithClient();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Unable to delete directory');
  });
  await lifecycle.eraseLocalData();

  await lifecycle.bootStore.getState().retry();

  expect(await findClient(lifecycle.bootStore.getState().runtime)).toBeNull();
});
