import { Directory, File, Paths } from 'expo-file-system';

import { addFileEncryption } from './file-encryption';
import {
  deleteIfExists,
  deleteModuleOutput,
  deleteTemporaryEntry,
  ensureDirectory,
  SHARED_DIRECTORY_NAME,
  writeAllBytes,
} from './file-system';

import type { FileStore } from '../services';
import type { Keyring } from './keyring';

const PARTIAL_FILE_NAME = 'partial';

function createDirectoryStore(directory: Directory): FileStore {
  return {
    async writeFile(fileId, bytes) {
      // A complete file is renamed to `fileId`, so that full storage cannot leave a truncated one.
      // Both calls are synchronous, so concurrent writes can share the partial file's name.
      const partialFile = new File(ensureDirectory(directory), PARTIAL_FILE_NAME);
      try {
        writeAllBytes(partialFile, bytes);
      } catch (error) {
        deleteTemporaryEntry(partialFile);
        throw error;
      }
      partialFile.moveSync(new File(directory, fileId), { overwrite: true });
    },

    async readFile(fileId) {
      const file = new File(directory, fileId);
      return file.exists ? file.bytes() : null;
    },

    deleteFile: async (fileId) => deleteIfExists(new File(directory, fileId)),

    async deleteAllFiles() {
      deleteIfExists(directory);
      deleteIfExists(new Directory(Paths.cache, SHARED_DIRECTORY_NAME));
      deleteModuleOutput();
    },
  };
}

export function createFileStore(keyring: Keyring): FileStore {
  return addFileEncryption(createDirectoryStore(new Directory(Paths.document, 'files')), keyring);
}
