import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startSyncScheduler } from '@/services/sync/sync-scheduler';

import type { Runtime } from '@/services/runtime';

/** Keeps the clean-up's queries out of the launch. */
const FILE_CLEANUP_DELAY_MS = 10_000;

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Syncs while the calling component is mounted, and deletes unreferenced files once. */
export function useBackgroundSync({ store, session, sync, files, backend }: Runtime): void {
  useEffect(() => {
    if (!backend) return;
    const triggers = [subscribeToForeground, backend.networkMonitor.subscribeToReconnect];
    return startSyncScheduler({ store, session, sync, triggers });
  }, [store, session, sync, backend]);

  useEffect(() => {
    const timer = setTimeout(() => {
      files.deleteUnreferencedFiles().catch((error) => console.warn('File clean-up failed', error));
    }, FILE_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [files]);
}
