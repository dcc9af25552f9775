import { createRetryingTask } from './retrying-task';

import type { SyncEngine } from './sync-engine';
import type { Session } from '../account/session';
import type { Store } from '@/storage/store';

/** Collects the writes of one action, such as a finalised invoice and its PDF, into one push. */
const CHANGE_DELAY_MS = 1500;
/** Picks up other phones' changes while the app stays open. */
const POLL_INTERVAL_MS = 2 * 60 * 1000;

export interface SyncSchedulerOptions {
  store: Store;
  session: Session;
  sync: SyncEngine;
  /** Events that start a sync at once, even during a backoff. Each returns its unsubscribe. */
  triggers: ((listener: () => void) => () => void)[];
}

/** Syncs in the background while the user is signed in. Returns a function that stops it. */
export function startSyncScheduler(options: SyncSchedulerOptions): () => void {
  const { store, session, sync, triggers } = options;
  const isSignedIn = (): boolean => session.state.getState().status === 'signed_in';

  const fileTask = createRetryingTask(async () => {
    if (isSignedIn()) await sync.syncFiles();
  });
  const recordTask = createRetryingTask(async () => {
    if (!isSignedIn()) return;
    await sync.syncNow();
    fileTask.scheduleRun(0);
  });

  function syncAtOnce(): void {
    recordTask.runNow();
    fileTask.runNow();
  }

  const pollTimer = setInterval(() => recordTask.scheduleRun(0), POLL_INTERVAL_MS);
  const unsubscribeFunctions = [
    ...triggers.map((subscribe) => subscribe(syncAtOnce)),
    store.subscribe(({ hasLocalChanges }) => {
      if (hasLocalChanges) recordTask.scheduleRun(CHANGE_DELAY_MS);
    }),
    session.state.subscribe((state, previousState) => {
      if (state.status !== previousState.status) syncAtOnce();
    }),
  ];
  recordTask.runNow();

  return () => {
    clearInterval(pollTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    recordTask.stop();
    fileTask.stop();
    void sync.stop();
  };
}
