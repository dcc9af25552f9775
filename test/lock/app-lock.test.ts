import { beforeEach, expect, test, vi } from 'vitest';

import { LOCK_TIMEOUT_MS, openAppLock } from '@/services/lock/app-lock';

import { openTestStore } from '../support/store';

const authenticate = vi.fn();
let store;
let now;

function launchLock() {
  return openAppLock(store, { biometrics: { authenticate }, clock: { getNow: () => now } });
}

/** Returns an enabled, unlocked lock whose later prompts fail. */
async function enableLock() {
  const lock = await launchLock();
  authenticate.mockResolvedValueOnce('success');
  await lock.setEnabled(true);
  authenticate.mockClear();
  return lock;
}

async function launchLocked() {
  await enableLock();
  return launchLock();
}

async function leaveAndReturn(lock, elapsedMs) {
  await lock.reportForeground(false);
  now += elapsedMs;
  await lock.reportForeground(true);
}

beforeEach(async () => {
  ({ store } = await openTestStore());
  now = 1_000_000;
  authenticate.mockReset().mockResolvedValue('failed');
});

test('an enabled lock is locked at launch', async () => {
  expect((await launchLocked()).state.getState().isLocked).toBe(true);
});

test('a disabled lock never locks', async () => {
  const lock = await launchLock();
  await leaveAndReturn(lock, LOCK_TIMEOUT_MS);
  expect(lock.state.getState().isLocked).toBe(false);
});

test.each([
  [LOCK_TIMEOUT_MS - 1, false],
  [LOCK_TIMEOUT_MS, true],
  [-1, true],
])('after %i ms in the background, isLocked is %s', async (elapsedMs, expected) => {
  const lock = await enableLock();
  await leaveAndReturn(lock, elapsedMs);
  expect(lock.state.getState().isLocked).toBe(expected);
});

test('passing through the inactive state does not restart the timeout', async () => {
  const lock = await enableLock();
  await lock.reportForeground(false);
  now += LOCK_TIMEOUT_MS;
  await leaveAndReturn(lock, 0);
  expect(lock.state.getState().isLocked).toBe(true);
});

test.each([
  [2, 'none'],
  [3, 'passcode'],
])('after %i failed prompts, the fallback is %s', async (promptCount, expected) => {
  const lock = await launchLocked();
  for (let index = 0; index < promptCount; index++) {
    await lock.requestUnlock({ allowsPasscode: false });
  }
  expect(lock.state.getState().fallback).toBe(expected);
});

test.each([
  ['passcode_required', 'passcode'],
  ['no_screen_lock', 'disable_lock'],
])('the result %s offers %s at once, and stays locked', async (result, fallback) => {
  const lock = await launchLocked();
  authenticate.mockResolvedValue(result);
  await lock.requestUnlock({ allowsPasscode: false });
  expect(lock.state.getState()).toMatchObject({ fallback, isLocked: true });
});

test('a rejected prompt counts as a failure', async () => {
  const lock = await launchLocked();
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  authenticate.mockRejectedValue(new Error('The current activity is no longer available'));
  await lock.requestUnlock({ allowsPasscode: false });
  expect(lock.state.getState()).toMatchObject({ failedPromptCount: 1, isPrompting: false });
});

test('returning from a cancelled prompt does not prompt again', async () => {
  const lock = await launchLocked();
  await lock.reportForeground(true);
  await leaveAndReturn(lock, 0);
  expect(authenticate).toHaveBeenCalledTimes(1);
});

async function unlockInBackground(lock, promptDurationMs) {
  authenticate.mockImplementationOnce(async () => {
    await lock.reportForeground(false);
    now += promptDurationMs;
    return 'success';
  });
  await lock.requestUnlock({ allowsPasscode: true });
}

test('time spent on the passcode screen does not lock the app again', async () => {
  const lock = await launchLocked();
  await unlockInBackground(lock, LOCK_TIMEOUT_MS);
  await lock.reportForeground(true);
  expect(lock.state.getState().isLocked).toBe(false);
});

test('staying in the background after unlocking locks the app again', async () => {
  const lock = await launchLocked();
  await unlockInBackground(lock, 0);
  now += LOCK_TIMEOUT_MS;
  await lock.reportForeground(true);
  expect(lock.state.getState().isLocked).toBe(true);
});

test.each(['failed', 'no_screen_lock'])(
  'the result %s does not enable the lock',
  async (result) => {
    const lock = await launchLock();
    authenticate.mockResolvedValue(result);
    await lock.setEnabled(true);
    expect(lock.state.getState().isEnabled).toBe(false);
  },
);

test('a failed prompt does not disable the lock', async () => {
  const lock = await enableLock();
  await lock.setEnabled(false);
  expect(lock.state.getState().isEnabled).toBe(true);
});

test('the lock can be disabled on a phone that no longer has a screen lock', async () => {
  const lock = await launchLocked();
  authenticate.mockResolvedValue('no_screen_lock');
  await lock.setEnabled(false);
  expect(lock.state.getState()).toMatchObject({ isEnabled: false, isLocked: false });
});
