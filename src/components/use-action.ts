import { useRef, useState } from 'react';

import { describeError, RuleError } from '@/domain/errors';
import { useFormatter } from '@/providers/use-formatter';

import { showToast } from './toast';

/** A spinner for a shorter wait would only flicker, and its render would delay the result. */
const BUSY_DELAY_MS = 150;

export interface Action<Args extends unknown[]> {
  /** Never rejects. Calls made while an earlier one is pending are ignored. */
  run(...args: Args): Promise<void>;
  /** True while a call has been pending for long enough to show that. */
  isBusy: boolean;
}

/** Runs `command` one call at a time, and shows whatever it throws in a toast. */
export function useAction<Args extends unknown[]>(
  command: (...args: Args) => unknown,
): Action<Args> {
  const formatter = useFormatter();
  const [isBusy, setIsBusy] = useState(false);
  // State would miss a second tap that arrives before the next render.
  const isLockedRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const busyTimer = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    try {
      const result = command(...args);
      if (result instanceof Promise) await result;
    } catch (error) {
      if (!(error instanceof RuleError)) console.warn('Action failed', error);
      showToast(describeError(error, formatter), { tone: 'danger' });
    }
    clearTimeout(busyTimer);
    isLockedRef.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
