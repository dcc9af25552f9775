import { useRef, useState } from 'react';

import { describeError, RuleError } from '@/domain/errors';
import { useFormatter } from '@/providers/use-formatter';

import { showToast } from './toast';

export interface Action<Args extends unknown[]> {
  /** Never rejects. Calls made while an earlier one is pending are ignored. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
}

/** Runs `command` one call at a time, and shows whatever it throws in a toast. */
export function useAction<Args extends unknown[]>(
  command: (...args: Args) => unknown,
): Action<Args> {
  const formatter = useFormatter();
  const [isPending, setIsPending] = useState(false);
  // State would miss a second tap that arrives before the next render.
  const isLockedRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      const result = command(...args);
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      if (!(error instanceof RuleError)) console.warn('Action failed', error);
      showToast(describeError(error, formatter), { tone: 'danger' });
    }
    isLockedRef.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
