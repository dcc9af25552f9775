import { eq } from 'drizzle-orm';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/protocol/version';

import { createLocalIssuer } from '../../dev/server/local-issuer';
import { startLocalServer } from '../../dev/server/local-server';
import { chooseSeriesLetter } from '../../server/account/series';
import { accounts } from '../../server/account/tables';
import { sessions } from '../../server/auth/tables';
import { createEmail, PROTOCOL_HEADERS, signInClient } from '../support/server';

const PUBLIC_PATHS = ['/health', '/auth/google', '/auth/refresh'];
const routes = [];
let server;

beforeAll(async () => {
  const configureApp = async (app) =>
    void app.addHook('onRoute', (route) => void routes.push(route));
  server = await startLocalServer({ configureApp });
});
afterAll(() => server?.close());

function postJson(path, body) {
  const headers = { ...PROTOCOL_HEADERS, 'content-type': 'application/json' };
  return fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
}

const postIdToken = (idToken) => postJson('/auth/google', { idToken, installationId: 'phone' });
const postRefresh = ({ refreshToken }) => postJson('/auth/refresh', { refreshToken });
const refreshTokens = async (tokens) => (await postRefresh(tokens)).json();

async function getPullStatus({ sessionToken }, extraHeaders = {}) {
  const headers = { ...PROTOCOL_HEADERS, authorization: `Bearer ${sessionToken}`, ...extraHeaders };
  return (await fetch(`${server.url}/sync/pull?since=0`, { headers })).status;
}

function updateSessions({ account }, columns) {
  return server.db.update(sessions).set(columns).where(eq(sessions.accountId, account.id));
}

describe('ID tokens', () => {
  test.each([
    ['has expired', { exp: 1 }],
    ['has no expiry', { exp: undefined }],
    ['is for another audience', { aud: 'another-app' }],
    ['is from another issuer', { iss: 'https://issuer.example' }],
    ['has no subject', { sub: undefined }],
  ])('refuses a token that %s', async (_fault, claims) => {
    const idToken = await server.idTokenIssuer.issueIdToken(createEmail(), claims);
    expect((await postIdToken(idToken)).status).toBe(401);
  });

  test('refuses a token signed with another key', async () => {
    const idToken = await (await createLocalIssuer()).issueIdToken(createEmail());
    expect((await postIdToken(idToken)).status).toBe(401);
  });

  test('refuses an unsigned token', async () => {
    const claims = decodeJwt(await server.idTokenIssuer.issueIdToken(createEmail()));
    expect((await postIdToken(new UnsecuredJWT(claims).encode())).status).toBe(401);
  });

  test('identifies the account by subject, not by address', async () => {
    const { account } = await signInClient(server);
    const idToken = await server.idTokenIssuer.issueIdToken(createEmail(), { sub: account.id });
    expect((await (await postIdToken(idToken)).json()).account.historyId).toBe(account.historyId);
  });

  test('ignores an unverified address', async () => {
    const idToken = await server.idTokenIssuer.issueIdToken(createEmail(), {
      email_verified: false,
    });
    expect((await (await postIdToken(idToken)).json()).account.email).toBe('');
  });
});

describe('sessions', () => {
  test.each([
    ['no token', {}],
    ['an unknown token', { authorization: 'Bearer unknown' }],
  ])('every private route answers 401 to %s', async (_name, headers) => {
    const privateRoutes = routes.filter(({ url }) => !PUBLIC_PATHS.includes(url));
    expect(privateRoutes.length).toBeGreaterThan(7);
    for (const { method, url } of privateRoutes) {
      const response = await fetch(server.url + url, { method, headers });
      expect(response.status, `${method} ${url}`).toBe(401);
    }
  });

  test('stores no token in readable form', async () => {
    const { tokens } = await signInClient(server);
    const storedText = JSON.stringify(await server.db.select().from(sessions));
    for (const secret of [tokens.sessionToken, ...tokens.refreshToken.split('.')]) {
      expect(storedText).not.toContain(secret);
    }
  });

  test('refuses an expired session token', async () => {
    const client = await signInClient(server);
    await updateSessions(client, { sessionTokenExpiresAt: new Date(0) });
    expect(await getPullStatus(client.tokens)).toBe(401);
  });

  test('refuses an expired refresh token', async () => {
    const client = await signInClient(server);
    await updateSessions(client, { refreshTokenExpiresAt: new Date(0) });
    expect((await postRefresh(client.tokens)).status).toBe(401);
  });

  test('replaces the session token on refresh', async () => {
    const { tokens } = await signInClient(server);
    const nextTokens = await refreshTokens(tokens);
    expect([await getPullStatus(tokens), await getPullStatus(nextTokens)]).toEqual([401, 200]);
  });

  test('tolerates one retry of a refresh', async () => {
    const { tokens } = await signInClient(server);
    await refreshTokens(tokens);
    expect(await getPullStatus(await refreshTokens(tokens))).toBe(200);
  });

  test('revokes the session on a second retry', async () => {
    const { tokens } = await signInClient(server);
    await refreshTokens(tokens);
    const latestTokens = await refreshTokens(tokens);
    await postRefresh(tokens);
    expect((await postRefresh(latestTokens)).status).toBe(401);
  });

  test('refuses a retry once the new tokens were used', async () => {
    const { tokens } = await signInClient(server);
    await getPullStatus(await refreshTokens(tokens));
    expect((await postRefresh(tokens)).status).toBe(401);
  });

  test('revokes the session when an older refresh token is reused', async () => {
    const { tokens } = await signInClient(server);
    const latestTokens = await refreshTokens(await refreshTokens(tokens));
    await postRefresh(tokens);
    expect(await getPullStatus(latestTokens)).toBe(401);
  });
});

describe('protocol version', () => {
  test('answers 426 to an app older than the account’s data', async () => {
    const { tokens, account } = await signInClient(server);
    const protocolVersion = PROTOCOL_VERSION + 1;
    await server.db.update(accounts).set({ protocolVersion }).where(eq(accounts.id, account.id));
    expect(await getPullStatus(tokens)).toBe(426);
  });

  test.each([String(PROTOCOL_VERSION + 1), '', 'one'])(
    'refuses the version %j',
    async (version) => {
      const { tokens } = await signInClient(server);
      expect(await getPullStatus(tokens, { [PROTOCOL_HEADER]: version })).toBe(400);
    },
  );
});

describe('series letters', () => {
  test('differ for phones that sign in at the same time', async () => {
    const email = createEmail();
    const clients = await Promise.all([1, 2, 3, 4].map(() => signInClient(server, { email })));
    expect(clients.map((client) => client.seriesLetter).sort()).toEqual(['', 'B', 'C', 'D']);
  });

  test('continue with AA after Z', () => {
    expect(chooseSeriesLetter(['', ...'BCDEFGHIJKLMNOPQRSTUVWXYZ'])).toBe('AA');
  });
});
