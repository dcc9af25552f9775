import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

import type { IdTokenIssuer } from '../../server/auth/id-token';

export const LOCAL_CLIENT_ID = 'billwren-local';
const ISSUER_NAME = 'https://identity.billwren.test';
const TOKEN_LIFETIME_SECONDS = 3600;

/** Stands in for Google. Its signing key exists only in this process. */
export interface LocalIssuer extends IdTokenIssuer {
  /** Signs an ID token for the account `email`. `claims` override the valid defaults. */
  issueIdToken(email: string, claims?: JWTPayload): Promise<string>;
}

export async function createLocalIssuer(): Promise<LocalIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    names: [ISSUER_NAME],
    getKey: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    issueIdToken: (email, claims) =>
      new SignJWT({
        iss: ISSUER_NAME,
        aud: LOCAL_CLIENT_ID,
        sub: `local:${email}`,
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
        email,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}
