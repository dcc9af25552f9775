import { createLocalJWKSet, type JWTPayload } from 'jose';
import { OAuth2Issuer } from 'oauth2-mock-server';

import { LOCAL_CLIENT_ID } from '../test-logins';

import type { IdTokenIssuer } from '../../server/auth/id-token';

const ISSUER_NAME = 'https://identity.billwren.test';

/** Stands in for Google. Its signing key exists only in this process. */
export interface LocalIssuer extends IdTokenIssuer {
  oauthIssuer: OAuth2Issuer;
  /** Signs an ID token for the account `email`. `claims` override the valid defaults. */
  issueIdToken(email: string, claims?: JWTPayload): Promise<string>;
}

export function buildIdentityClaims(email: string): JWTPayload {
  return { sub: `local:${email}`, email, email_verified: true };
}

export async function createLocalIssuer(): Promise<LocalIssuer> {
  const oauthIssuer = new OAuth2Issuer();
  oauthIssuer.url = ISSUER_NAME;
  await oauthIssuer.keys.generate('RS256', { kid: 'local' });
  return {
    names: [ISSUER_NAME],
    getKey: createLocalJWKSet({ keys: oauthIssuer.keys.toJSON() }),
    oauthIssuer,
    issueIdToken: (email, claims) =>
      oauthIssuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, { aud: LOCAL_CLIENT_ID }, buildIdentityClaims(email), claims),
      }),
  };
}
