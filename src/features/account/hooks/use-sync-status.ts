import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-context';

import type { SyncStatus } from '@/services/sync/sync-engine';

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().sync.status);
}
