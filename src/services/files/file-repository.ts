import { eq } from 'drizzle-orm';

import { RuleError } from '@/domain/errors';
import { MAX_FILE_BYTES } from '@/domain/limits';
import { storedFiles } from '@/storage/schema/local';

import type { FileContent, Services } from '../services';
import type { Store } from '@/storage/store';

/** Receipts, PDFs and logos by content hash. Its methods must not be called inside a store job. */
export interface FileRepository {
  /** Stores the file, queues its upload and returns its id. */
  saveFile(file: FileContent): Promise<string>;
  /** Resolves to null when the file is not available. */
  loadFile(fileId: string): Promise<FileContent | null>;
}

export function createFileRepository(
  store: Store,
  { fileStore, cryptography }: Pick<Services, 'fileStore' | 'cryptography'>,
): FileRepository {
  return {
    async saveFile({ bytes, mimeType }) {
      if (bytes.byteLength > MAX_FILE_BYTES) {
        throw new RuleError('file_too_large', 'This file is larger than the limit of 10 MB.');
      }
      const id = await cryptography.hashBytes(bytes);
      await fileStore.writeFile(id, bytes);
      await store.write(({ db }) =>
        db
          .insert(storedFiles)
          .values({ id, mimeType, byteLength: bytes.byteLength, uploadState: 'pending' })
          .onConflictDoNothing(),
      );
      return id;
    },

    async loadFile(fileId) {
      const row = await store.read((db) =>
        db.select().from(storedFiles).where(eq(storedFiles.id, fileId)).get(),
      );
      const bytes = row && (await fileStore.readFile(fileId));
      return bytes ? { bytes, mimeType: row.mimeType } : null;
    },
  };
}
