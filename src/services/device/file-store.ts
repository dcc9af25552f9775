import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import {
  deleteIfExists,
  deleteModuleOutput,
  deleteTemporaryEntry,
  ensureDirectory,
  SHARED_DIRECTORY_NAME,
} from './file-system';

import type { FileStore } from '../services';
import type { Keyring } from './keyring';

const PARTIAL_FILE_NAME = 'partial';

/** Stores each file with AES-256-GCM, as nonce, ciphertext and tag. */
export function createFileStore(keyring: Keyring): FileStore {
  const directory = new Directory(Paths.document, 'files');

  async function importFileKey(): Promise<AESEncryptionKey> {
    const keys = await keyring.findKeys();
    if (keys === null) throw new Error('The keyring has no fileKey until the database is opened');
    return AESEncryptionKey.import(keys.fileKey, 'hex');
  }

  /** Renames a complete file into place, so that full storage cannot leave a truncated one. */
  function writeAtomically(fileId: string, bytes: Uint8Array): void {
    const partialFile = new File(ensureDirectory(directory), PARTIAL_FILE_NAME);
    try {
      partialFile.write(bytes);
    } catch (error) {
      deleteTemporaryEntry(partialFile);
      throw error;
    }
    partialFile.moveSync(new File(directory, fileId), { overwrite: true });
  }

  return {
    async writeFile(fileId, bytes) {
      const sealedData = await aesEncryptAsync(bytes, await importFileKey());
      writeAtomically(fileId, await sealedData.combined());
    },

    async readFile(fileId) {
      const file = new File(directory, fileId);
      if (!file.exists) return null;
      return aesDecryptAsync(AESSealedData.fromCombined(await file.bytes()), await importFileKey());
    },

    deleteFile: async (fileId) => deleteIfExists(new File(directory, fileId)),

    async deleteAllFiles() {
      deleteIfExists(directory);
      deleteIfExists(new Directory(Paths.cache, SHARED_DIRECTORY_NAME));
      deleteModuleOutput();
    },
  };
}
