import { RuleError } from '@/domain/errors';

const LOCK_NAME = 'billwren-database';
// After a reload, the previous page can hold the lock for a moment.
const MAX_ATTEMPTS = 50;
const RETRY_DELAY_MS = 100;

function tryAcquiringLock(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      // The lock is held for as long as this promise is pending.
      return lock && new Promise(() => undefined);
    });
  });
}

/** Holds a lock until the tab closes, since a browser opens the database in one tab at a time. */
export async function acquireTabLock(): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    if (await tryAcquiringLock()) return;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
  const message = 'Billwren is open in another tab. Close that tab, then try again.';
  throw new RuleError('database_in_use', message);
}
