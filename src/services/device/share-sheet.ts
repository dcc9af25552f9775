import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  deleteTemporaryEntry,
  ensureDirectory,
  SHARED_DIRECTORY_NAME,
  writeAllBytes,
} from './file-system';

import type { ShareSheet } from '../services';

/**
 * How long a copy outlives its share sheet. An Android receiver gets a URI instead of the bytes,
 * and mail or cloud apps read it in the background after shareAsync has resolved.
 */
export const SHARED_COPY_RETENTION_MS = 5 * 60_000;

function scheduleDeletion(entry: File | Directory, delayMs: number): void {
  setTimeout(() => deleteTemporaryEntry(entry), delayMs);
}

/** Schedules the deletion of the copies whose timers ended with an earlier process. */
export function scheduleSharedCopyCleanup(): void {
  const sharedDirectory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (!sharedDirectory.exists) return;
  for (const entry of sharedDirectory.list()) {
    const ageMs = Date.now() - Number(entry.name);
    const isRecent = ageMs >= 0 && ageMs < SHARED_COPY_RETENTION_MS;
    scheduleDeletion(entry, isRecent ? SHARED_COPY_RETENTION_MS - ageMs : 0);
  }
}

export const shareSheet: ShareSheet = {
  async shareFile({ bytes, mimeType, fileName }) {
    // Each copy has its own directory, named by its creation time, so it can keep `fileName`.
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, String(Date.now()));
    try {
      const file = new File(ensureDirectory(directory), fileName);
      writeAllBytes(file, bytes);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    } catch (error) {
      deleteTemporaryEntry(directory);
      throw error;
    }
    scheduleDeletion(directory, SHARED_COPY_RETENTION_MS);
  },
};
