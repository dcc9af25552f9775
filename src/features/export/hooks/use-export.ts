import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/providers/runtime-context';

import { useExportTask, type ExportTaskRunner } from './use-export-task';
import { buildExportFile } from '../repositories/export-file';
import { planExport, type ExportPart, type ExportRequest } from '../repositories/export-plan';

export interface PartState {
  part: ExportPart;
  /** Whether the share sheet has opened for it. The platforms do not report what happened there. */
  wasShared: boolean;
  missingCount: number;
}

export interface ExportController extends Omit<ExportTaskRunner, 'runTask'> {
  /** Empty until an export is ready. */
  partStates: PartState[];
  /** Prepares the export, then shares its first part. */
  startExport(request: ExportRequest): Promise<void>;
  sharePart(part: ExportPart): Promise<void>;
  closeExport(): void;
}

function createPartState(part: ExportPart): PartState {
  const missingCount = part.format === 'zip' ? part.missingAttachments.length : 0;
  return { part, wasShared: false, missingCount };
}

export function useExport(): ExportController {
  const runtime = useRuntime();
  const { progressStore, runTask, cancelTask } = useExportTask();
  const [partStates, setPartStates] = useState<PartState[]>([]);
  const wasBackgroundedRef = useRef(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') wasBackgroundedRef.current = true;
    });
    return () => subscription.remove();
  }, []);

  function updatePartState(part: ExportPart, change: Partial<PartState>): void {
    setPartStates((states) =>
      states.map((state) => (state.part === part ? { ...state, ...change } : state)),
    );
  }

  async function buildAndSharePart(part: ExportPart): Promise<void> {
    const file = await runTask((task) => buildExportFile(runtime, part, task));
    if (file === null) return;
    updatePartState(part, { missingCount: file.missingCount });
    // The app may have locked meanwhile, and the share sheet would open above the lock screen.
    if (wasBackgroundedRef.current) return;
    await runtime.shareSheet.shareFile(file);
    updatePartState(part, { wasShared: true });
  }

  return {
    partStates,
    progressStore,
    cancelTask,
    async startExport(request) {
      wasBackgroundedRef.current = false;
      const parts = await runTask((task) => planExport(runtime, request, task));
      if (!parts?.[0]) return;
      setPartStates(parts.map(createPartState));
      await buildAndSharePart(parts[0]);
    },
    sharePart(part) {
      wasBackgroundedRef.current = false;
      return buildAndSharePart(part);
    },
    closeExport() {
      cancelTask();
      setPartStates([]);
    },
  };
}
