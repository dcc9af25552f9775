import { useStore } from 'zustand';

import { useRuntime } from './runtime-context';

import type { SessionState } from '@/services/account/session';

export function useSession(): SessionState {
  return useStore(useRuntime().session.state);
}

export function useIsSignedIn(): boolean {
  return useStore(useRuntime().session.state, ({ status }) => status === 'signed_in');
}
