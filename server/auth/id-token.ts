import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { accountSchema } from '@/protocol/auth';

import { HttpError } from '../http/errors';

/** The identity provider whose ID tokens the server accepts. */
export interface IdTokenIssuer {
  /** The accepted values of the `iss` claim. */
  names: string[];
  getKey: JWTVerifyGetKey;
}

export interface Identity {
  accountId: string;
  /** Empty unless the provider has verified it. */
  email: string;
}

const CLOCK_TOLERANCE_SECONDS = 30;

/** Failures to fetch the issuer's keys, which say nothing about the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const claimsSchema = z.object({
  sub: accountSchema.shape.id,
  email: z.string().default(''),
  email_verified: z.boolean().catch(false),
});

export function createGoogleIssuer(): IdTokenIssuer {
  return {
    names: ['https://accounts.google.com', 'accounts.google.com'],
    getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}

function isInvalidTokenError(error: unknown): error is Error {
  if (error instanceof errors.JOSEError) return !KEY_SET_ERROR_CODES.includes(error.code);
  return error instanceof z.ZodError;
}

/** Checks the signature, issuer, audience and expiry of `idToken`. */
export async function verifyIdToken(
  idToken: string,
  issuer: IdTokenIssuer,
  clientIds: string[],
): Promise<Identity> {
  try {
    const { payload } = await jwtVerify(idToken, issuer.getKey, {
      algorithms: ['RS256'],
      issuer: issuer.names,
      audience: clientIds,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    const claims = claimsSchema.parse(payload);
    return { accountId: claims.sub, email: claims.email_verified ? claims.email : '' };
  } catch (error) {
    throw isInvalidTokenError(error) ? new HttpError('invalid_id_token', error.message) : error;
  }
}
