import { afterEach, expect, test, vi } from 'vitest';

import { createHttpApiClient } from '@/services/api/http-api-client';

import { buildFile, createTokenStore } from '../support/server';

const EXPIRED_TOKENS = { sessionToken: 'expired', refreshToken: 'first' };
const FRESH_TOKENS = { sessionToken: 'fresh', refreshToken: 'second' };

const replyWithError = (code, status) => Response.json({ code, message: '' }, { status });

function createClient(fetch) {
  const tokenStore = createTokenStore(EXPIRED_TOKENS);
  return { tokenStore, api: createHttpApiClient({ serverUrl: '', fetch }, tokenStore) };
}

function createClientWithRefresh(handleRefresh) {
  return createClient(async (url, { headers }) => {
    if (url === '/auth/refresh') return handleRefresh();
    const isFresh = headers.authorization === 'Bearer fresh';
    return isFresh ? Response.json({ seriesLetters: ['B'] }) : replyWithError('unauthorised', 401);
  });
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

afterEach(() => vi.useRealTimers());

test('concurrent requests share one refresh', async () => {
  const handleRefresh = vi.fn(() => Response.json(FRESH_TOKENS));
  const { api } = createClientWithRefresh(handleRefresh);
  const replies = await Promise.all([api.listSeriesLetters(), api.listSeriesLetters()]);
  expect(replies).toEqual([['B'], ['B']]);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

test('a refused refresh ends the session', async () => {
  const { api, tokenStore } = createClientWithRefresh(() => replyWithError('unauthorised', 401));
  await expect(api.listSeriesLetters()).rejects.toMatchObject({ code: 'unauthorised' });
  expect(tokenStore.getTokens()).toBeNull();
});

test.each([
  ['server_error', () => replyWithError('server_error', 500)],
  ['offline', () => Promise.reject(new TypeError('Network request failed'))],
  ['invalid_reply', () => new Response('<h1>Hotel Wi-Fi</h1>', { status: 401 })],
])('a refresh that fails with %s keeps the session', async (code, handleRefresh) => {
  const { api, tokenStore } = createClientWithRefresh(handleRefresh);
  await expect(api.listSeriesLetters()).rejects.toMatchObject({ code });
  expect(tokenStore.getTokens()).toBe(EXPIRED_TOKENS);
});

test('a refresh does not undo a sign-out that happens during it', async () => {
  const { api, tokenStore } = createClientWithRefresh(async () => {
    await tokenStore.setTokens(null);
    return Response.json(FRESH_TOKENS);
  });
  await expect(api.listSeriesLetters()).rejects.toMatchObject({ code: 'signed_out' });
});

test.each([
  ['a pull', 10_000, (api) => api.pullRecords({ since: 0, limit: 1 })],
  ['an upload', 120_000, (api) => api.uploadFile('id', buildFile().file)],
])('%s times out after %i ms', async (_name, expectedMs, sendRequest) => {
  vi.useFakeTimers({ now: 0 });
  const outcome = sendRequest(createClient(waitForAbort).api).catch((error) => error.code);
  await vi.advanceTimersToNextTimerAsync();
  expect([await outcome, Date.now()]).toEqual(['timeout', expectedMs]);
});
