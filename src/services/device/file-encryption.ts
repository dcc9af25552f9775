import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { FileStore } from '../services';
import type { Keyring } from './keyring';

/** Stores each file in `backingStore` with AES-256-GCM, as nonce, ciphertext and tag. */
export function addFileEncryption(backingStore: FileStore, keyring: Keyring): FileStore {
  async function importFileKey(): Promise<AESEncryptionKey> {
    const keys = await keyring.findKeys();
    if (keys === null) throw new Error('The keyring has no fileKey until the database is opened');
    return AESEncryptionKey.import(keys.fileKey, 'hex');
  }

  return {
    ...backingStore,

    async writeFile(fileId, bytes) {
      const sealedData = await aesEncryptAsync(bytes, await importFileKey());
      await backingStore.writeFile(fileId, await sealedData.combined());
    },

    async readFile(fileId) {
      const sealedBytes = await backingStore.readFile(fileId);
      if (sealedBytes === null) return null;
      return aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), await importFileKey());
    },
  };
}
