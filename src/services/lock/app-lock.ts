import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { defineLocalValue } from '@/storage/local-values';

import type { Services } from '../services';
import type { AuthenticationRequest, AuthenticationResult } from './biometrics';
import type { Store } from '@/storage/store';

/** How long the app can be out of the foreground before it locks. */
export const LOCK_TIMEOUT_MS = 60_000;
const MAX_FAILED_PROMPTS = 3;

const lockEnabledValue = defineLocalValue('isLockEnabled', z.boolean(), false);

export interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  isInForeground: boolean;
  isPrompting: boolean;
  failedPromptCount: number;
  /** What the lock screen offers besides biometrics. */
  fallback: 'none' | 'passcode' | 'disable_lock';
}

export interface AppLock {
  state: StoreApi<LockState>;
  /** Locks after LOCK_TIMEOUT_MS out of the foreground, and prompts once for each locking. */
  reportForeground(isInForeground: boolean): Promise<void>;
  requestUnlock(options: { allowsPasscode: boolean }): Promise<void>;
  /** Changes the setting only if the user authenticates. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

function chooseFallback(
  result: AuthenticationResult,
  { fallback, failedPromptCount }: Pick<LockState, 'fallback' | 'failedPromptCount'>,
): LockState['fallback'] {
  if (result === 'no_screen_lock') return 'disable_lock';
  if (result === 'passcode_required' || fallback === 'passcode') return 'passcode';
  return failedPromptCount >= MAX_FAILED_PROMPTS ? 'passcode' : 'none';
}

export async function openAppLock(
  store: Store,
  { biometrics, clock }: Pick<Services, 'biometrics' | 'clock'>,
): Promise<AppLock> {
  const isEnabledAtLaunch = await store.read(lockEnabledValue.read);
  const state = createStore<LockState>(() => ({
    isEnabled: isEnabledAtLaunch,
    isLocked: isEnabledAtLaunch,
    hasBeenUnlocked: !isEnabledAtLaunch,
    isInForeground: true,
    isPrompting: false,
    failedPromptCount: 0,
    fallback: 'none',
  }));
  let timeoutStartedAt = 0;

  async function authenticateUser(request: AuthenticationRequest): Promise<AuthenticationResult> {
    state.setState({ isPrompting: true });
    const result = await biometrics.authenticate(request).catch((error: unknown) => {
      console.warn('biometrics.authenticate rejected', error);
      return 'failed' as const;
    });
    // The system's prompt takes the app out of the foreground, and that time must not lock it.
    if (result === 'success') timeoutStartedAt = clock.getNow();
    state.setState({ isPrompting: false });
    return result;
  }

  function unlockApp(): void {
    state.setState({
      isLocked: false,
      hasBeenUnlocked: true,
      failedPromptCount: 0,
      fallback: 'none',
    });
  }

  function hasTimedOut(): boolean {
    const elapsedMs = clock.getNow() - timeoutStartedAt;
    // A clock that was set back must not extend the timeout.
    return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
  }

  const requestUnlock: AppLock['requestUnlock'] = async ({ allowsPasscode }) => {
    if (state.getState().isPrompting) return;
    const result = await authenticateUser({ promptMessage: 'Unlock Billwren', allowsPasscode });
    if (result === 'success') return unlockApp();
    state.setState(({ fallback, failedPromptCount: previousCount }) => {
      const failedPromptCount = previousCount + 1;
      return {
        failedPromptCount,
        fallback: chooseFallback(result, { fallback, failedPromptCount }),
      };
    });
  };

  return {
    state,
    requestUnlock,

    async reportForeground(isInForeground) {
      const previous = state.getState();
      const isLeaving = previous.isInForeground && !isInForeground;
      const isReturning = !previous.isInForeground && isInForeground;
      if (isLeaving) timeoutStartedAt = clock.getNow();
      const isLocked = previous.isLocked || (previous.isEnabled && isReturning && hasTimedOut());
      state.setState({ isInForeground, isLocked });

      if (isInForeground && isLocked && previous.failedPromptCount === 0) {
        await requestUnlock({ allowsPasscode: false });
      }
    },

    async setEnabled(isEnabled) {
      const promptMessage = isEnabled ? 'Turn on the lock' : 'Turn off the lock';
      const result = await authenticateUser({ promptMessage, allowsPasscode: true });
      // Removing the phone's screen lock takes its passcode, and must not lock the owner out.
      const isAllowed = result === 'success' || (result === 'no_screen_lock' && !isEnabled);
      if (!isAllowed) return;
      unlockApp();
      await store.write(({ db }) => lockEnabledValue.write(db, isEnabled));
      state.setState({ isEnabled });
    },
  };
}
