import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createCheckpoint } from '../checkpoint';

import type { ExportProgress, ExportTask } from '../repositories/export-plan';

export interface ExportTaskRunner {
  /** Null while no task is running. It is a store so that a report re-renders only the bar. */
  progressStore: StoreApi<ExportProgress> | null;
  /** Cancels any running task first. Resolves to null if this one is cancelled. */
  runTask<Result>(execute: (task: ExportTask) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
}

/** Runs one cancellable task at a time. Unmounting cancels it. */
export function useExportTask(): ExportTaskRunner {
  const [progressStore, setProgressStore] = useState<StoreApi<ExportProgress> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
    setProgressStore(null);
  }

  async function runTask<Result>(
    execute: (task: ExportTask) => Promise<Result>,
  ): Promise<Result | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const store = createStore<ExportProgress>(() => ({ label: 'Starting', fraction: 0 }));
    setProgressStore(store);

    const task = { checkpoint: createCheckpoint(signal), onProgress: store.setState };
    const [outcome] = await Promise.allSettled([execute(task)]);
    if (signal.aborted) return null;
    setProgressStore(null);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  return { progressStore, runTask, cancelTask };
}
