import { hash, randomUUID } from 'node:crypto';

import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/protocol/version';
import { createHttpApiClient } from '@/services/api/http-api-client';

export const PROTOCOL_HEADERS = { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createTokenStore(tokens = null) {
  return {
    getTokens: () => tokens,
    setTokens: async (nextTokens) => void (tokens = nextTokens),
  };
}

/**
 * Signs a new installation in to `server`, by default to a new account. Returns its ApiClient, and
 * `headers` for raw requests.
 */
export async function signInClient(server, { email = createEmail(), ...request } = {}) {
  const tokenStore = createTokenStore();
  const api =
    server.createApiClient?.(tokenStore) ??
    createHttpApiClient({ serverUrl: server.url, fetch }, tokenStore);
  const installationId = request.installationId ?? randomUUID();
  const idToken = await server.idTokenIssuer.issueIdToken(email);
  const reply = await api.signIn({ idToken, installationId, ...request });
  await tokenStore.setTokens(reply.tokens);
  const headers = { ...PROTOCOL_HEADERS, authorization: `Bearer ${reply.tokens.sessionToken}` };
  return { ...reply, api, email, installationId, tokenStore, headers };
}

export function buildPushedRecord(entity, data, overrides = {}) {
  const stamp = { updatedAt: 1, installationId: 'phone-a', remoteVersion: 0 };
  return { entity, recordId: data.id, data, ...stamp, ...overrides };
}

export function buildFile(text = randomUUID()) {
  const bytes = new TextEncoder().encode(text);
  return { fileId: hash('sha256', bytes), file: { bytes, mimeType: 'image/jpeg' } };
}

export async function pullAllRecords(api, since = 0) {
  const { records, hasMore } = await api.pullRecords({ since, limit: 500 });
  return hasMore ? [...records, ...(await pullAllRecords(api, records.at(-1).version))] : records;
}
