import { hash, randomBytes } from 'node:crypto';

import { and, eq, gt, lt, or, sql } from 'drizzle-orm';

import { sessions } from './tables';
import { HttpError } from '../http/errors';

import type { Database } from '../database/connection';
import type { Tokens } from '@/protocol/auth';

type SessionRow = typeof sessions.$inferSelect;
type SessionOwner = Pick<SessionRow, 'accountId' | 'installationId' | 'email' | 'epoch'>;
type TokenColumns = Omit<SessionRow, keyof SessionOwner | 'id' | 'retryTokenHash'>;

/** The caller of an authenticated route. */
export interface Session extends SessionOwner {
  id: string;
}

const HOUR_MS = 60 * 60 * 1000;
const SESSION_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * HOUR_MS;

function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** A refresh token starts with its session's `family`, so that a rotated one is recognised. */
function issueTokens(family: string): { tokens: Tokens; columns: TokenColumns } {
  const tokens = { sessionToken: createSecret(), refreshToken: `${family}.${createSecret()}` };
  const columns = {
    sessionTokenHash: hashToken(tokens.sessionToken),
    sessionTokenExpiresAt: new Date(Date.now() + SESSION_TOKEN_LIFETIME_MS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshTokenExpiresAt: new Date(Date.now() + REFRESH_TOKEN_LIFETIME_MS),
  };
  return { tokens, columns };
}

export async function createSession(db: Database, owner: SessionOwner): Promise<Tokens> {
  const family = createSecret();
  const { tokens, columns } = issueTokens(family);
  await db.insert(sessions).values({ id: hashToken(family), ...owner, ...columns });
  return tokens;
}

/**
 * Rotates both tokens. The previous refresh token works once more, in case its reply was lost.
 * Any other reuse revokes the session.
 */
export async function refreshSession(db: Database, refreshToken: string): Promise<Tokens> {
  const [family = ''] = refreshToken.split('.');
  const sessionId = hashToken(family);
  const tokenHash = hashToken(refreshToken);
  const { tokens, columns } = issueTokens(family);
  const isCurrentToken = eq(sessions.refreshTokenHash, tokenHash);

  const { rowCount } = await db
    .update(sessions)
    .set({ ...columns, retryTokenHash: sql`case when ${isCurrentToken} then ${tokenHash} end` })
    .where(
      and(
        eq(sessions.id, sessionId),
        gt(sessions.refreshTokenExpiresAt, new Date()),
        or(isCurrentToken, eq(sessions.retryTokenHash, tokenHash)),
      ),
    );
  if (rowCount === 1) return tokens;

  await revokeSession(db, sessionId);
  throw new HttpError('unauthorised', 'refreshToken is unknown, expired or already used');
}

export async function revokeSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function revokeInstallationSessions(
  db: Database,
  accountId: string,
  installationId: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), eq(sessions.installationId, installationId)));
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.refreshTokenExpiresAt, now));
}
