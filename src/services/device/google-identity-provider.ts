import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import { RuleError } from '@/domain/errors';
import { REQUEST_TIMEOUT_MS } from '@/protocol/limits';

import { rejectAfterTimeout } from './timeout';

import type { IdentityProvider } from '../services';

export interface OAuthClient {
  clientId: string;
  redirectUri: string;
  endpoints: { authorizationEndpoint: string; tokenEndpoint: string };
}

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Runs the authorization code flow with PKCE in the system browser. */
async function runCodeFlow({ endpoints, ...client }: OAuthClient): Promise<string | null> {
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(endpoints);
  if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { code } = result.params;
  if (!code || !request.codeVerifier) throw new Error('The redirect URL has no code parameter');
  const extraParams = { code_verifier: request.codeVerifier };
  const { idToken } = await rejectAfterTimeout(
    exchangeCodeAsync({ ...client, code, extraParams }, endpoints),
    REQUEST_TIMEOUT_MS,
  );
  if (!idToken) throw new Error('The token response has no id_token');
  return idToken;
}

export function createGoogleIdentityProvider(client: OAuthClient): IdentityProvider {
  return {
    async requestIdToken() {
      try {
        return await runCodeFlow(client);
      } catch (error) {
        console.warn('Google sign-in failed', String(error));
        throw new RuleError(
          'google_sign_in_failed',
          'Signing in with Google didn’t work. Check your connection and try again.',
        );
      }
    },
  };
}
