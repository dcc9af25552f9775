import { createStore, type StoreApi } from 'zustand/vanilla';

import { PROFILE_ID } from '@/domain/records/profile';
import { MAX_BATCH_RECORDS } from '@/protocol/limits';
import { createJobQueue, type JobQueue } from '@/storage/job-queue';
import { findRecord } from '@/storage/records';

import { pullPage } from './pull';
import { pushBatch } from './push';
import { readProfileBatch, readPushBatch } from './push-batch';
import { lastSyncedAtValue } from './sync-queries';
import { isApiError } from '../api/api-error';
import { findNextUpload, findStoredFile, listMissingReceiptIds } from '../files/file-queries';

import type { ApiClient } from '../api/api-client';
import type { FileRepository } from '../files/file-repository';
import type { Store } from '@/storage/store';

export interface SyncStatus {
  isSyncing: boolean;
  /** From 0 to 1 while a download of several pages runs, and otherwise null. */
  downloadProgress: number | null;
  /** Why the last sync of records failed, or null. */
  recordError: unknown;
  /** Why the last sync of files failed, or null. */
  fileError: unknown;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Pulls and pushes records, after any sync in progress. Rejects if it fails. */
  syncNow(): Promise<void>;
  /** Uploads queued files, and downloads the logo and receipts. Rejects if it fails. */
  syncFiles(): Promise<void>;
  /** Interrupts syncs after their current request, and runs `job` while no records sync. */
  runExclusively: JobQueue;
  /** Interrupts syncs, and resolves once no records sync. */
  stop(): Promise<void>;
}

const BATCH_SIZE_DIVISOR = 4;

export function createSyncEngine(
  store: Store,
  api: ApiClient,
  files: Pick<FileRepository, 'loadFile' | 'prefetchFile' | 'uploadFile'>,
): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    downloadProgress: null,
    recordError: null,
    fileError: null,
  }));
  const enqueueRecordJob = createJobQueue();
  const enqueueFileJob = createJobQueue();
  let controller = new AbortController();
  let batchSize = MAX_BATCH_RECORDS;

  async function exchangeRecords(signal: AbortSignal): Promise<void> {
    // Both sides agree on the home currency before any amount moves in either direction.
    await pushBatch(store, api, await store.read(readProfileBatch));
    while (!signal.aborted) {
      const { hasMore, progress } = await pullPage(store, api, batchSize);
      status.setState({ downloadProgress: hasMore ? progress : null });
      if (!hasMore) break;
    }
    while (!signal.aborted) {
      const batch = await store.read((db) => readPushBatch(db, batchSize));
      if (batch.records.length === 0) {
        return store.write(({ db, now }) => lastSyncedAtValue.write(db, now));
      }
      await pushBatch(store, api, batch);
    }
  }

  async function syncRecords(signal: AbortSignal): Promise<void> {
    status.setState({ isSyncing: true });
    try {
      await exchangeRecords(signal);
      batchSize = MAX_BATCH_RECORDS;
      status.setState({ recordError: null });
    } catch (error) {
      // On a slow connection, a full batch would time out on every attempt.
      if (isApiError(error, 'timeout')) batchSize = Math.ceil(batchSize / BATCH_SIZE_DIVISOR);
      status.setState({ recordError: error });
      throw error;
    } finally {
      status.setState({ isSyncing: false, downloadProgress: null });
    }
  }

  /** The logo comes before all other files, because finalising offline needs it. */
  async function downloadLogo(): Promise<void> {
    const profile = await store.read((db) => findRecord(db, 'profile', PROFILE_ID));
    const fileId = profile?.documentStyle.logoFileId;
    if (!fileId || (await store.read((db) => findStoredFile(db, fileId)))) return;
    await files.loadFile(fileId);
  }

  async function uploadQueuedFiles(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const file = await store.read(findNextUpload);
      if (!file) return;
      await files.uploadFile(file.id);
    }
  }

  /** PDFs are left until they are opened: unlike a receipt, a PDF can be rendered again. */
  async function downloadReceipts(signal: AbortSignal): Promise<void> {
    for (const fileId of await store.read(listMissingReceiptIds)) {
      if (signal.aborted) return;
      await files.prefetchFile(fileId, signal);
      // A file that is saved during a long first download does not wait for its end.
      await uploadQueuedFiles(signal);
    }
  }

  async function syncFiles(signal: AbortSignal): Promise<void> {
    try {
      await downloadLogo();
      await uploadQueuedFiles(signal);
      await downloadReceipts(signal);
      status.setState({ fileError: null });
    } catch (error) {
      status.setState({ fileError: error });
      throw error;
    }
  }

  function enqueueSync(
    enqueueJob: JobQueue,
    runSync: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const { signal } = controller;
    return enqueueJob(async () => {
      if (!signal.aborted) await runSync(signal);
    });
  }

  function runExclusively<T>(job: () => PromiseLike<T>): Promise<T> {
    controller.abort();
    controller = new AbortController();
    return enqueueRecordJob(job);
  }

  return {
    status,
    syncNow: () => enqueueSync(enqueueRecordJob, syncRecords),
    syncFiles: () => enqueueSync(enqueueFileJob, syncFiles),
    runExclusively,
    stop: () => runExclusively(async () => undefined),
  };
}
