import { createJobQueue } from '@/storage/job-queue';
import { storedFiles } from '@/storage/schema/local';
import { isAnyOf } from '@/storage/sql-helpers';

import { findStoredFile, listUnreferencedFiles, type StoredFile } from './file-queries';

import type { Clock, FileContent, FileStore } from '../services';
import type { Store } from '@/storage/store';

/** A form can hold a file's id for some time before it saves the record that refers to it. */
const UNREFERENCED_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Keeps the file store and its `stored_files` rows in step. */
export interface LocalFiles {
  writeFile(id: string, file: FileContent, uploadState: StoredFile['uploadState']): Promise<void>;
  readFile(fileId: string): Promise<FileContent | null>;
  deleteUnreferencedFiles(): Promise<void>;
}

export function createLocalFiles(store: Store, fileStore: FileStore, clock: Clock): LocalFiles {
  // Without it, a deletion could remove content that is being saved again.
  const enqueueJob = createJobQueue();

  return {
    writeFile: (id, { bytes, mimeType }, uploadState) =>
      enqueueJob(async () => {
        await fileStore.writeFile(id, bytes);
        await store.write(({ db, now }) =>
          db
            .insert(storedFiles)
            .values({ id, mimeType, byteLength: bytes.byteLength, uploadState, savedAt: now })
            .onConflictDoUpdate({ target: storedFiles.id, set: { uploadState, savedAt: now } }),
        );
      }),

    async readFile(fileId) {
      const row = await store.read((db) => findStoredFile(db, fileId));
      const bytes = row && (await fileStore.readFile(fileId));
      return bytes ? { bytes, mimeType: row.mimeType } : null;
    },

    deleteUnreferencedFiles: () =>
      enqueueJob(async () => {
        const savedBefore = clock.getNow() - UNREFERENCED_RETENTION_MS;
        const rows = await store.read((db) => listUnreferencedFiles(db, savedBefore));
        const fileIds = rows.map((row) => row.id);
        if (fileIds.length === 0) return;
        for (const fileId of fileIds) await fileStore.deleteFile(fileId);
        await store.write(({ db }) =>
          db.delete(storedFiles).where(isAnyOf(storedFiles.id, fileIds)),
        );
      }),
  };
}
