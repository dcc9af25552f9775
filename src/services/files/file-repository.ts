import { RuleError } from '@/domain/errors';
import { MAX_FILE_BYTES } from '@/domain/limits';

import { findStoredFile, setUploadState } from './file-queries';
import { createLocalFiles, type LocalFiles } from './local-files';
import { ApiError, isApiError } from '../api/api-error';

import type { ApiClient } from '../api/api-client';
import type { FileContent, Services } from '../services';
import type { Store } from '@/storage/store';

/** The server lacks a file until the phone that saved it has uploaded it. */
const PREFETCH_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Receipts, PDFs and logos by content hash. Its methods must not be called inside a store job. */
export interface FileRepository extends Pick<LocalFiles, 'deleteUnreferencedFiles'> {
  /** Stores the file and returns its id. It is uploaded once a record refers to it. */
  saveFile(file: FileContent): Promise<string>;
  /** Downloads a file that this phone lacks. Resolves to null when the file is not available. */
  loadFile(fileId: string): Promise<FileContent | null>;
  /**
   * Downloads a file ahead of its use, and discards it if `signal` is aborted meanwhile. A file that
   * is missing or damaged on the server is skipped. Any other failure rejects.
   */
  prefetchFile(fileId: string, signal: AbortSignal): Promise<void>;
  /** Uploads the file now if it is queued. One that can never be accepted is marked as rejected. */
  uploadFile(fileId: string): Promise<void>;
}

export function createFileRepository(
  store: Store,
  { fileStore, cryptography, clock }: Pick<Services, 'fileStore' | 'cryptography' | 'clock'>,
  api: Pick<ApiClient, 'uploadFile' | 'downloadFile'>,
): FileRepository {
  const localFiles = createLocalFiles(store, fileStore, clock);
  const activeDownloads = new Map<string, Promise<FileContent | null>>();
  const prefetchRetryTimes = new Map<string, number>();

  /** Resolves to null when the server lacks the file, or its content does not hash to `fileId`. */
  async function requestFile(fileId: string): Promise<FileContent | null> {
    try {
      const file = await api.downloadFile(fileId);
      return (await cryptography.hashBytes(file.bytes)) === fileId ? file : null;
    } catch (error) {
      if (isApiError(error, 'not_found')) return null;
      throw error;
    }
  }

  async function downloadFile(fileId: string): Promise<FileContent | null> {
    try {
      const file = await requestFile(fileId);
      if (file) await localFiles.writeFile(fileId, file, 'uploaded');
      return file;
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    } finally {
      activeDownloads.delete(fileId);
    }
  }

  async function sendFile(fileId: string): Promise<'uploaded' | 'rejected'> {
    // Unreadable content must not block the files behind it in the queue.
    const file = await localFiles.readFile(fileId).catch(() => null);
    if (file === null) return 'rejected';
    try {
      await api.uploadFile(fileId, file);
      return 'uploaded';
    } catch (error) {
      if (isApiError(error, 'hash_mismatch', 'too_large', 'unsupported_media_type')) {
        return 'rejected';
      }
      throw error;
    }
  }

  return {
    deleteUnreferencedFiles: localFiles.deleteUnreferencedFiles,

    async saveFile(file) {
      if (file.bytes.byteLength > MAX_FILE_BYTES) {
        throw new RuleError('file_too_large', 'This file is larger than the limit of 10 MB.');
      }
      const fileId = await cryptography.hashBytes(file.bytes);
      await localFiles.writeFile(fileId, file, 'pending');
      return fileId;
    },

    async loadFile(fileId) {
      const localFile = await localFiles.readFile(fileId);
      if (localFile) return localFile;
      const download = activeDownloads.get(fileId) ?? downloadFile(fileId);
      activeDownloads.set(fileId, download);
      return download;
    },

    async prefetchFile(fileId, signal) {
      if (clock.getNow() < (prefetchRetryTimes.get(fileId) ?? 0)) return;
      const file = await requestFile(fileId);
      if (file === null) prefetchRetryTimes.set(fileId, clock.getNow() + PREFETCH_RETRY_DELAY_MS);
      else if (!signal.aborted) await localFiles.writeFile(fileId, file, 'uploaded');
    },

    async uploadFile(fileId) {
      const row = await store.read((db) => findStoredFile(db, fileId));
      if (row?.uploadState !== 'pending') return;
      const uploadState = await sendFile(fileId);
      await store.write(({ db }) => setUploadState(db, [fileId], uploadState));
    },
  };
}
