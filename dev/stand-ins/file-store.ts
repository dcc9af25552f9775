import { clear, createStore, del, get, set } from 'idb-keyval';

import { throwIfFailing } from './failures';

import type { FileStore } from '@/services/services';

const objectStore = createStore('billwren-files', 'files');

export const fileStore: FileStore = {
  async writeFile(fileId, bytes) {
    throwIfFailing('fileStore');
    await set(fileId, bytes, objectStore);
  },
  readFile: async (fileId) => (await get<Uint8Array>(fileId, objectStore)) ?? null,
  deleteFile: (fileId) => del(fileId, objectStore),
  deleteAllFiles: () => clear(objectStore),
};
