import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createBackend } from '@/services/device/backend';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes) => bytes.fill(1),
  digestStringAsync: async () => 'challenge',
}));
jest.mock('expo-constants', () => ({
  ExecutionEnvironment: {},
  expoConfig: jest.requireActual('../../app.config').default,
}));

const SETTINGS = {
  serverUrl: 'https://server.test',
  iosClientId: 'ios-client',
  androidClientId: 'android-client',
};
const SIGN_IN_FAILURE = { code: 'google_sign_in_failed' };

const requestIdToken = () => createBackend(SETTINGS).identityProvider.requestIdToken();

function redirectWith(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

function replyToTokenRequest(body) {
  fetch.mockResolvedValue({ headers: new Map(), json: async () => body });
}

test.each(['serverUrl', `${Platform.OS}ClientId`])('there is no backend without %s', (name) => {
  expect(createBackend({ ...SETTINGS, [name]: undefined })).toBeUndefined();
});

describe('Google sign-in', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    redirectWith({ code: 'the-code' });
    replyToTokenRequest({ id_token: 'the-id-token' });
  });
  afterEach(() => void jest.useRealTimers());

  test('asks for a code with PKCE and the client id of the platform', async () => {
    await requestIdToken();
    const { searchParams } = new URL(openAuthSessionAsync.mock.calls[0][0]);
    expect(Object.fromEntries(searchParams)).toMatchObject({
      client_id: `${Platform.OS}-client`,
      redirect_uri: 'app.billwren:/oauthredirect',
      response_type: 'code',
      code_challenge_method: 'S256',
    });
  });

  test('exchanges the code and its verifier for the ID token', async () => {
    expect(await requestIdToken()).toBe('the-id-token');
    const body = new URLSearchParams(fetch.mock.calls[0][1].body);
    expect([body.get('code'), body.get('code_verifier').length]).toEqual(['the-code', 128]);
  });

  test.each(['cancel', 'dismiss', 'locked'])('treats the result %s as cancelled', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await requestIdToken()).toBeNull();
  });

  test('treats denied consent as cancelled', async () => {
    redirectWith({ error: 'access_denied' });
    expect(await requestIdToken()).toBeNull();
  });

  test.each([
    ['a wrong state', () => redirectWith({ code: 'the-code', state: 'other' })],
    ['a redirect without a code', () => redirectWith({})],
    ['a missing browser', () => openAuthSessionAsync.mockRejectedValue(new Error('No activity'))],
    ['a refused code', () => replyToTokenRequest({ error: 'invalid_grant' })],
    ['a reply without an ID token', () => replyToTokenRequest({ access_token: 'token' })],
    ['a network failure', () => fetch.mockRejectedValue(new TypeError('Network request failed'))],
  ])('reports %s', async (_name, arrangeFailure) => {
    arrangeFailure();
    await expect(requestIdToken()).rejects.toMatchObject(SIGN_IN_FAILURE);
  });

  test('reports a token request that gets no reply', async () => {
    jest.useFakeTimers();
    fetch.mockReturnValue(new Promise(() => {}));
    const outcome = requestIdToken().catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toMatchObject(SIGN_IN_FAILURE);
  });

  test('does not navigate on its redirect', () => {
    const path = 'app.billwren:/oauthredirect?code=the-code';
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});

describe('the network monitor', () => {
  test('turns off the reachability requests of NetInfo', () => {
    createBackend(SETTINGS);
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [['wifi', 'wifi'], 0],
    [['wifi', 'none'], 0],
    [['none', 'wifi'], 1],
    [['unknown', 'wifi'], 1],
    [['wifi', 'cellular'], 1],
  ])('on the states %j reports %i reconnects', (types, expectedCount) => {
    const listener = jest.fn();
    createBackend(SETTINGS).networkMonitor.subscribeToReconnect(listener);
    const [emitState] = NetInfo.addEventListener.mock.calls[0];
    for (const type of types) {
      emitState({ type, isConnected: type === 'unknown' ? null : type !== 'none' });
    }
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});
