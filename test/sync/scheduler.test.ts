import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createAccountService } from '@/services/account/account-service';
import { createSyncEngine } from '@/services/sync/sync-engine';
import { countRecordsAwaitingPush } from '@/services/sync/sync-queries';
import { startSyncScheduler } from '@/services/sync/sync-scheduler';

import { createMemoryBackend } from '../support/memory-backend';
import { openPhone } from '../support/phone';
import { buildClient } from '../support/records';

const MINUTE_MS = 60_000;
let phone, conditions, account, pullRecords, emitReconnect, stopScheduler;

beforeEach(async () => {
  const backend = createMemoryBackend();
  conditions = backend.conditions;
  phone = await openPhone(backend);
  const { store, session, files } = phone;
  const api = backend.createApiClient(session);
  const sync = createSyncEngine(store, api, files);
  const { identityProvider } = phone.backend;
  account = createAccountService({ store, session, api, sync, identityProvider });

  function subscribeToReconnect(listener) {
    emitReconnect = listener;
    return () => {};
  }

  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  stopScheduler = startSyncScheduler({ store, session, sync, triggers: [subscribeToReconnect] });
  await account.signIn();
  await vi.advanceTimersByTimeAsync(10);
  pullRecords = vi.spyOn(api, 'pullRecords');
});

afterEach(() => {
  stopScheduler();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const countWaitingRecords = () => phone.runQuery(countRecordsAwaitingPush);

async function saveAndWait(durationMs) {
  await phone.saveRecord('client', buildClient());
  await vi.advanceTimersByTimeAsync(durationMs);
}

test('syncs right after sign-in', async () => {
  expect(await countWaitingRecords()).toBe(0);
});

test('syncs several quick changes together', async () => {
  await saveAndWait(500);
  await saveAndWait(1500);
  expect(pullRecords).toHaveBeenCalledOnce();
  expect(await countWaitingRecords()).toBe(0);
});

test('polls every two minutes', async () => {
  await vi.advanceTimersByTimeAsync(6 * MINUTE_MS);
  expect(pullRecords).toHaveBeenCalledTimes(3);
});

test('doubles the delay after each failure', async () => {
  conditions.errorCode = 'server_error';
  await saveAndWait(1500 + 2000 + 4000 + 8000 + 15_999);
  expect(pullRecords).toHaveBeenCalledTimes(4);
});

test('retries at least every five minutes', async () => {
  conditions.errorCode = 'server_error';
  await saveAndWait(120 * MINUTE_MS);
  conditions.errorCode = null;
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(await countWaitingRecords()).toBe(0);
});

test('syncs at once on reconnect, during a backoff', async () => {
  conditions.errorCode = 'offline';
  await saveAndWait(10 * MINUTE_MS);
  conditions.errorCode = null;
  emitReconnect();
  await vi.advanceTimersByTimeAsync(10);
  expect(await countWaitingRecords()).toBe(0);
});

test('asks for smaller pages after each timeout', async () => {
  conditions.errorCode = 'timeout';
  await saveAndWait(1500 + 2000 + 4000);
  expect(pullRecords.mock.calls.map(([{ limit }]) => limit)).toEqual([500, 125, 32]);
});

test('runs one sync at a time, and saves do not wait for it', async () => {
  conditions.delayMs = 9000;
  await saveAndWait(2000);
  emitReconnect();
  await saveAndWait(5000);
  expect(pullRecords).toHaveBeenCalledOnce();
});

test('stops retrying once the session has expired', async () => {
  conditions.errorCode = 'unauthorised';
  await saveAndWait(10 * MINUTE_MS);
  expect(pullRecords).toHaveBeenCalledOnce();
});

test('sends nothing after sign-out', async () => {
  await account.signOut();
  await saveAndWait(10 * MINUTE_MS);
  expect(pullRecords).not.toHaveBeenCalled();
});

test('sends nothing once it is stopped', async () => {
  stopScheduler();
  await saveAndWait(10 * MINUTE_MS);
  expect(pullRecords).not.toHaveBeenCalled();
});
