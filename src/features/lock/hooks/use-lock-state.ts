import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-context';

import type { LockState } from '@/services/lock/app-lock';

export function useLockState(): LockState {
  return useStore(useRuntime().lock.state);
}
