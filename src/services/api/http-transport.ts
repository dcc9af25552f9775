import { tokensSchema, type Tokens } from '@/protocol/auth';

import { ApiError, isApiError } from './api-error';
import { parseReply, sendHttpRequest, type HttpEndpoint, type HttpRequest } from './http-request';

import type { FileContent } from '../services';
import type { TokenStore } from './api-client';
import type { z } from 'zod';

export interface HttpTransport {
  sendPublicRequest(request: HttpRequest): Promise<FileContent>;
  /** Sends the session token. On a 401 it refreshes the session and retries once. */
  sendRequest(request: HttpRequest): Promise<FileContent>;
  /** Like `sendRequest`, and parses the reply with `schema`. */
  requestJson<T>(schema: z.ZodType<T>, request: HttpRequest): Promise<T>;
}

/** Without an `endpoint`, every request fails with `signed_out`. */
export function createHttpTransport(
  endpoint: HttpEndpoint | undefined,
  tokenStore: TokenStore,
): HttpTransport {
  let pendingRefresh: Promise<void> | null = null;

  async function sendWithToken(request: HttpRequest, sessionToken?: string): Promise<FileContent> {
    if (!endpoint) throw new ApiError('signed_out', 'The build has no server URL');
    return sendHttpRequest(endpoint, request, sessionToken);
  }

  function requireTokens(): Tokens {
    const tokens = tokenStore.getTokens();
    if (!tokens) throw new ApiError('signed_out', 'There is no session');
    return tokens;
  }

  /** Does nothing if the user has signed out or in since `expiredTokens` were read. */
  async function replaceTokens(expiredTokens: Tokens, tokens: Tokens | null): Promise<void> {
    if (tokenStore.getTokens() === expiredTokens) await tokenStore.setTokens(tokens);
  }

  async function refreshTokens(expiredTokens: Tokens): Promise<void> {
    try {
      const json = { refreshToken: expiredTokens.refreshToken };
      const reply = await sendWithToken({ method: 'POST', path: '/auth/refresh', json });
      await replaceTokens(expiredTokens, parseReply(tokensSchema, reply));
    } catch (error) {
      if (isApiError(error, 'unauthorised')) await replaceTokens(expiredTokens, null);
      throw error;
    }
  }

  async function sendRequest(request: HttpRequest): Promise<FileContent> {
    const tokens = requireTokens();
    try {
      return await sendWithToken(request, tokens.sessionToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorised')) throw error;
    }
    // Concurrent requests share one refresh, because a refresh token is valid once.
    if (tokenStore.getTokens() === tokens) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
    }
    await pendingRefresh;
    return sendWithToken(request, requireTokens().sessionToken);
  }

  return {
    sendPublicRequest: (request) => sendWithToken(request),
    sendRequest,
    requestJson: async (schema, request) => parseReply(schema, await sendRequest(request)),
  };
}
