import { useEffect, useRef, useState } from 'react';

import { createCheckpoint } from '../checkpoint';

import type { ExportProgress, ExportTask } from '../repositories/export-plan';

const PROGRESS_INTERVAL_MS = 100;

export interface ExportTaskRunner {
  /** Null while no task is running. */
  progress: ExportProgress | null;
  /** Cancels any running task first. Resolves to null if this one is cancelled. */
  runTask<Result>(execute: (task: ExportTask) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
}

/** Runs one cancellable task at a time. Unmounting cancels it. */
export function useExportTask(): ExportTaskRunner {
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function runTask<Result>(
    execute: (task: ExportTask) => Promise<Result>,
  ): Promise<Result | null> {
    cancelTask();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const [outcome] = await Promise.allSettled([execute(createTask(signal, setProgress))]);
    if (signal.aborted) return null;
    setProgress(null);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  return { progress, runTask, cancelTask };
}

/** Creates a task whose progress reports are throttled, and stop when `signal` is aborted. */
function createTask(signal: AbortSignal, showProgress: ExportTask['onProgress']): ExportTask {
  let lastReportMs = -Infinity;
  return {
    checkpoint: createCheckpoint(signal),
    onProgress(progress) {
      if (signal.aborted || performance.now() - lastReportMs < PROGRESS_INTERVAL_MS) return;
      lastReportMs = performance.now();
      showProgress(progress);
    },
  };
}
